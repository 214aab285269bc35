use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::probabilities::round_to_percentages;
use super::store;
use super::types::MatchdayInsights;
use crate::admin::Admin;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::matchdays::{Match, MatchPath, load_matchday};
use crate::state::AppState;

/// Three rounded figures, such as 33-33-33, can miss 100 by this much.
const SUM_TOLERANCE: f64 = 1.0;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_insights))
        .routes(routes!(put_percentages, delete_percentages))
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[schema(example = json!({ "pctHome": 46, "pctDraw": 29, "pctAway": 25 }))]
struct Percentages {
    pct_home: f64,
    pct_draw: f64,
    pct_away: f64,
}

/// Get form, head-to-head, positions and percentages for a matchday
#[utoipa::path(
    get, path = "/v1/matchdays/{id}/insights", tag = "matchdays",
    params(("id" = String, Path, example = "2026-27-23")),
    responses((status = 200, description = "One entry for each match that has data", body = MatchdayInsights))
)]
async fn get_insights(
    State(state): State<AppState>,
    Path(id): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    let entry = state.cache.require_entry(&id)?;
    Ok(state
        .insights
        .get_body(&entry.matchday)
        .to_response(request.headers()))
}

/// Enter the percentages of a match
///
/// They take precedence over odds and ratings, until they are deleted or the fixture is replaced.
#[utoipa::path(
    put, path = "/v1/admin/matchdays/{id}/matches/{position}/insight", tag = "admin",
    security(("adminKey" = [])), params(MatchPath), request_body = Percentages,
    responses((status = 200, description = "The percentages, rounded to sum to 100", body = Percentages))
)]
async fn put_percentages(
    State(state): State<AppState>,
    admin: Admin,
    Path(path): Path<MatchPath>,
    Json(input): Json<Percentages>,
) -> ApiResult<Json<Percentages>> {
    let percentages = validate_percentages(&input)?;
    let mut transaction = store::begin_write(&state.pool).await?;
    let game = require_match(&mut transaction, &path).await?;
    store::save_staff_percentages(&mut transaction, &game, percentages).await?;
    admin
        .record_audit(&mut transaction, "put_percentages", &game.id, &input)
        .await?;
    state
        .insights
        .commit_and_refresh(transaction, &state.pool)
        .await?;
    let [pct_home, pct_draw, pct_away] = percentages.map(f64::from);
    Ok(Json(Percentages {
        pct_home,
        pct_draw,
        pct_away,
    }))
}

/// Delete the percentages that staff entered for a match
#[utoipa::path(
    delete, path = "/v1/admin/matchdays/{id}/matches/{position}/insight", tag = "admin",
    security(("adminKey" = [])), params(MatchPath),
    responses((status = 204, description = "Odds or ratings apply again"))
)]
async fn delete_percentages(
    State(state): State<AppState>,
    admin: Admin,
    Path(path): Path<MatchPath>,
) -> ApiResult<StatusCode> {
    let mut transaction = store::begin_write(&state.pool).await?;
    let game = require_match(&mut transaction, &path).await?;
    store::delete_staff_percentages(&mut transaction, &game.id).await?;
    admin
        .record_audit(&mut transaction, "delete_percentages", &game.id, &())
        .await?;
    state
        .insights
        .commit_and_refresh(transaction, &state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

fn validate_percentages(input: &Percentages) -> ApiResult<[i16; 3]> {
    let values = [input.pct_home, input.pct_draw, input.pct_away];
    for (field, value) in ["pctHome", "pctDraw", "pctAway"].into_iter().zip(values) {
        if !(0.0..=100.0).contains(&value) {
            return Err(ApiError::invalid(field, "must be from 0 to 100"));
        }
    }
    let sum: f64 = values.iter().sum();
    if (sum - 100.0).abs() > SUM_TOLERANCE {
        return Err(ApiError::invalid(
            "pctHome",
            format!("plus pctDraw and pctAway must be 100, not {sum}"),
        ));
    }
    Ok(round_to_percentages(values))
}

async fn require_match(
    connection: &mut PgConnection,
    MatchPath { id, position }: &MatchPath,
) -> ApiResult<Match> {
    load_matchday(connection, &id.to_string())
        .await?
        .ok_or_else(|| ApiError::not_found(format!("matchday {id} does not exist")))?
        .matches
        .into_iter()
        .find(|game| game.position == *position)
        .ok_or_else(|| ApiError::invalid("position", "must be from 1 to 15"))
}
