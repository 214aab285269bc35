use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::content::{CouponContent, CouponMode};
use crate::matchdays::Pleno;
use crate::timestamp::Timestamp;

// The fields of `CouponContent` are repeated: with `flatten`, an error could not name its field.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CouponWrite {
    #[schema(example = "2026-27-23")]
    pub matchday_id: String,
    #[schema(max_length = 60)]
    pub name: Option<String>,
    pub mode: CouponMode,
    pub picks: Vec<String>,
    pub pleno: Pleno,
    pub columns: Option<Vec<String>>,
    pub bought_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    /// The revision that this write replaces; 0 creates.
    pub base_revision: u64,
    /// The epoch of `baseRevision`. Another epoch than the server's gets 409 `sync_epoch_changed`.
    pub sync_epoch: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CouponDeletion {
    /// The revision that is deleted.
    pub base_revision: u64,
    /// When the user deleted the coupon.
    #[param(value_type = String, format = DateTime)]
    pub deleted_at: Timestamp,
    /// The epoch of `baseRevision`. Another epoch than the server's gets 409 `sync_epoch_changed`.
    pub sync_epoch: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Coupon {
    id: Uuid,
    #[serde(flatten)]
    content: CouponContent,
    bet_count: i64,
    /// At the matchday's current bet price.
    cost_cents: i64,
    status: CouponStatus,
    /// Grows with each write to any coupon of the account.
    revision: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum CouponStatus {
    Saved,
    Bought,
    Settled,
}

/// What a coupon's closing time, cost and status depend on.
pub struct MatchdayTerms {
    pub closes_at: DateTime<Utc>,
    pub bet_price_cents: i64,
    pub has_prize_amounts: bool,
}

impl MatchdayTerms {
    /// The columns of an outer join with `matchday_terms`.
    pub fn from_columns(
        closes_at: Option<DateTime<Utc>>,
        bet_price_cents: Option<i64>,
        has_prize_amounts: Option<bool>,
    ) -> Option<Self> {
        Some(Self {
            closes_at: closes_at?,
            bet_price_cents: bet_price_cents?,
            has_prize_amounts: has_prize_amounts?,
        })
    }
}

impl Coupon {
    pub fn new(id: Uuid, revision: i64, content: CouponContent, terms: &MatchdayTerms) -> Self {
        let bet_count = content.count_bets();
        let status = match content.bought_at {
            _ if terms.has_prize_amounts => CouponStatus::Settled,
            Some(_) => CouponStatus::Bought,
            None => CouponStatus::Saved,
        };
        Self {
            id,
            content,
            bet_count,
            cost_cents: bet_count * terms.bet_price_cents,
            status,
            revision,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CouponPage {
    /// By ascending revision.
    pub coupons: Vec<Coupon>,
    pub deleted_ids: Vec<Uuid>,
    /// Where the next download starts, also after the last page.
    pub next_cursor: String,
    pub has_more: bool,
    /// Changes only after a database restore.
    pub sync_epoch: Uuid,
    /// The account's revision when the epoch last changed, or 0. The restore lost any later
    /// revision of the previous epoch.
    pub restored_revision: i64,
}
