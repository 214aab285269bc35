use std::cmp::Ordering;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const MATCH_COUNT: usize = 15;
pub const PLENO_POSITION: i16 = 15;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Matchday {
    #[schema(example = "2026-27-23")]
    pub id: String,
    #[schema(example = "2026-27")]
    pub season: String,
    pub number: i16,
    pub status: MatchdayStatus,
    /// Grows with each change. `status` also changes with time alone.
    pub revision: i64,
    /// Changes only after a database restore; revisions of different epochs do not compare.
    pub sync_epoch: Uuid,
    #[schema(required)]
    pub opens_at: Option<DateTime<Utc>>,
    pub closes_at: DateTime<Utc>,
    pub published_at: DateTime<Utc>,
    pub jackpot_cents: i64,
    pub bet_price_cents: i64,
    /// The 15 matches, by position.
    pub matches: Vec<Match>,
    /// From `special` to `c10`; empty until the scrutiny.
    pub prizes: Vec<Prize>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum MatchdayStatus {
    Upcoming,
    Open,
    Closed,
    Live,
    Finished,
    Scrutinised,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Match {
    pub id: String,
    pub position: i16,
    pub home_team: String,
    pub away_team: String,
    #[schema(required)]
    pub kickoff: Option<DateTime<Utc>>,
    /// When the teams were replaced after publication.
    #[schema(required)]
    pub replaced_at: Option<DateTime<Utc>>,
    pub state: MatchState,
    #[schema(required)]
    pub home_goals: Option<i16>,
    #[schema(required)]
    pub away_goals: Option<i16>,
    /// Set once the row is decided.
    #[schema(required)]
    pub result_sign: Option<Sign>,
    /// Set at position 15 only, once it is decided.
    #[schema(required)]
    pub result_pleno: Option<Pleno>,
    #[serde(skip)]
    pub external_event_id: Option<String>,
    #[serde(skip)]
    pub result_source: Option<ResultSource>,
    /// The `observedAt` of the last feed entry that was applied.
    #[serde(skip)]
    pub feed_observed_at: Option<DateTime<Utc>>,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum MatchState {
    #[default]
    Scheduled,
    Live,
    Halftime,
    Finished,
    Postponed,
    Void,
}

impl MatchState {
    pub fn is_final(self) -> bool {
        matches!(self, Self::Finished | Self::Postponed | Self::Void)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum ResultSource {
    Admin,
    Import,
    Feed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "text")]
pub enum Sign {
    #[serde(rename = "1")]
    #[sqlx(rename = "1")]
    Home,
    #[serde(rename = "X")]
    #[sqlx(rename = "X")]
    Draw,
    #[serde(rename = "2")]
    #[sqlx(rename = "2")]
    Away,
}

impl Sign {
    pub fn from_goals(home_goals: i16, away_goals: i16) -> Self {
        match home_goals.cmp(&away_goals) {
            Ordering::Greater => Self::Home,
            Ordering::Equal => Self::Draw,
            Ordering::Less => Self::Away,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
pub struct Pleno {
    pub home: PlenoGoals,
    pub away: PlenoGoals,
}

/// `M` stands for three goals or more.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "text")]
pub enum PlenoGoals {
    #[serde(rename = "0")]
    #[sqlx(rename = "0")]
    Zero,
    #[serde(rename = "1")]
    #[sqlx(rename = "1")]
    One,
    #[serde(rename = "2")]
    #[sqlx(rename = "2")]
    Two,
    #[serde(rename = "M")]
    #[sqlx(rename = "M")]
    More,
}

impl PlenoGoals {
    pub fn from_goals(goals: i16) -> Self {
        match goals {
            0 => Self::Zero,
            1 => Self::One,
            2 => Self::Two,
            _ => Self::More,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prize {
    pub category: PrizeCategory,
    pub winners: i64,
    /// Null until the amount is published. Before tax.
    #[schema(required)]
    pub prize_per_winner_cents: Option<i64>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum PrizeCategory {
    Special,
    C14,
    C13,
    C12,
    C11,
    C10,
}

impl PrizeCategory {
    pub const ALL: [Self; 6] = [
        Self::Special,
        Self::C14,
        Self::C13,
        Self::C12,
        Self::C11,
        Self::C10,
    ];
}
