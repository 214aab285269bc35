use std::time::{Duration, Instant};

use axum::extract::{MatchedPath, Request, State};
use axum::http::{HeaderValue, Method, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tower_http::cors::{AllowOrigin, CorsLayer};
use tracing::Span;

use crate::error::ApiError;
use crate::monitoring::count_request;

/// An import may hold many seasons.
const IMPORT_TIMEOUT_FACTOR: u32 = 10;

pub fn build_cors_layer(origins: &[HeaderValue]) -> CorsLayer {
    let allowed_origins = if origins.iter().any(|origin| origin == "*") {
        AllowOrigin::any()
    } else {
        AllowOrigin::list(origins.iter().cloned())
    };
    CorsLayer::new()
        .allow_origin(allowed_origins)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::IF_NONE_MATCH,
        ])
        .expose_headers([header::DATE, header::ETAG, header::RETRY_AFTER])
        .max_age(Duration::from_secs(3600))
}

pub fn create_request_span(request: &Request) -> Span {
    tracing::info_span!("request", method = %request.method(), route = get_route(request))
}

pub async fn record_request(request: Request, next: Next) -> Response {
    let route = get_route(&request).to_owned();
    let start = Instant::now();
    let response = next.run(request).await;
    metrics::histogram!("quince_http_request_duration_seconds", "route" => route.clone())
        .record(start.elapsed());
    count_request(route, response.status());
    response
}

pub async fn enforce_timeout(
    State(mut timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Response {
    if get_route(&request).starts_with("/v1/admin/imports/") {
        timeout *= IMPORT_TIMEOUT_FACTOR;
    }
    tokio::time::timeout(timeout, next.run(request))
        .await
        .unwrap_or_else(|_| {
            let detail = format!(
                "the request exceeded the timeout of {} s",
                timeout.as_secs()
            );
            ApiError::unavailable(detail).into_response()
        })
}

/// The route's template. The path itself is never logged: an installation's id is a secret.
fn get_route(request: &Request) -> &str {
    request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str)
}
