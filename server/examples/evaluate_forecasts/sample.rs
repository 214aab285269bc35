//! Reads the files and forecasts their matches with the server's own code.

use std::collections::HashMap;
use std::path::{Path, PathBuf};

use anyhow::Context;
use chrono::{DateTime, NaiveDate};
use quince_server::imports::football_data::{parser, table};
use quince_server::insights::aliases::TeamAliases;
use quince_server::insights::elo::EloParameters;
use quince_server::insights::league::{League, StoredMatch};
use quince_server::insights::league_match::{LeagueMatch, Score, get_season_year};
use quince_server::insights::probabilities::{Odds, SignProbabilities};

use crate::metrics::Forecast;

/// The columns of Pinnacle's closing odds, the baseline.
const CLOSING_ODDS_PREFIX: &str = "PSC";

pub struct Sample {
    pub division: String,
    pub season_year: i32,
    pub score: Score,
    pub ratings: [f64; 2],
    pub model: SignProbabilities,
    pub odds: Option<SignProbabilities>,
    pub closing_odds: Option<SignProbabilities>,
}

impl Sample {
    /// Pairs `probabilities` with the sign that came out.
    pub fn build_forecast(&self, probabilities: SignProbabilities) -> Forecast<3> {
        let outcome_index = (1 + (self.score.away - self.score.home).signum()) as usize;
        Forecast {
            probabilities,
            outcome_index,
        }
    }
}

#[derive(Default)]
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

    fn append_file(&mut self, path: &Path) -> anyhow::Result<()> {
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

    /// Forecasts each played match from the results of earlier days.
    pub fn forecast_matches(&self, elo: EloParameters) -> Vec<Sample> {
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
            .filter_map(|listed| {
                let closing_odds = self
                    .closing_odds
                    .get(&(listed.data.date, listed.data.home_team.clone()));
                Some(Sample {
                    division: listed.data.division.clone(),
                    season_year: get_season_year(listed.data.date),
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
