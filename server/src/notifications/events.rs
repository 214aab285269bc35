//! Inserts the rows of `notification_events`.

use chrono::Utc;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};

use super::changes::detect_events;
use super::content::{Content, Topic};
use crate::error::ApiResult;
use crate::matchdays::Matchday;

/// Runs in the transaction of every visible change of a matchday. It only inserts, one row an
/// event, so the write never waits for an installation or for an expansion in progress.
pub async fn record_events(
    connection: &mut PgConnection,
    before: Option<&Matchday>,
    after: &Matchday,
) -> ApiResult<()> {
    for event in detect_events(before, after, Utc::now()) {
        sqlx::query!(
            "INSERT INTO notification_events
                 (matchday_id, subject, revision, topics, content, expires_at)
             VALUES ($1, $2, $3, $4, $5, $6)",
            after.id,
            event.content.get_subject(),
            after.revision,
            event.topics as _,
            Json(&event.content) as _,
            event.expires_at,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Records a reminder for each matchday on sale that closes within the hour. The key is the
/// closing time, so every replica may run this, and a moved closing time gets a new reminder.
pub async fn record_closing_reminders(pool: &PgPool) -> sqlx::Result<()> {
    let matchdays = sqlx::query!(
        "SELECT id, closes_at FROM matchdays matchday
         WHERE closes_at > now() AND closes_at <= now() + interval '1 hour'
           AND (opens_at IS NULL OR opens_at <= now())
           AND NOT EXISTS (SELECT FROM notification_events
                           WHERE matchday_id = matchday.id AND closes_at = matchday.closes_at)"
    )
    .fetch_all(pool)
    .await?;
    for matchday in matchdays {
        let content = Content::ClosingReminder {
            closes_at: matchday.closes_at,
        };
        sqlx::query!(
            "INSERT INTO notification_events
                 (matchday_id, subject, closes_at, topics, content, expires_at)
             VALUES ($1, $2, $3, $4, $5, $3)
             ON CONFLICT DO NOTHING",
            matchday.id,
            content.get_subject(),
            matchday.closes_at,
            &[Topic::ClosingReminder] as &[Topic],
            Json(&content) as _,
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}
