use anyhow::ensure;
use chrono::{DateTime, Utc};
use sqlx::PgPool;

use crate::text::validate_line;
use crate::token::{generate_token, hash_token};

const MAX_NAME_LENGTH: usize = 60;

pub struct KeySummary {
    pub name: String,
    pub created_at: DateTime<Utc>,
    pub revoked_at: Option<DateTime<Utc>>,
}

/// Returns the key. Only its hash is stored.
pub async fn create_key(pool: &PgPool, name: &str) -> anyhow::Result<String> {
    validate_line("NAME", name, MAX_NAME_LENGTH)?;
    let key = generate_token();
    let outcome = sqlx::query!(
        "INSERT INTO admin_keys (name, key_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        name,
        hash_token(&key),
    )
    .execute(pool)
    .await?;
    ensure!(
        outcome.rows_affected() == 1,
        "an active key is already named {name:?}; revoke it or choose another name"
    );
    Ok(key)
}

pub async fn list_keys(pool: &PgPool) -> sqlx::Result<Vec<KeySummary>> {
    sqlx::query_as!(
        KeySummary,
        "SELECT name, created_at, revoked_at FROM admin_keys ORDER BY id"
    )
    .fetch_all(pool)
    .await
}

pub async fn revoke_key(pool: &PgPool, name: &str) -> anyhow::Result<()> {
    let outcome = sqlx::query!(
        "UPDATE admin_keys SET revoked_at = now() WHERE name = $1 AND revoked_at IS NULL",
        name,
    )
    .execute(pool)
    .await?;
    ensure!(
        outcome.rows_affected() == 1,
        "no active key is named {name:?}"
    );
    Ok(())
}

pub(super) async fn find_active_key_id(pool: &PgPool, key: &str) -> sqlx::Result<Option<i64>> {
    sqlx::query_scalar!(
        "SELECT id FROM admin_keys WHERE key_hash = $1 AND revoked_at IS NULL",
        hash_token(key),
    )
    .fetch_optional(pool)
    .await
}
