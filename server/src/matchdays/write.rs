//! The one path by which a matchday changes, whether from an admin, an import or the feed.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection};

use super::{Matchday, MatchdayId, store};
use crate::error::{ApiError, ApiResult};
use crate::timestamp::get_current_time;
use crate::{notifications, sync_epoch};

/// The PostgreSQL channel on which replicas learn that their cache is stale.
pub const CHANGE_CHANNEL: &str = "matchdays_changed";

pub struct WriteOutcome {
    pub matchday: Matchday,
    /// Whether anything that clients see changed, and with it the revision.
    pub is_changed: bool,
}

/// Locks the matchday, passes its stored value (`None` if it is new) and the time to `edit`, and
/// saves the result. In a transaction it uses a savepoint, so an error leaves the transaction
/// usable. A caller that writes several matchdays must go in `MatchdayId` order, or it may deadlock.
pub async fn write_matchday(
    connection: &mut PgConnection,
    id: &MatchdayId,
    edit: impl FnOnce(Option<&Matchday>, DateTime<Utc>) -> ApiResult<Matchday>,
) -> ApiResult<WriteOutcome> {
    let mut transaction = connection.begin().await?;
    // The row lock comes first, so that the read below sees every earlier writer's commit.
    let revision = store::increment_revision(&mut transaction, id).await?;
    let before = match revision {
        1 => None,
        _ => store::load_matchday(&mut transaction, &id.to_string()).await?,
    };

    let now = get_current_time();
    let mut after = edit(before.as_ref(), now)?;
    validate_consistency(&after, now)?;
    after.revision = revision;
    after.status = after.derive_status(now);
    after.sync_epoch = match &before {
        Some(before) => before.sync_epoch,
        None => sync_epoch::load_epoch(&mut *transaction).await?,
    };

    let is_unchanged = before.as_ref() == Some(&after);
    let is_changed =
        !is_unchanged && serialize_public(before.as_ref())? != serialize_public(Some(&after))?;
    if !is_changed {
        after.revision -= 1;
    }
    if is_unchanged {
        transaction.rollback().await?;
    } else {
        // A private field alone, such as the feed's time, is saved under the old revision.
        store::save_matchday(&mut transaction, before.as_ref(), &after).await?;
        if is_changed {
            notifications::record_events(&mut transaction, before.as_ref(), &after).await?;
            notify_replicas(&mut transaction).await?;
        }
        transaction.commit().await?;
    }
    Ok(WriteOutcome {
        matchday: after,
        is_changed,
    })
}

/// PostgreSQL delivers the notification when the transaction commits.
pub async fn notify_replicas(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_notify($1, '')", CHANGE_CHANNEL)
        .execute(connection)
        .await?;
    Ok(())
}

pub(super) fn require_stored(stored: Option<&Matchday>, id: &MatchdayId) -> ApiResult<Matchday> {
    stored
        .cloned()
        .ok_or_else(|| ApiError::not_found(format!("matchday {id} does not exist")))
}

fn serialize_public(matchday: Option<&Matchday>) -> anyhow::Result<Vec<u8>> {
    serde_json::to_vec(&matchday).context("cannot serialise the matchday")
}

fn validate_consistency(matchday: &Matchday, now: DateTime<Utc>) -> ApiResult<()> {
    if matchday.has_begun() && now < matchday.closes_at {
        let detail = format!(
            "a matchday cannot have a score or a result before closesAt ({})",
            matchday.closes_at.to_rfc3339()
        );
        return Err(ApiError::conflict("matchday_open", detail).with_field("closesAt"));
    }
    if !matchday.prizes.is_empty()
        && let Some(game) = matchday.matches.iter().find(|game| !game.is_decided())
    {
        let detail = format!(
            "a matchday cannot have prizes while match {} is undecided",
            game.position
        );
        return Err(ApiError::conflict("results_incomplete", detail).with_field("prizes"));
    }
    Ok(())
}
