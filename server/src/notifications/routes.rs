use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::installation::InstallationInput;
use crate::accounts::Session;
use crate::error::ApiResult;
use crate::http::{Json, Path};
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::token::hash_token;

/// Generous, because a mobile carrier puts many phones behind one address.
const CREATION_LIMIT: RateLimit = RateLimit {
    name: "installation creations per IP address",
    max_count: 100,
    window: Duration::from_secs(3600),
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(put_installation, delete_installation))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct InstallationPath {
    /// A random UUID that the app generates. It is the installation's secret.
    id: Uuid,
}

/// Register or replace an installation
///
/// With a session token the installation is bound to that session, and without one it is unbound.
#[utoipa::path(
    put, path = "/v1/installations/{id}", tag = "notifications", security((), ("sessionToken" = [])),
    params(InstallationPath), request_body = InstallationInput,
    responses((status = 204, description = "The installation is stored"))
)]
async fn put_installation(
    State(state): State<AppState>,
    session: Option<Session>,
    client_address: ClientAddress,
    Path(InstallationPath { id }): Path<InstallationPath>,
    Json(input): Json<InstallationInput>,
) -> ApiResult<StatusCode> {
    input.validate()?;
    let secret_hash = hash_token(&id.to_string());
    let mut transaction = state.pool.begin().await?;
    // FOR KEY SHARE gives no row, instead of a foreign key error, after a concurrent sign-out.
    let session_id = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE id = $1 FOR KEY SHARE",
        session.map(|session| session.id),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    release_device_token(&mut transaction, &input.device_token, &secret_hash).await?;
    if save_installation(&mut transaction, &secret_hash, session_id, &input).await? {
        CREATION_LIMIT
            .consume(&mut transaction, &client_address.to_subject())
            .await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete an installation
///
/// Its unsent messages are deleted too. An unknown id also answers 204.
#[utoipa::path(
    delete, path = "/v1/installations/{id}", tag = "notifications", security((), ("sessionToken" = [])),
    params(InstallationPath),
    responses((status = 204, description = "The installation does not exist any more"))
)]
async fn delete_installation(
    State(state): State<AppState>,
    Path(InstallationPath { id }): Path<InstallationPath>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM installations WHERE secret_hash = $1",
        hash_token(&id.to_string()),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes any other installation that holds `device_token`, as one does after a reinstall.
async fn release_device_token(
    connection: &mut PgConnection,
    device_token: &str,
    secret_hash: &[u8],
) -> sqlx::Result<()> {
    // No row exists to lock while two installations register the same new token.
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
        device_token
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM installations WHERE device_token = $1 AND secret_hash <> $2",
        device_token,
        secret_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the installation is new.
async fn save_installation(
    connection: &mut PgConnection,
    secret_hash: &[u8],
    session_id: Option<Uuid>,
    input: &InstallationInput,
) -> sqlx::Result<bool> {
    let matchday_filter = input.get_matchday_filter();
    sqlx::query_scalar!(
        r#"INSERT INTO installations
               (secret_hash, session_id, device_token, platform, language, topics, matchday_filter)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (secret_hash) DO UPDATE
           SET session_id = $2, device_token = $3, platform = $4, language = $5, topics = $6,
               matchday_filter = $7, updated_at = now()
           RETURNING created_at = now() AS "is_new!""#,
        secret_hash,
        session_id,
        input.device_token,
        input.platform as _,
        input.language as _,
        input.list_topics() as _,
        matchday_filter.as_deref(),
    )
    .fetch_one(connection)
    .await
}
