//! Replacements for axum's extractors that reject with a problem that names the field.

use std::fmt::Display;

use axum::extract::path::ErrorKind;
use axum::extract::rejection::PathRejection;
use axum::extract::{DefaultBodyLimit, FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

/// A JSON body of at most 256 KiB, or a JSON response.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        parse_json(&read_body(request, 256 << 10, "256 KiB").await?).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// An uploaded file of at most 10 MiB, as it was saved.
pub struct ImportFile(pub Bytes);

impl<S: Sync> FromRequest<S> for ImportFile {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        read_body(request, 10 << 20, "10 MiB").await.map(Self)
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(describe_deserialize_error)
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(PathRejection::FailedToDeserializePathParams(rejection)) => {
                let error = ApiError::malformed(rejection.body_text());
                Err(match rejection.into_kind() {
                    ErrorKind::ParseErrorAtKey { key, .. }
                    | ErrorKind::DeserializeError { key, .. }
                    | ErrorKind::InvalidUtf8InPathParam { key } => error.with_field(key),
                    _ => error,
                })
            }
            Err(rejection) => Err(anyhow::Error::from(rejection).into()),
        }
    }
}

pub fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let describe_syntax_error = |error: &serde_json::Error| {
        ApiError::malformed(format!("the body is not valid JSON: {error}"))
    };
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        if error.inner().is_data() {
            describe_deserialize_error(error)
        } else {
            describe_syntax_error(error.inner())
        }
    })?;
    deserializer
        .end()
        .map_err(|error| describe_syntax_error(&error))?;
    Ok(value)
}

async fn read_body(mut request: Request, max_size: usize, limit_name: &str) -> ApiResult<Bytes> {
    DefaultBodyLimit::max(max_size).apply(&mut request);
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| match rejection.status() {
            status @ StatusCode::PAYLOAD_TOO_LARGE => {
                let detail = format!("the body exceeds the limit of {limit_name}");
                ApiError::new(status, "payload_too_large", detail)
            }
            _ => ApiError::malformed(rejection.body_text()),
        })
}

fn describe_deserialize_error<E: Display>(error: serde_path_to_error::Error<E>) -> ApiError {
    let message = error.inner().to_string();
    let path = error.path().iter().next().map(|_| error.path().to_string());
    // Serde reports a missing field at its parent, and names it only in the message.
    let missing_name = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    match (path, missing_name) {
        (Some(path), Some(name)) => ApiError::invalid(format!("{path}.{name}"), "is required"),
        (None, Some(name)) => ApiError::invalid(name, "is required"),
        (Some(path), None) => ApiError::invalid(path, format!("is invalid: {message}")),
        (None, None) => ApiError::malformed(message),
    }
}
