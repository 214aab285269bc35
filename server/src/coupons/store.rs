//! bench/accounts/couponPut.sql repeats the statements of a PUT as its baseline.

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::content::CouponContent;
use super::types::MatchdayTerms;

/// Ids are unique per account.
#[derive(Clone, Copy)]
pub struct CouponKey {
    pub account_id: Uuid,
    pub id: Uuid,
}

pub enum StoredCoupon {
    Absent,
    Deleted,
    Present {
        revision: i64,
        content: CouponContent,
    },
}

pub struct AllocatedRevision {
    pub revision: i64,
    pub sync_epoch: Uuid,
}

/// The first statement of every write. Its row lock orders the account's writes, so revisions
/// commit in ascending order, and makes the account's deletion wait. `None` if it is deleted.
pub async fn allocate_revision(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<AllocatedRevision>> {
    sqlx::query_as!(
        AllocatedRevision,
        r#"UPDATE accounts SET coupon_revision = coupon_revision + 1 WHERE id = $1
           RETURNING coupon_revision AS revision,
               (SELECT epoch FROM sync_state) AS "sync_epoch!""#,
        account_id,
    )
    .fetch_optional(connection)
    .await
}

/// Also returns the terms of `matchday_id`, which defaults to the stored coupon's matchday.
pub async fn load_coupon(
    executor: impl PgExecutor<'_>,
    key: CouponKey,
    matchday_id: Option<&str>,
) -> sqlx::Result<(StoredCoupon, Option<MatchdayTerms>)> {
    let row = sqlx::query!(
        r#"SELECT revision AS "revision?", content AS "content?: Json<CouponContent>",
               closes_at AS "closes_at?", bet_price_cents AS "bet_price_cents?",
               has_prize_amounts AS "has_prize_amounts?"
           FROM (SELECT) AS one_row
           LEFT JOIN coupons ON account_id = $1 AND id = $2
           LEFT JOIN matchday_terms AS terms
               ON terms.matchday_id = coalesce($3, coupons.matchday_id)"#,
        key.account_id,
        key.id,
        matchday_id,
    )
    .fetch_one(executor)
    .await?;
    let stored = match (row.revision, row.content) {
        (None, _) => StoredCoupon::Absent,
        (Some(_), None) => StoredCoupon::Deleted,
        (Some(revision), Some(Json(content))) => StoredCoupon::Present { revision, content },
    };
    let terms =
        MatchdayTerms::from_columns(row.closes_at, row.bet_price_cents, row.has_prize_amounts);
    Ok((stored, terms))
}

pub async fn upsert_coupon(
    connection: &mut PgConnection,
    key: CouponKey,
    revision: i64,
    content: &CouponContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO coupons (account_id, id, revision, content) VALUES ($1, $2, $3, $4)
         ON CONFLICT (account_id, id) DO UPDATE
         SET revision = excluded.revision, content = excluded.content, received_at = now()",
        key.account_id,
        key.id,
        revision,
        Json(content) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn upsert_tombstone(
    connection: &mut PgConnection,
    key: CouponKey,
    revision: i64,
    deleted_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO coupons (account_id, id, revision, deleted_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (account_id, id) DO UPDATE
         SET revision = excluded.revision, content = NULL, deleted_at = excluded.deleted_at,
             received_at = now()",
        key.account_id,
        key.id,
        revision,
        deleted_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Call it in the transaction that changes the sync epoch.
pub async fn record_restored_revisions(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("UPDATE accounts SET restored_revision = coupon_revision")
        .execute(connection)
        .await?;
    Ok(())
}
