use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// PostgreSQL keeps microseconds; finer input would never compare equal to the stored value.
const SUBSECOND_DIGITS: u16 = 6;
pub const VALID_YEARS: RangeInclusive<i32> = 1900..=2999;

/// An RFC 3339 time with an offset.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = DateTime, example = "2026-11-21T14:00:00+01:00")]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let time = DateTime::parse_from_rfc3339(&text)
            .map_err(
                |_| "expected an RFC 3339 time with an offset, such as 2026-11-21T14:00:00+01:00",
            )?
            .to_utc();
        if !VALID_YEARS.contains(&time.year()) {
            return Err("expected a year from 1900 to 2999");
        }
        Ok(Self(time.trunc_subsecs(SUBSECOND_DIGITS)))
    }
}

/// The current time, at the precision that PostgreSQL stores.
pub fn get_current_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(SUBSECOND_DIGITS)
}
