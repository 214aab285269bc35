//! Reads the files and forecasts their matches with the server's own code.

use std::collections::HashMap;
use std::ops::RangeInclusive;
use std::path::PathBuf;

use anyhow::Context;
use chrono::{DateTime, NaiveDate};
use quince_server::imports::football_data::{parser, table};
use quince_server::insights::aliases::TeamAliases;
use quince_server::insights::elo::EloParameters;
use quince_server::insights::league::{League, StoredMatch};
use quince_server::insights::league_match::{LeagueMatch, Score, get_season_year};
use quince_server::insights::probabilities::{Odds, SignProbabilities};

/// The columns of Pinnacle's closing odds, the baseline.
const CLOSING_ODDS_PREFIX: &str = "PSC";

pub struct Sample {
    pub division: String,
    pub score: Score,
    pub ratings: [f64; 2],
    pub model: SignProbabilities,
    pub odds: Option<SignProbabilities>,
    pub closing_odds: Option<SignProbabilities>,
}

#[derive(Default, Clone)]
pub struct Dataset {
    matches: Vec<LeagueMatch>,
    /// Keyed by date and home team.
    closing_odds: HashMap<(NaiveDate, String), Odds>,
}

impl Dataset {
    pub fn read(paths: &[PathBuf]) -> anyhow::Result<Self> {
        let mut dataset = Self::default();
        for path in paths {
            dataset
                .append_file(path)
                .with_context(|| format!("cannot read {}", path.display()))?;
        }
        Ok(dataset)
    }

    fn append_file(&mut self, path: &PathBuf) -> anyhow::Result<()> {
        let bytes = std::fs::read(path)?;
        for (row, parsed) in table::read_rows(&bytes)?
            .iter()
            .zip(parser::parse_matches(&bytes, None)?)
        {
            if let Some(odds) = parser::parse_odds(row, CLOSING_ODDS_PREFIX)? {
                self.closing_odds
                    .insert((parsed.data.date, parsed.data.home_team.clone()), odds);
            }
            self.matches.push(parsed.data);
        }
        Ok(())
    }

    pub fn keep_until(&self, season_year: i32) -> Self {
        let mut dataset = self.clone();
        dataset
            .matches
            .retain(|data| get_season_year(data.date) <= season_year);
        dataset
    }

    pub fn forecast_seasons(
        &self,
        elo: EloParameters,
        season_years: RangeInclusive<i32>,
    ) -> Vec<Sample> {
        let stored_matches = (0..)
            .zip(&self.matches)
            .map(|(id, data)| StoredMatch {
                id,
                data: data.clone(),
                updated_at: DateTime::UNIX_EPOCH,
            })
            .collect();
        League::new(stored_matches, TeamAliases::new(&[]), elo)
            .list_matches()
            .iter()
            .filter(|listed| season_years.contains(&get_season_year(listed.data.date)))
            .filter_map(|listed| {
                let closing_odds = self
                    .closing_odds
                    .get(&(listed.data.date, listed.data.home_team.clone()));
                Some(Sample {
                    division: listed.data.division.clone(),
                    score: listed.data.score?,
                    ratings: listed.ratings,
                    model: elo.forecast_signs(listed.ratings),
                    odds: listed.data.odds.map(Odds::remove_margin),
                    closing_odds: closing_odds.map(|odds| odds.remove_margin()),
                })
            })
            .collect()
    }
}
