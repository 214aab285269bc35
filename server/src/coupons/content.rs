//! What a coupon holds, and the rules that need no stored data.

use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::types::CouponWrite;
use crate::error::{ApiError, ApiResult};
use crate::matchdays::Pleno;
use crate::text::{validate_line, validate_text};
use crate::timestamp::Timestamp;

const ROW_COUNT: usize = 14;
const MAX_BET_COUNT: i64 = 5000;
const MAX_NAME_LENGTH: usize = 60;
const MAX_MATCHDAY_ID_LENGTH: usize = 32;
const VALID_PICKS: [&str; 7] = ["1", "X", "2", "1X", "12", "X2", "1X2"];

// Also the format of `coupons.content` in the database: a new field needs a default.
#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CouponContent {
    pub matchday_id: String,
    #[schema(required)]
    pub name: Option<String>,
    pub mode: CouponMode,
    /// One entry for each of the 14 rows, with its signs in the order 1, X, 2.
    pub picks: Vec<String>,
    pub pleno: Pleno,
    /// The 14-sign columns of a reduced or imported coupon, which may repeat. Null plays every
    /// combination of `picks`.
    #[schema(required)]
    pub columns: Option<Vec<String>>,
    #[schema(required)]
    pub bought_at: Option<Timestamp>,
    pub created_at: Timestamp,
    /// The time of the last edit. A bought mark keeps it.
    pub updated_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CouponMode {
    Single,
    Multiple,
}

impl TryFrom<CouponWrite> for CouponContent {
    type Error = ApiError;

    fn try_from(write: CouponWrite) -> ApiResult<Self> {
        validate_line("matchdayId", &write.matchday_id, MAX_MATCHDAY_ID_LENGTH)?;
        if let Some(name) = &write.name {
            validate_text("name", name, MAX_NAME_LENGTH)?;
        }
        validate_picks(&write.picks)?;
        if let Some(columns) = &write.columns {
            validate_columns(columns, &write.picks)?;
        }
        let content = Self {
            mode: resolve_mode(&write)?,
            matchday_id: write.matchday_id,
            name: write.name,
            picks: write.picks,
            pleno: write.pleno,
            columns: write.columns,
            bought_at: write.bought_at,
            created_at: write.created_at,
            updated_at: write.updated_at,
        };
        content.validate_bet_count()?;
        Ok(content)
    }
}

impl CouponContent {
    /// The bets paid for. With `columns`, the picks may have more combinations.
    pub fn count_bets(&self) -> i64 {
        match &self.columns {
            Some(columns) => columns.len() as i64,
            None => self.picks.iter().map(|pick| pick.len() as i64).product(),
        }
    }

    pub fn equals_ignoring_bought_mark(&self, other: &Self) -> bool {
        let with_same_mark = Self {
            bought_at: self.bought_at,
            ..other.clone()
        };
        *self == with_same_mark
    }

    fn validate_bet_count(&self) -> ApiResult<()> {
        let bet_count = self.count_bets();
        if bet_count <= MAX_BET_COUNT {
            return Ok(());
        }
        let field = if self.columns.is_some() {
            "columns"
        } else {
            "picks"
        };
        let detail = format!("{field} make {bet_count} bets; the limit is {MAX_BET_COUNT}");
        Err(ApiError::new(StatusCode::BAD_REQUEST, "bet_limit_exceeded", detail).with_field(field))
    }
}

fn validate_picks(picks: &[String]) -> ApiResult<()> {
    if picks.len() != ROW_COUNT {
        return Err(ApiError::invalid(
            "picks",
            format!("must have {ROW_COUNT} entries"),
        ));
    }
    match picks
        .iter()
        .position(|pick| !VALID_PICKS.contains(&pick.as_str()))
    {
        Some(index) => Err(ApiError::invalid(
            format!("picks[{index}]"),
            format!("must be one of {}", VALID_PICKS.join(", ")),
        )),
        None => Ok(()),
    }
}

fn validate_columns(columns: &[String], picks: &[String]) -> ApiResult<()> {
    if columns.is_empty() {
        return Err(ApiError::invalid(
            "columns",
            "must be null or have an entry",
        ));
    }
    let is_covered = |column: &str| {
        column.len() == ROW_COUNT
            && column
                .chars()
                .zip(picks)
                .all(|(sign, pick)| pick.contains(sign))
    };
    match columns.iter().position(|column| !is_covered(column)) {
        Some(index) => Err(ApiError::invalid(
            format!("columns[{index}]"),
            format!("must be {ROW_COUNT} signs, each among the picks of its row"),
        )),
        None => Ok(()),
    }
}

/// A multiple with no double, triple or second column is saved as a single.
fn resolve_mode(write: &CouponWrite) -> ApiResult<CouponMode> {
    let is_multiple = write.picks.iter().any(|pick| pick.len() > 1)
        || write
            .columns
            .as_ref()
            .is_some_and(|columns| columns.len() > 1);
    match (is_multiple, write.mode) {
        (false, _) => Ok(CouponMode::Single),
        (true, CouponMode::Multiple) => Ok(CouponMode::Multiple),
        (true, CouponMode::Single) => Err(ApiError::invalid(
            "mode",
            "must be multiple when a row has several signs or there are several columns",
        )),
    }
}
