use axum::extract::ws::WebSocketUpgrade;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{Request, State};
use axum::http::{Method, header};
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::pages::{MatchdayPage, PageQuery};
use super::snapshot::CurrentMatchdays;
use super::sockets::accept_socket;
use crate::error::{ApiError, ApiResult};
use crate::http::{Path, Query};
use crate::matchdays::Matchday;
use crate::monitoring::count_request;
use crate::state::AppState;

const CURRENT_PATH: &str = "/v1/matchdays/current";

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_current_matchdays))
        .routes(routes!(list_matchdays))
        .routes(routes!(get_matchday))
        .routes(routes!(follow_matchdays))
}

/// Answers the request that every phone polls without the router and its middleware, which cost
/// more than the cached response itself. A browser sends `Origin`, and takes the router for CORS.
pub fn serve_current_directly<B>(state: &AppState, request: &Request<B>) -> Option<Response> {
    let is_poll = request.uri().path() == CURRENT_PATH
        && request.method() == Method::GET
        && !request.headers().contains_key(header::ORIGIN);
    is_poll.then(|| {
        let response = state
            .cache
            .load_snapshot()
            .current
            .to_response(request.headers());
        count_request(CURRENT_PATH, response.status());
        response
    })
}

/// Get the matchdays on sale or in play, and the latest finished one
#[utoipa::path(
    get, path = CURRENT_PATH, tag = "matchdays",
    responses((status = 200, description = "Empty before any is published", body = CurrentMatchdays))
)]
async fn get_current_matchdays(State(state): State<AppState>, request: Request) -> Response {
    state
        .cache
        .load_snapshot()
        .current
        .to_response(request.headers())
}

/// List matchdays, newest first
#[utoipa::path(
    get, path = "/v1/matchdays", tag = "matchdays", params(PageQuery),
    responses((status = 200, description = "One page", body = MatchdayPage))
)]
async fn list_matchdays(
    State(state): State<AppState>,
    Query(query): Query<PageQuery>,
    request: Request,
) -> ApiResult<Response> {
    let snapshot = state.cache.load_snapshot();
    let page = snapshot.pages.get_page(snapshot.entries(), query)?;
    Ok(page.to_response(request.headers()))
}

/// Get one matchday
#[utoipa::path(
    get, path = "/v1/matchdays/{id}", tag = "matchdays",
    params(("id" = String, Path, example = "2026-27-23")),
    responses((status = 200, description = "The matchday", body = Matchday))
)]
async fn get_matchday(
    State(state): State<AppState>,
    Path(id): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    let entry = state.cache.require_entry(&id)?;
    Ok(entry.body.to_response(request.headers()))
}

/// Follow changes over a WebSocket
///
/// Each text frame is one changed `Matchday`, whole. Nothing is sent on connecting.
#[utoipa::path(
    get, path = "/v1/live", tag = "matchdays",
    responses((status = 101, description = "The WebSocket is open"))
)]
async fn follow_matchdays(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::malformed(rejection.body_text()))?;
    accept_socket(state, upgrade)
}
