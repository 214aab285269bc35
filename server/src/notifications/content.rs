//! What an event says, independent of language. Stored as JSON in `notification_events`.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

use crate::matchdays::{Pleno, PrizeCategory, Sign};

/// A toggle that selects messages. "Only matches on my coupons" filters them instead.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Topic {
    Jackpot,
    Finals,
    Scrutiny,
    Prizes,
    ClosingReminder,
}

#[derive(Debug, PartialEq, Deserialize, Serialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Content {
    Jackpot {
        cents: i64,
        is_correction: bool,
    },
    ClosingReminder {
        closes_at: DateTime<Utc>,
    },
    Result {
        position: i16,
        home_team: String,
        away_team: String,
        /// `None` when a final result was withdrawn.
        outcome: Option<Outcome>,
        is_correction: bool,
    },
    Prizes {
        /// From the highest category to the lowest; empty when the scrutiny was withdrawn.
        lines: Vec<PrizeLine>,
        has_amounts: bool,
        is_correction: bool,
    },
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize)]
pub struct Outcome {
    /// Home and away goals; `None` when the match was decided without being finished.
    pub score: Option<(i16, i16)>,
    pub sign: Option<Sign>,
    pub pleno: Option<Pleno>,
}

#[derive(Debug, PartialEq, Deserialize, Serialize)]
pub struct PrizeLine {
    pub category: PrizeCategory,
    pub winner_count: i64,
    pub cents_per_winner: Option<i64>,
}

impl Content {
    /// An event can supersede only events of the same matchday and subject.
    pub fn get_subject(&self) -> String {
        match self {
            Self::Jackpot { .. } => "jackpot".to_owned(),
            Self::ClosingReminder { .. } => "closing".to_owned(),
            Self::Result { position, .. } => format!("match-{position}"),
            Self::Prizes { .. } => "prizes".to_owned(),
        }
    }
}
