//! Claims and settles the messages of the outbox.
//!
//! Each statement commits on its own, and locks either one installation or the messages of one
//! event. Locking both would deadlock with the cascade from a deleted installation.

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::content::Content;
use super::installation::Platform;
use crate::accounts::Language;

/// Gives at most 8 notifications a request; the relay allows 100.
const BATCH_SIZE: i64 = 2_000;
const LEASE_DURATION: Duration = Duration::from_secs(60);
/// The backoff doubles from one second to this value.
const MAX_BACKOFF: Duration = Duration::from_secs(300);
/// With the backoff above, the attempts span about an hour.
const MAX_ATTEMPT_COUNT: i32 = 20;

pub struct Event {
    pub id: i64,
    pub matchday_id: String,
    pub matchday_number: i16,
    pub subject: String,
    pub content: Json<Content>,
    pub expires_at: DateTime<Utc>,
}

pub struct Recipient {
    pub installation_id: i64,
    pub device_token: String,
    pub platform: Platform,
    pub language: Language,
    /// False if the preferences changed after the expansion, or the attempts are used up.
    pub is_deliverable: bool,
}

/// The right to send some messages of one event, until `LEASE_DURATION` has passed.
pub struct Lease {
    id: Uuid,
    event_id: i64,
}

/// Lists the events that have a message to send now, oldest first.
pub async fn list_due_events(pool: &PgPool) -> sqlx::Result<Vec<Event>> {
    sqlx::query_as!(
        Event,
        r#"SELECT event.id, event.matchday_id, matchday.number AS matchday_number, event.subject,
                  event.content AS "content: _", event.expires_at
           FROM notification_events event
           JOIN matchdays matchday ON matchday.id = event.matchday_id
           WHERE event.id NOT IN (SELECT id FROM stale_notification_events)
             AND (SELECT min(available_at) FROM notification_messages
                  WHERE event_id = event.id) <= now()
           ORDER BY event.id"#
    )
    .fetch_all(pool)
    .await
}

/// Locks and leases in one statement, so that no two replicas receive the same message.
/// Addressing rows by `ctid` keeps the plan independent of statistics, which lag behind a burst.
pub async fn claim_messages(pool: &PgPool, event_id: i64) -> sqlx::Result<(Lease, Vec<Recipient>)> {
    let lease = Lease {
        id: Uuid::new_v4(),
        event_id,
    };
    let recipients = sqlx::query_as!(
        Recipient,
        r#"WITH claimed AS (
               UPDATE notification_messages
               SET lease_id = $2,
                   available_at = now() + make_interval(secs => $3),
                   attempt_count = attempt_count + 1
               WHERE ctid = ANY (ARRAY(
                   SELECT ctid FROM notification_messages
                   WHERE event_id = $1 AND available_at <= now()
                   ORDER BY available_at
                   LIMIT $4
                   FOR UPDATE SKIP LOCKED))
               RETURNING installation_id, attempt_count)
           SELECT installation.id AS installation_id, installation.device_token,
                  installation.platform AS "platform: _", installation.language AS "language: _",
                  is_recipient(installation, event) AND claimed.attempt_count <= $5
                      AS "is_deliverable!"
           FROM claimed
           JOIN installations installation ON installation.id = claimed.installation_id
           JOIN notification_events event ON event.id = $1"#,
        event_id,
        lease.id,
        LEASE_DURATION.as_secs_f64(),
        BATCH_SIZE,
        MAX_ATTEMPT_COUNT,
    )
    .fetch_all(pool)
    .await?;
    Ok((lease, recipients))
}

/// Schedules another attempt for `retry_installation_ids` and deletes the lease's other messages.
/// Repeatable, and without effect on messages that another replica has claimed since.
pub async fn settle_lease(
    pool: &PgPool,
    lease: &Lease,
    retry_installation_ids: &[i64],
) -> sqlx::Result<()> {
    if !retry_installation_ids.is_empty() {
        sqlx::query!(
            "UPDATE notification_messages
             SET lease_id = NULL,
                 available_at = now() + make_interval(secs => least(2 ^ (attempt_count - 1), $4))
             WHERE event_id = $1 AND lease_id = $2 AND installation_id = ANY ($3)",
            lease.event_id,
            lease.id,
            retry_installation_ids,
            MAX_BACKOFF.as_secs_f64(),
        )
        .execute(pool)
        .await?;
    }
    sqlx::query!(
        "DELETE FROM notification_messages WHERE event_id = $1 AND lease_id = $2",
        lease.event_id,
        lease.id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Keeps an installation that has registered a new token since the claim.
pub async fn delete_dead_installation(pool: &PgPool, recipient: &Recipient) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM installations WHERE id = $1 AND device_token = $2",
        recipient.installation_id,
        recipient.device_token,
    )
    .execute(pool)
    .await?;
    Ok(())
}
