use axum::extract::State;
use axum::http::StatusCode;
use sqlx::Connection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .routes(routes!(check_readiness))
}

/// Check that the process is up
#[utoipa::path(get, path = "/healthz", tag = "health", responses((status = 200, description = "The process is up")))]
async fn check_health() -> StatusCode {
    StatusCode::OK
}

/// Check that the database is reachable
#[utoipa::path(get, path = "/readyz", tag = "health", responses((status = 200, description = "The database answers")))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.pool.acquire().await?.ping().await?;
    Ok(StatusCode::OK)
}
