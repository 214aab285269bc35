//! PUT and DELETE. A write that is refused or changes nothing rolls back, and uses no revision.

use axum::http::StatusCode;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::content::CouponContent;
use super::store::{self, CouponKey, StoredCoupon};
use super::types::{Coupon, CouponDeletion, CouponWrite, MatchdayTerms};
use crate::error::{ApiError, ApiResult};
use crate::timestamp::Timestamp;

pub async fn save_coupon(
    pool: &PgPool,
    key: CouponKey,
    mut write: CouponWrite,
) -> ApiResult<Coupon> {
    let (base_revision, sync_epoch) = (write.base_revision, write.sync_epoch.take());
    let content = CouponContent::try_from(write)?;

    let mut transaction = pool.begin().await?;
    let new_revision = begin_write(&mut transaction, key.account_id, sync_epoch).await?;
    let (stored, terms) =
        store::load_coupon(&mut *transaction, key, Some(&content.matchday_id)).await?;
    let terms = terms.ok_or_else(|| {
        let detail = format!("matchday {} does not exist", content.matchday_id);
        ApiError::new(StatusCode::NOT_FOUND, "matchday_not_found", detail).with_field("matchdayId")
    })?;
    match stored {
        StoredCoupon::Deleted => {
            return Err(ApiError::conflict(
                "coupon_deleted",
                "the coupon was deleted",
            ));
        }
        // Whatever `base_revision`: a phone sends again a coupon that a restore lost.
        StoredCoupon::Absent => require_before_closing("updatedAt", content.updated_at, &terms)?,
        StoredCoupon::Present {
            revision,
            content: stored_content,
        } => {
            if stored_content == content {
                return Ok(Coupon::new(key.id, revision, content, &terms));
            }
            require_current_revision(base_revision, revision)?;
            validate_change(&stored_content, &content, &terms)?;
        }
    }
    store::upsert_coupon(&mut transaction, key, new_revision, &content).await?;
    transaction.commit().await?;
    Ok(Coupon::new(key.id, new_revision, content, &terms))
}

pub async fn remove_coupon(
    pool: &PgPool,
    key: CouponKey,
    deletion: CouponDeletion,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let new_revision = begin_write(&mut transaction, key.account_id, deletion.sync_epoch).await?;
    match store::load_coupon(&mut *transaction, key, None).await? {
        (StoredCoupon::Deleted, _) => return Ok(()),
        (StoredCoupon::Present { revision, .. }, Some(terms)) => {
            require_current_revision(deletion.base_revision, revision)?;
            require_before_closing("deletedAt", deletion.deleted_at, &terms)?;
        }
        // An unknown id gets a tombstone too, because its create may still be on the way.
        _ => {}
    }
    store::upsert_tombstone(&mut transaction, key, new_revision, deletion.deleted_at.0).await?;
    Ok(transaction.commit().await?)
}

/// Locks the account, and returns the revision of the write.
async fn begin_write(
    connection: &mut PgConnection,
    account_id: Uuid,
    sync_epoch: Option<String>,
) -> ApiResult<i64> {
    let allocated = store::allocate_revision(connection, account_id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    if sync_epoch.is_some_and(|epoch| epoch != allocated.sync_epoch.to_string()) {
        let detail = "syncEpoch precedes a database restore; download the coupons again";
        return Err(ApiError::conflict("sync_epoch_changed", detail));
    }
    Ok(allocated.revision)
}

fn validate_change(
    stored: &CouponContent,
    changed: &CouponContent,
    terms: &MatchdayTerms,
) -> ApiResult<()> {
    if stored.equals_ignoring_bought_mark(changed) {
        return Ok(());
    }
    if stored.matchday_id != changed.matchday_id {
        return Err(ApiError::invalid("matchdayId", "must not change"));
    }
    // Another `bought_at` means that the user removed the mark before editing.
    if stored.bought_at.is_some() && stored.bought_at == changed.bought_at {
        return Err(ApiError::conflict(
            "coupon_bought",
            "a bought coupon cannot be edited",
        ));
    }
    require_before_closing("updatedAt", changed.updated_at, terms)
}

fn require_current_revision(base_revision: u64, revision: i64) -> ApiResult<()> {
    if i64::try_from(base_revision) == Ok(revision) {
        return Ok(());
    }
    let detail = format!("baseRevision is {base_revision}, but the coupon is at {revision}");
    Err(ApiError::conflict("revision_conflict", detail))
}

/// The user's time counts, not the arrival: a phone may be offline at closing.
fn require_before_closing(field: &str, time: Timestamp, terms: &MatchdayTerms) -> ApiResult<()> {
    if time.0 < terms.closes_at {
        return Ok(());
    }
    let detail = format!(
        "{field} must be before closesAt, {}",
        terms.closes_at.to_rfc3339()
    );
    Err(ApiError::conflict("matchday_closed", detail).with_field(field))
}
