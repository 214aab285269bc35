//! Polls `SCORE_FEED_URL` while matches are in play, and applies its scores as an admin would.

mod client;

use std::time::Duration;

use anyhow::Context;
use sqlx::PgConnection;
use tokio_cron_scheduler::JobScheduler;

pub use self::client::FeedClient;
use self::client::FeedEntry;
use crate::jobs::schedule_job;
use crate::matchdays::{MatchdayId, ResultInput, ResultOrigin, apply_result};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// The key of the advisory lock that lets one replica poll at a time.
const POLL_LOCK_KEY: i64 = i64::from_be_bytes(*b"scorefed");

/// A match that the feed may update.
struct FeedTarget {
    season: String,
    number: i16,
    position: i16,
    external_event_id: String,
    is_in_play: bool,
}

pub async fn start_jobs(state: &AppState, scheduler: &JobScheduler) -> anyhow::Result<()> {
    let Some(url) = state.config.score_feed_url.clone() else {
        return Ok(());
    };
    let client = FeedClient::new(url, REQUEST_TIMEOUT)?;
    schedule_job(
        scheduler,
        state,
        "poll_score_feed",
        state.config.score_feed_interval,
        move |state| {
            let client = client.clone();
            async move {
                let outcome = poll_feed(&state, &client).await;
                metrics::gauge!("quince_score_feed_age_seconds").set(load_feed_age(&state).await?);
                outcome
            }
        },
    )
    .await
}

/// Applies all of the feed's scores or, on an error, none. Does nothing while another replica polls.
pub async fn poll_feed(state: &AppState, client: &FeedClient) -> anyhow::Result<()> {
    // The lock ends with the transaction, so it cannot leak through the pool.
    let mut transaction = state.pool.begin().await?;
    let has_lock = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock($1) AS "has_lock!""#,
        POLL_LOCK_KEY
    )
    .fetch_one(&mut *transaction)
    .await?;
    if !has_lock {
        return Ok(());
    }
    let outcome = apply_feed(&mut transaction, client).await;
    match outcome {
        Ok(()) => state.cache.commit_and_refresh(transaction).await?,
        // Dropping the transaction would release the lock only some time later.
        Err(_) => transaction.rollback().await?,
    }
    outcome
}

/// Returns the seconds since a poll on any replica succeeded or found no match in play.
pub async fn load_feed_age(state: &AppState) -> sqlx::Result<f64> {
    sqlx::query_scalar!(
        r#"SELECT extract(epoch FROM now() - checked_at)::float8 AS "age!" FROM score_feed_state"#
    )
    .fetch_one(&state.pool)
    .await
}

async fn apply_feed(connection: &mut PgConnection, client: &FeedClient) -> anyhow::Result<()> {
    let targets = load_targets(connection).await?;
    if targets.iter().any(|target| target.is_in_play) {
        let entries = client.fetch_entries().await?;
        for target in &targets {
            if let Some(entry) = entries.get(&target.external_event_id) {
                apply_entry(connection, target, entry)
                    .await
                    .with_context(|| {
                        format!(
                            "cannot apply the entry of event {:?}",
                            target.external_event_id
                        )
                    })?;
            }
        }
    }
    sqlx::query!("UPDATE score_feed_state SET checked_at = clock_timestamp()")
        .execute(connection)
        .await?;
    Ok(())
}

/// Lists the matches of closed matchdays without prizes, in the order in which to lock them.
/// A final score from the feed counts as in play for a while, so that its correction arrives.
async fn load_targets(connection: &mut PgConnection) -> sqlx::Result<Vec<FeedTarget>> {
    sqlx::query_as!(
        FeedTarget,
        r#"SELECT season, number, position, external_event_id AS "external_event_id!",
                  CASE
                      WHEN state IN ('live', 'halftime') THEN true
                      WHEN state = 'scheduled' THEN coalesce(kickoff, closes_at) <= now()
                      ELSE result_source IS NOT DISTINCT FROM 'feed'
                          AND coalesce(kickoff, closes_at) > now() - interval '6 hours'
                  END AS "is_in_play!"
           FROM matches JOIN matchdays ON matchdays.id = matchday_id
           WHERE external_event_id IS NOT NULL AND closes_at <= now()
               AND NOT EXISTS (SELECT FROM prizes WHERE prizes.matchday_id = matchdays.id)
           ORDER BY season, number, position"#
    )
    .fetch_all(connection)
    .await
}

async fn apply_entry(
    connection: &mut PgConnection,
    target: &FeedTarget,
    entry: &FeedEntry,
) -> anyhow::Result<()> {
    entry.validate()?;
    let id = MatchdayId::new(&target.season, target.number)?;
    let input = ResultInput {
        state: entry.state,
        home_goals: entry.home_goals,
        away_goals: entry.away_goals,
        ..ResultInput::default()
    };
    let origin = ResultOrigin::Feed {
        observed_at: entry.observed_at.0,
    };
    apply_result(connection, &id, target.position, &input, origin).await?;
    Ok(())
}
