use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::write::require_stored;
use super::{
    Matchday, MatchdayId, MatchdayInput, PrizeInput, ResultInput, ResultOrigin, apply_fixtures,
    apply_result, set_prizes, write_matchday,
};
use crate::admin::Admin;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_matchday))
        .routes(routes!(put_result))
        .routes(routes!(put_prizes))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct MatchdayPath {
    /// The season and the number.
    #[param(value_type = String, example = "2026-27-23")]
    pub id: MatchdayId,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct MatchPath {
    /// The season and the number.
    #[param(value_type = String, example = "2026-27-23")]
    pub id: MatchdayId,
    #[param(minimum = 1, maximum = 15)]
    pub position: i16,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PrizesInput {
    /// All six categories, or none to withdraw the scrutiny.
    prizes: Vec<PrizeInput>,
}

/// Publish or change a matchday
///
/// Atomic and repeatable. Results and prizes are kept.
#[utoipa::path(
    put, path = "/v1/admin/matchdays/{id}", tag = "admin", security(("adminKey" = [])),
    params(MatchdayPath), request_body = MatchdayInput,
    responses((status = 200, description = "The matchday as stored", body = Matchday))
)]
async fn put_matchday(
    State(state): State<AppState>,
    admin: Admin,
    Path(MatchdayPath { id }): Path<MatchdayPath>,
    Json(input): Json<MatchdayInput>,
) -> ApiResult<Json<Matchday>> {
    let mut transaction = state.pool.begin().await?;
    let outcome = write_matchday(&mut transaction, &id, |stored, now| {
        apply_fixtures(stored, &id, &input, now)
    })
    .await?;
    admin
        .record_audit(&mut transaction, "put_matchday", &id.to_string(), &input)
        .await?;
    state.cache.commit_and_refresh(transaction).await?;
    Ok(Json(outcome.matchday))
}

/// Enter or correct the score, state or sign of a match
///
/// A score or sign before `closesAt` gets 409 `matchday_open`.
#[utoipa::path(
    put, path = "/v1/admin/matchdays/{id}/matches/{position}/result", tag = "admin",
    security(("adminKey" = [])), params(MatchPath), request_body = ResultInput,
    responses((status = 200, description = "The matchday as stored", body = Matchday))
)]
async fn put_result(
    State(state): State<AppState>,
    admin: Admin,
    Path(MatchPath { id, position }): Path<MatchPath>,
    Json(input): Json<ResultInput>,
) -> ApiResult<Json<Matchday>> {
    let mut transaction = state.pool.begin().await?;
    let outcome =
        apply_result(&mut transaction, &id, position, &input, ResultOrigin::Admin).await?;
    admin
        .record_audit(
            &mut transaction,
            "put_result",
            &format!("{id}-{position}"),
            &input,
        )
        .await?;
    state.cache.commit_and_refresh(transaction).await?;
    Ok(Json(outcome.matchday))
}

/// Publish or correct the winners and prizes
///
/// While a match is undecided it gets 409 `results_incomplete`.
#[utoipa::path(
    put, path = "/v1/admin/matchdays/{id}/prizes", tag = "admin", security(("adminKey" = [])),
    params(MatchdayPath), request_body = PrizesInput,
    responses((status = 200, description = "The matchday as stored", body = Matchday))
)]
async fn put_prizes(
    State(state): State<AppState>,
    admin: Admin,
    Path(MatchdayPath { id }): Path<MatchdayPath>,
    Json(input): Json<PrizesInput>,
) -> ApiResult<Json<Matchday>> {
    let mut transaction = state.pool.begin().await?;
    let outcome = write_matchday(&mut transaction, &id, |stored, _| {
        let mut matchday = require_stored(stored, &id)?;
        set_prizes(&mut matchday, &input.prizes)?;
        Ok(matchday)
    })
    .await?;
    admin
        .record_audit(&mut transaction, "put_prizes", &id.to_string(), &input)
        .await?;
    state.cache.commit_and_refresh(transaction).await?;
    Ok(Json(outcome.matchday))
}
