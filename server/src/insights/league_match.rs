//! One row of league data: a fixture or a result, with its pre-match odds.

use chrono::{Datelike, NaiveDate};

use super::probabilities::Odds;

/// Two listings of one pair of teams at most this many days apart are the same match.
pub const MAX_DATE_OFFSET_DAYS: i64 = 4;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Score {
    pub home: i16,
    pub away: i16,
}

#[derive(Debug, Clone, PartialEq)]
pub struct LeagueMatch {
    /// football-data's code: a country prefix and a tier, such as `SP1`.
    pub division: String,
    pub date: NaiveDate,
    /// Spelled as in the imported file, so that an alias added later needs no new import.
    pub home_team: String,
    pub away_team: String,
    pub score: Option<Score>,
    pub odds: Option<Odds>,
}

impl LeagueMatch {
    pub fn get_country(&self) -> &str {
        // England's fifth tier, `EC`, is the only code that does not end in a digit.
        match self.division.as_str() {
            "EC" => "E",
            division => division.trim_end_matches(|character: char| character.is_ascii_digit()),
        }
    }

    pub fn is_spanish(&self) -> bool {
        self.get_country() == "SP"
    }

    pub fn is_top_division(&self) -> bool {
        let top_tier = if matches!(self.get_country(), "E" | "SC") {
            "0"
        } else {
            "1"
        };
        self.division.strip_prefix(self.get_country()) == Some(top_tier)
    }

    pub fn count_days_from(&self, date: NaiveDate) -> i64 {
        (self.date - date).num_days().abs()
    }
}

/// Returns the year in which the season of `date` starts.
pub fn get_season_year(date: NaiveDate) -> i32 {
    // The pandemic extended 2019-20 until 7 August 2020.
    let season_start = if date.year() == 2020 { (8, 15) } else { (7, 1) };
    date.year() - i32::from((date.month(), date.day()) < season_start)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn season_starts_in_july() {
        assert_eq!(get_season_year("2025-06-30".parse().unwrap()), 2024);
        assert_eq!(get_season_year("2025-07-01".parse().unwrap()), 2025);
    }

    #[test]
    fn season_2019_extends_into_august_2020() {
        assert_eq!(get_season_year("2020-08-07".parse().unwrap()), 2019);
        assert_eq!(get_season_year("2020-09-12".parse().unwrap()), 2020);
    }
}
