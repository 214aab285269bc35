use chrono::{DateTime, Utc};

use super::{Match, MatchState, Matchday, MatchdayStatus, PLENO_POSITION};

impl Match {
    pub fn is_decided(&self) -> bool {
        if self.position == PLENO_POSITION {
            self.result_pleno.is_some()
        } else {
            self.result_sign.is_some()
        }
    }

    /// True once anything is known of the outcome. A postponement alone reveals nothing.
    pub fn has_begun(&self) -> bool {
        matches!(self.state, MatchState::Live | MatchState::Halftime)
            || self.home_goals.is_some()
            || self.result_sign.is_some()
            || self.result_pleno.is_some()
    }
}

impl Matchday {
    pub fn derive_status(&self, now: DateTime<Utc>) -> MatchdayStatus {
        if !self.prizes.is_empty() {
            MatchdayStatus::Scrutinised
        } else if self.matches.iter().all(Match::is_decided) {
            MatchdayStatus::Finished
        } else if self.has_begun() {
            MatchdayStatus::Live
        } else if now >= self.closes_at {
            MatchdayStatus::Closed
        } else if self.opens_at.is_some_and(|opens_at| now < opens_at) {
            MatchdayStatus::Upcoming
        } else {
            MatchdayStatus::Open
        }
    }

    pub fn has_begun(&self) -> bool {
        self.matches.iter().any(Match::has_begun)
    }

    /// The time at which `status` changes without a write.
    pub fn get_status_expiry(&self) -> Option<DateTime<Utc>> {
        match self.status {
            MatchdayStatus::Upcoming => self.opens_at,
            MatchdayStatus::Open => Some(self.closes_at),
            _ => None,
        }
    }
}
