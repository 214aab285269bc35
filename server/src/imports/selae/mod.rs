//! Imports the JSON responses of SELAE's results service, as staff saved them.

mod file;
mod merge;
mod report;
mod values;

use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::report::{MatchdayReport, SelaeImportReport};
use crate::admin::Admin;
use crate::error::ApiResult;
use crate::http::{ImportFile, Json, Query};
use crate::matchdays::write_matchday;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(import_selae))
}

/// Unknown names are refused: a misspelt `dryRun` must not write.
#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[into_params(parameter_in = Query)]
struct ImportOptions {
    /// Report the changes without making them.
    #[serde(default)]
    dry_run: bool,
    /// Let the file change results and prizes that are already stored.
    #[serde(default)]
    overwrite: bool,
    /// The file holds no price. Without this, a new matchday gets 75 and a stored one keeps its own.
    bet_price_cents: Option<i64>,
}

/// Import a saved SELAE response
///
/// Atomic and repeatable. It keeps what the file omits, and never removes a result or a prize.
#[utoipa::path(
    post, path = "/v1/admin/imports/selae", tag = "admin", security(("adminKey" = [])),
    params(ImportOptions),
    request_body(content = String, content_type = "application/octet-stream", description = "The file as saved"),
    responses((status = 200, description = "What changed, or would change", body = SelaeImportReport))
)]
async fn import_selae(
    State(state): State<AppState>,
    admin: Admin,
    Query(options): Query<ImportOptions>,
    ImportFile(bytes): ImportFile,
) -> ApiResult<Json<SelaeImportReport>> {
    let mut draws = file::parse_file(&bytes)?;
    draws.sort_by(|left, right| left.id.cmp(&right.id));

    let mut transaction = state.pool.begin().await?;
    let mut report = SelaeImportReport {
        dry_run: options.dry_run,
        matchdays: Vec::new(),
    };
    for draw in &draws {
        write_matchday(&mut transaction, &draw.id, |stored, now| {
            let merged = merge::merge_draw(stored, draw, &options, now)?;
            report.matchdays.push(MatchdayReport::new(
                stored,
                &merged.matchday,
                merged.differences,
            ));
            Ok(merged.matchday)
        })
        .await
        .map_err(|error| error.prefix_detail(&format!("matchday {}", draw.id)))?;
    }

    if options.dry_run {
        transaction.rollback().await?;
    } else {
        admin
            .record_audit(&mut transaction, "import_selae", "matchdays", &report)
            .await?;
        state.cache.commit_and_refresh(transaction).await?;
    }
    Ok(Json(report))
}

#[cfg(test)]
mod tests;
