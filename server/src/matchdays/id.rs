use std::fmt;

use serde::de::{self, Deserialize, Deserializer, Visitor};

use crate::error::{ApiError, ApiResult};

const MAX_NUMBER: i16 = 99;

/// A season and a number, written `2026-27-23`.
#[derive(Clone, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct MatchdayId {
    pub season: String,
    pub number: i16,
}

impl MatchdayId {
    pub fn new(season: &str, number: i16) -> ApiResult<Self> {
        validate_season(season)?;
        if !(1..=MAX_NUMBER).contains(&number) {
            return Err(ApiError::invalid(
                "number",
                format!("must be from 1 to {MAX_NUMBER}"),
            ));
        }
        Ok(Self {
            season: season.to_owned(),
            number,
        })
    }

    /// Accepts only the canonical form, so that one matchday has one id.
    pub fn parse(text: &str) -> ApiResult<Self> {
        text.rsplit_once('-')
            .and_then(|(season, number)| Self::new(season, number.parse().ok()?).ok())
            .filter(|id| id.to_string() == text)
            .ok_or_else(|| {
                ApiError::invalid(
                    "id",
                    "must be the season and the number, such as 2026-27-23",
                )
            })
    }
}

/// Fails inside the visitor, where axum attaches the path parameter's name to the error.
impl<'de> Deserialize<'de> for MatchdayId {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        struct IdVisitor;

        impl Visitor<'_> for IdVisitor {
            type Value = MatchdayId;

            fn expecting(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
                formatter.write_str("a matchday id")
            }

            fn visit_str<E: de::Error>(self, text: &str) -> Result<MatchdayId, E> {
                MatchdayId::parse(text).map_err(E::custom)
            }
        }

        deserializer.deserialize_str(IdVisitor)
    }
}

impl fmt::Display for MatchdayId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}-{}", self.season, self.number)
    }
}

pub fn validate_season(season: &str) -> ApiResult<()> {
    let first_year = season.get(..4).and_then(|year| year.parse::<u16>().ok());
    match first_year {
        Some(year @ 1900..) if season == format!("{year}-{:02}", (year + 1) % 100) => Ok(()),
        _ => Err(ApiError::invalid(
            "season",
            "must be two consecutive years, such as 2026-27",
        )),
    }
}
