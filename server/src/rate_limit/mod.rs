//! Fixed-window counters in PostgreSQL, shared by all replicas.

mod client_address;

use std::time::Duration;

use sqlx::PgConnection;
use tokio_cron_scheduler::JobScheduler;

pub use client_address::ClientAddress;

use crate::error::{ApiError, ApiResult};
use crate::jobs::schedule_job;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(600);

/// At most `max_count` events for one subject in a `window` that starts at the first event.
#[derive(Clone, Copy)]
pub struct RateLimit {
    /// Identifies the counter, and names the limit in the error.
    pub name: &'static str,
    pub max_count: u32,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one event, or fails with 429. In a transaction, the counter stays locked until the
    /// end, and a rollback uncounts the event.
    pub async fn consume(&self, connection: &mut PgConnection, subject: &str) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limits AS counter (name, subject, event_count, expires_at)
               VALUES ($1, $2, 1, now() + make_interval(secs => $3))
               ON CONFLICT (name, subject) DO UPDATE SET
                   event_count = CASE WHEN counter.expires_at > now()
                                      THEN counter.event_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN counter.expires_at > now() AND counter.event_count > 0
                                     THEN counter.expires_at ELSE excluded.expires_at END
               RETURNING event_count,
                   ceil(extract(epoch FROM expires_at - clock_timestamp()))::bigint
                       AS "remaining_seconds!""#,
            self.name,
            subject,
            self.window.as_secs_f64(),
        )
        .fetch_one(connection)
        .await?;
        if counter.event_count <= self.max_count.into() {
            return Ok(());
        }
        Err(ApiError::RateLimited {
            detail: format!(
                "the limit on {} is {} in {} s",
                self.name,
                self.max_count,
                self.window.as_secs()
            ),
            retry_after_seconds: counter.remaining_seconds.max(1).unsigned_abs(),
        })
    }

    /// Uncounts an event that `consume` counted.
    pub async fn refund(&self, connection: &mut PgConnection, subject: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET event_count = event_count - 1
             WHERE name = $1 AND subject = $2 AND event_count > 0",
            self.name,
            subject,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn start_jobs(state: &AppState, scheduler: &JobScheduler) -> anyhow::Result<()> {
    let name = "rate limit cleanup";
    schedule_job(
        scheduler,
        state,
        name,
        CLEANUP_INTERVAL,
        delete_expired_counters,
    )
    .await
}

pub async fn delete_expired_counters(state: AppState) -> anyhow::Result<()> {
    // SKIP LOCKED prevents a deadlock with a request that consumes several limits.
    sqlx::query!(
        "DELETE FROM rate_limits WHERE (name, subject) IN (
             SELECT name, subject FROM rate_limits WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
         )"
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
