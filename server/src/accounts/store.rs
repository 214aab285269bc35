use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::email_address::EmailAddress;

#[derive(Serialize, ToSchema)]
pub struct Account {
    pub id: Uuid,
    /// Trimmed and in lower case.
    pub email: String,
}

pub async fn find_or_create_account(
    connection: &mut PgConnection,
    email: &EmailAddress,
) -> sqlx::Result<Account> {
    // DO NOTHING would neither return nor lock an existing row.
    sqlx::query_as!(
        Account,
        "INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, email",
        email.as_str(),
    )
    .fetch_one(connection)
    .await
}

pub async fn find_account_id(
    connection: &mut PgConnection,
    email: &EmailAddress,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM accounts WHERE email = $1", email.as_str())
        .fetch_optional(connection)
        .await
}

/// Call it in a transaction. Foreign keys remove the sessions and coupons.
pub async fn remove_account(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    // Locks are taken in every writer's order: account, sessions, installations.
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR UPDATE",
        account_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE account_id = $1 FOR UPDATE",
        account_id
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM installations WHERE session_id = ANY($1)",
        &session_ids
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account_id)
        .execute(connection)
        .await?;
    Ok(())
}
