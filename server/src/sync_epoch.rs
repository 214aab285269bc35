//! A restore moves revisions and cursors back. Phones detect it by a change of this value.

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::coupons::record_restored_revisions;
use crate::matchdays::notify_replicas;

pub async fn load_epoch(executor: impl PgExecutor<'_>) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("SELECT epoch FROM sync_state")
        .fetch_one(executor)
        .await
}

pub async fn rotate_epoch(pool: &PgPool) -> sqlx::Result<Uuid> {
    let mut transaction = pool.begin().await?;
    let epoch = sqlx::query_scalar!("UPDATE sync_state SET epoch = DEFAULT RETURNING epoch")
        .fetch_one(&mut *transaction)
        .await?;
    record_restored_revisions(&mut transaction).await?;
    notify_replicas(&mut transaction).await?;
    transaction.commit().await?;
    Ok(epoch)
}
