//! Access to the admin routes, and the record of what each key did.

pub mod keys;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::token::get_bearer_token;

/// The staff member who sent the request. A handler that takes it requires an active admin key.
pub struct Admin {
    key_id: i64,
}

impl FromRequestParts<AppState> for Admin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let key = get_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        let key_id = keys::find_active_key_id(&state.pool, key).await?;
        Ok(Self {
            key_id: key_id.ok_or(ApiError::Unauthorized)?,
        })
    }
}

impl Admin {
    /// Call it in the transaction of the write, so that both commit or neither does.
    pub async fn record_audit(
        &self,
        connection: &mut PgConnection,
        action: &str,
        subject: &str,
        details: &(impl Serialize + Sync),
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO audit_log (admin_key_id, action, subject, details) VALUES ($1, $2, $3, $4)",
            self.key_id,
            action,
            subject,
            Json(details) as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
