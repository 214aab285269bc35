use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// A refusal whose status and stable code the raising module chooses.
    #[error("{detail}")]
    Rejected {
        status: StatusCode,
        code: &'static str,
        detail: String,
        field: Option<String>,
    },
    #[error("the bearer token is missing, expired or revoked")]
    Unauthorized,
    #[error("{detail}")]
    RateLimited {
        detail: String,
        retry_after_seconds: u64,
    },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

/// The body of every error, sent as `application/problem+json`.
#[derive(Serialize, ToSchema)]
pub struct Problem {
    pub status: u16,
    /// Stable; clients choose their text by it.
    pub code: &'static str,
    pub title: &'static str,
    pub detail: String,
    /// The path of the offending input, such as `matches[3].homeTeam`.
    #[schema(required)]
    pub field: Option<String>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self::Rejected {
            status,
            code,
            detail: detail.into(),
            field: None,
        }
    }

    /// 400 `invalid_request` for input that has no field to name.
    pub fn malformed(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, "invalid_request", detail)
    }

    /// 400 `invalid_request`. The detail is `field` followed by `requirement` ("must not be empty").
    pub fn invalid(field: impl Into<String>, requirement: impl AsRef<str>) -> Self {
        let field = field.into();
        Self::malformed(format!("{field} {}", requirement.as_ref())).with_field(field)
    }

    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, detail)
    }

    pub fn not_found(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", detail)
    }

    pub fn unavailable(detail: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, "unavailable", detail)
    }

    pub fn with_field(mut self, name: impl Into<String>) -> Self {
        if let Self::Rejected { field, .. } = &mut self {
            *field = Some(name.into());
        }
        self
    }

    /// Says which part of a larger input the refusal concerns.
    pub fn prefix_detail(mut self, subject: &str) -> Self {
        if let Self::Rejected { detail, .. } = &mut self {
            *detail = format!("{subject}: {detail}");
        }
        self
    }

    pub fn into_problem(self) -> Problem {
        let detail = self.to_string();
        let (status, code, detail, field) = match self {
            Self::Rejected {
                status,
                code,
                field,
                ..
            } => (status, code, detail, field),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized", detail, None),
            Self::RateLimited { .. } => {
                (StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail, None)
            }
            Self::Database(error) if is_database_unavailable(&error) => {
                tracing::warn!(%error, "the database is unavailable");
                return Self::unavailable("the database is unavailable").into_problem();
            }
            Self::Database(_) | Self::Internal(_) => {
                tracing::error!(error = detail, "the request failed");
                let detail = "the server failed to handle the request".to_owned();
                (StatusCode::INTERNAL_SERVER_ERROR, "internal", detail, None)
            }
        };
        Problem {
            status: status.as_u16(),
            code,
            title: status.canonical_reason().unwrap_or_default(),
            detail,
            field,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let extra_header = match &self {
            Self::Unauthorized => {
                Some([(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"))])
            }
            Self::RateLimited {
                retry_after_seconds,
                ..
            } => Some([(header::RETRY_AFTER, HeaderValue::from(*retry_after_seconds))]),
            _ => None,
        };
        let problem = self.into_problem();
        tracing::debug!(
            code = problem.code,
            detail = problem.detail,
            "the request was refused"
        );
        let status =
            StatusCode::from_u16(problem.status).unwrap_or(StatusCode::INTERNAL_SERVER_ERROR);
        let content_type = [(header::CONTENT_TYPE, "application/problem+json")];
        (status, content_type, extra_header, Json(problem)).into_response()
    }
}

fn is_database_unavailable(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, insufficient resources, operator intervention.
    const UNAVAILABLE_CLASSES: [&str; 3] = ["08", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            UNAVAILABLE_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}
