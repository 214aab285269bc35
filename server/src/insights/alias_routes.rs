use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::aliases::{MAX_NAME_LENGTH, TeamAlias, TeamAliases, normalize_name};
use super::store;
use crate::admin::Admin;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::text::validate_line;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_aliases))
        .routes(routes!(put_alias, delete_alias))
}

#[derive(Serialize, ToSchema)]
struct TeamAliasList {
    aliases: Vec<TeamAlias>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct TeamAliasInput {
    /// Any known name of the team. An unknown name becomes a new team.
    #[schema(example = "Manchester City")]
    team: String,
}

/// List the team aliases that staff added
#[utoipa::path(
    get, path = "/v1/admin/team-aliases", tag = "admin", security(("adminKey" = [])),
    responses((status = 200, description = "Ordered by alias", body = TeamAliasList))
)]
async fn list_aliases(
    State(state): State<AppState>,
    _admin: Admin,
) -> ApiResult<Json<TeamAliasList>> {
    Ok(Json(TeamAliasList {
        aliases: store::load_aliases(&state.pool).await?,
    }))
}

/// Add or change a team alias
///
/// It applies to matchdays and to files that are already imported.
#[utoipa::path(
    put, path = "/v1/admin/team-aliases/{alias}", tag = "admin", security(("adminKey" = [])),
    params(("alias" = String, Path, example = "Man City")), request_body = TeamAliasInput,
    responses((status = 200, description = "The alias with its team's display name", body = TeamAlias))
)]
async fn put_alias(
    State(state): State<AppState>,
    admin: Admin,
    Path(alias): Path<String>,
    Json(TeamAliasInput { team }): Json<TeamAliasInput>,
) -> ApiResult<Json<TeamAlias>> {
    validate_name("alias", &alias)?;
    validate_name("team", &team)?;
    let mut transaction = store::begin_write(&state.pool).await?;
    let aliases = TeamAliases::new(&store::load_aliases(&mut *transaction).await?);
    let team = aliases
        .resolve_team(&team)
        .unwrap_or(team.trim())
        .to_owned();
    if is_womens_team(&alias) && !is_womens_team(&team) {
        return Err(ApiError::invalid(
            "team",
            "must end in (f), as the alias does",
        ));
    }
    let saved = TeamAlias {
        alias: alias.trim().to_owned(),
        team,
    };
    store::save_alias(&mut transaction, &saved).await?;
    admin
        .record_audit(&mut transaction, "put_team_alias", &saved.alias, &saved)
        .await?;
    state
        .insights
        .commit_and_refresh(transaction, &state.pool)
        .await?;
    Ok(Json(saved))
}

/// Delete a team alias that staff added
#[utoipa::path(
    delete, path = "/v1/admin/team-aliases/{alias}", tag = "admin", security(("adminKey" = [])),
    params(("alias" = String, Path, example = "Man City")),
    responses((status = 204, description = "The alias is deleted"))
)]
async fn delete_alias(
    State(state): State<AppState>,
    admin: Admin,
    Path(alias): Path<String>,
) -> ApiResult<StatusCode> {
    let mut transaction = store::begin_write(&state.pool).await?;
    let deleted = store::delete_alias(&mut transaction, &alias)
        .await?
        .ok_or_else(|| ApiError::not_found("staff added no alias with this name"))?;
    admin
        .record_audit(
            &mut transaction,
            "delete_team_alias",
            &deleted.alias,
            &deleted,
        )
        .await?;
    state
        .insights
        .commit_and_refresh(transaction, &state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

fn validate_name(field: &str, name: &str) -> ApiResult<()> {
    validate_line(field, name, MAX_NAME_LENGTH)?;
    if normalize_name(name).is_empty() {
        return Err(ApiError::invalid(field, "must contain a letter or a digit"));
    }
    Ok(())
}

fn is_womens_team(name: &str) -> bool {
    name.trim_end().to_lowercase().ends_with("(f)")
}
