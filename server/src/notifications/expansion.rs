//! Turns events into one message per recipient, and removes what must no longer be sent.

use sqlx::PgPool;

use super::outbox::begin_with_index_scans;

/// Messages inserted in one transaction. Sending starts after the first chunk, and a delete
/// of an installation waits for one chunk at most.
const CHUNK_SIZE: i64 = 5_000;

/// Deletes the messages of stale events, except those in flight, and then the expired events.
pub async fn delete_stale_messages(pool: &PgPool) -> sqlx::Result<()> {
    let mut transaction = begin_with_index_scans(pool).await?;
    sqlx::query!(
        "DELETE FROM notification_messages
         WHERE ctid = ANY (ARRAY(
             SELECT ctid FROM notification_messages
             WHERE event_id = ANY (ARRAY(SELECT id FROM stale_notification_events))
               AND (lease_id IS NULL OR available_at <= now())
             FOR UPDATE SKIP LOCKED))"
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM notification_events
         WHERE id IN (
             SELECT id FROM notification_events event
             WHERE expires_at <= now()
               AND NOT EXISTS (SELECT FROM notification_messages WHERE event_id = event.id)
             FOR UPDATE SKIP LOCKED)"
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

/// Expands one chunk of the oldest available event. Returns false if there is none.
///
/// An event waits until those that it supersedes have no message left, so that a request in flight
/// cannot deliver an old result after its correction.
pub async fn expand_next_chunk(pool: &PgPool) -> sqlx::Result<bool> {
    let mut transaction = begin_with_index_scans(pool).await?;
    let event = sqlx::query!(
        r#"SELECT id, expansion_cursor AS "cursor!" FROM notification_events event
           WHERE expansion_cursor IS NOT NULL
             AND NOT EXISTS (
                 SELECT FROM notification_events older
                 WHERE supersedes(event, older)
                   AND (older.expansion_cursor IS NOT NULL
                        OR EXISTS (SELECT FROM notification_messages WHERE event_id = older.id)))
           ORDER BY id
           LIMIT 1
           FOR NO KEY UPDATE SKIP LOCKED"#
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(event) = event else {
        transaction.rollback().await?;
        return Ok(false);
    };
    // FOR KEY SHARE skips an installation that is deleted concurrently, which would otherwise
    // fail the foreign key and the whole chunk.
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO notification_messages (installation_id, event_id)
             SELECT installation.id, $1
             FROM installations installation
             JOIN notification_events event ON event.id = $1
             WHERE installation.id > $2
               AND is_recipient(installation, event)
               AND NOT EXISTS (SELECT FROM stale_notification_events WHERE id = $1)
             ORDER BY installation.id
             LIMIT $3
             FOR KEY SHARE OF installation
             RETURNING installation_id)
         UPDATE notification_events
         SET expansion_cursor = (SELECT max(installation_id) FROM inserted HAVING count(*) = $3)
         WHERE id = $1",
        event.id,
        event.cursor,
        CHUNK_SIZE,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(true)
}

/// The age of the oldest event that is not completely sent; 0 when the outbox is empty.
pub async fn get_outbox_age_seconds(pool: &PgPool) -> sqlx::Result<f64> {
    let mut transaction = begin_with_index_scans(pool).await?;
    let age_seconds = sqlx::query_scalar!(
        r#"SELECT coalesce(extract(epoch FROM now() - min(created_at)), 0)::float8 AS "age!"
           FROM notification_events event
           WHERE expansion_cursor IS NOT NULL
              OR EXISTS (SELECT FROM notification_messages WHERE event_id = event.id)"#
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(age_seconds)
}
