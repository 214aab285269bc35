//! League results, fixtures and odds from football-data.co.uk's CSV files.

mod dates;
mod merge;
pub mod parser;
pub mod table;

use std::collections::BTreeSet;

use anyhow::Context;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::dates::DateOrder;
use self::table::CsvError;
use crate::admin::Admin;
use crate::error::{ApiError, ApiResult};
use crate::http::{ImportFile, Json, Query};
use crate::insights::aliases::TeamAliases;
use crate::insights::{league_store, store};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(import_football_data))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[into_params(parameter_in = Query)]
struct ImportQuery {
    /// Report the changes without saving them.
    #[serde(default)]
    dry_run: bool,
    /// How to read dates such as `1/2/2027`, when the file does not settle it.
    #[param(inline)]
    date_order: Option<DateOrder>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FootballDataReport {
    created_count: usize,
    updated_count: usize,
    unchanged_count: usize,
    /// Names without an alias. Their rows are stored, and give insights once an alias is added.
    unmatched_teams: BTreeSet<String>,
}

impl From<CsvError> for ApiError {
    fn from(error: CsvError) -> Self {
        Self::malformed(error.to_string())
    }
}

/// Import a football-data.co.uk results or fixtures file
///
/// Atomic and repeatable. An error names the line and the cause.
#[utoipa::path(
    post, path = "/v1/admin/imports/football-data", tag = "admin", security(("adminKey" = [])),
    params(ImportQuery), request_body(content = String, content_type = "text/csv"),
    responses((status = 200, description = "The counts of matches", body = FootballDataReport))
)]
async fn import_football_data(
    State(state): State<AppState>,
    admin: Admin,
    Query(query): Query<ImportQuery>,
    ImportFile(file): ImportFile,
) -> ApiResult<Json<FootballDataReport>> {
    let parsed_matches = spawn_blocking(move || parser::parse_matches(&file, query.date_order))
        .await
        .context("cannot parse the file")??;

    let mut transaction = store::begin_write(&state.pool).await?;
    let aliases = TeamAliases::new(&store::load_aliases(&mut *transaction).await?);
    let dates = merge::get_comparison_range(&parsed_matches);
    let stored_matches = league_store::load_matches(&mut transaction, dates).await?;
    let plan =
        spawn_blocking(move || merge::plan_import(parsed_matches, &stored_matches, &aliases))
            .await
            .context("cannot compare the file")??;
    let report = FootballDataReport {
        created_count: plan.inserted.len() - plan.replaced_ids.len(),
        updated_count: plan.replaced_ids.len(),
        unchanged_count: plan.unchanged_count,
        unmatched_teams: plan.unmatched_teams,
    };

    if query.dry_run || plan.inserted.is_empty() {
        transaction.rollback().await?;
    } else {
        league_store::delete_matches(&mut transaction, &plan.replaced_ids).await?;
        league_store::insert_matches(&mut transaction, &plan.inserted).await?;
        admin
            .record_audit(
                &mut transaction,
                "import_football_data",
                "league_matches",
                &report,
            )
            .await?;
        state
            .insights
            .commit_and_refresh(transaction, &state.pool)
            .await?;
    }
    Ok(Json(report))
}
