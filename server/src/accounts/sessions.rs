use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::header;
use axum::http::request::Parts;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::store::Account;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::token::{generate_token, get_bearer_token, hash_token};

/// A session expires after this long without use.
const IDLE_LIFETIME_DAYS: i32 = 30;
/// How many of a session's newest tokens stay valid.
const MAX_TOKEN_COUNT: i64 = 10;

/// The signed-in caller. A handler that takes it requires a session token. `Option<Session>` is
/// `None` without an `Authorization` header, and still refuses an invalid one.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    /// The bearer token. Keep it in memory only.
    session_token: String,
    /// Keep it in secure storage, and exchange it for a session token at launch.
    refresh_token: String,
    account: Account,
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        authenticate_token(&state.pool, token).await
    }
}

impl OptionalFromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        if !parts.headers.contains_key(header::AUTHORIZATION) {
            return Ok(None);
        }
        <Self as FromRequestParts<AppState>>::from_request_parts(parts, state)
            .await
            .map(Some)
    }
}

/// Extends the session at most once an hour, so that most requests write nothing.
async fn authenticate_token(pool: &PgPool, token: &str) -> ApiResult<Session> {
    let row = sqlx::query!(
        r#"SELECT id, account_id,
               expires_at < now() + make_interval(days => $2, hours => -1) AS "needs_extension!"
           FROM session_tokens JOIN sessions ON id = session_id
           WHERE token_hash = $1 AND expires_at > now()"#,
        hash_token(token),
        IDLE_LIFETIME_DAYS,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    if row.needs_extension {
        sqlx::query!(
            "UPDATE sessions SET expires_at = now() + make_interval(days => $2) WHERE id = $1",
            row.id,
            IDLE_LIFETIME_DAYS,
        )
        .execute(pool)
        .await?;
    }
    Ok(Session {
        id: row.id,
        account_id: row.account_id,
    })
}

pub async fn create_session(
    connection: &mut PgConnection,
    account: Account,
) -> sqlx::Result<SessionTokens> {
    let refresh_token = generate_token();
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (account_id, refresh_token_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(days => $3)) RETURNING id",
        account.id,
        hash_token(&refresh_token),
        IDLE_LIFETIME_DAYS,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(SessionTokens {
        session_token: issue_session_token(connection, session_id).await?,
        refresh_token,
        account,
    })
}

/// The refresh token does not rotate, so an exchange whose response was lost can be repeated.
pub async fn exchange_refresh_token(
    pool: &PgPool,
    refresh_token: String,
) -> ApiResult<SessionTokens> {
    let mut transaction = pool.begin().await?;
    let row = sqlx::query!(
        "UPDATE sessions SET expires_at = now() + make_interval(days => $2) FROM accounts
         WHERE refresh_token_hash = $1 AND expires_at > now() AND accounts.id = account_id
         RETURNING sessions.id, account_id, email",
        hash_token(&refresh_token),
        IDLE_LIFETIME_DAYS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let session_token = issue_session_token(&mut transaction, row.id).await?;
    transaction.commit().await?;
    Ok(SessionTokens {
        session_token,
        refresh_token,
        account: Account {
            id: row.account_id,
            email: row.email,
        },
    })
}

async fn issue_session_token(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> sqlx::Result<String> {
    let token = generate_token();
    sqlx::query!(
        "WITH superseded AS (
             DELETE FROM session_tokens WHERE token_hash IN (
                 SELECT token_hash FROM session_tokens WHERE session_id = $2
                 ORDER BY created_at DESC OFFSET $3
             )
         )
         INSERT INTO session_tokens (token_hash, session_id) VALUES ($1, $2)",
        hash_token(&token),
        session_id,
        MAX_TOKEN_COUNT - 1,
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Foreign keys remove the session's tokens and unbind its installations.
pub async fn revoke_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    // SKIP LOCKED prevents a deadlock with an account's deletion.
    sqlx::query!(
        "DELETE FROM sessions WHERE id IN (
             SELECT id FROM sessions WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
         )"
    )
    .execute(pool)
    .await?;
    Ok(())
}
