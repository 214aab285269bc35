//! Scores the forecasts walk-forward: each match is forecast from earlier days only, with Elo
//! parameters chosen on the seasons before its own.
//!
//! Usage: `cargo run --example evaluate_forecasts -- DIRECTORY/SP*.csv`

mod fitting;
mod metrics;
mod sample;

use std::ops::RangeInclusive;
use std::path::PathBuf;

use anyhow::ensure;
use clap::Parser;
use quince_server::insights::elo::EloParameters;
use quince_server::insights::pleno::forecast_goals;
use quince_server::insights::probabilities::SignProbabilities;

use self::fitting::{choose_parameters, score_candidates};
use self::metrics::{Forecast, compute_ranked_probability_score, print_calibration};
use self::sample::{Dataset, Sample};

/// Seasons are named by the year in which they start.
const SCORED_SEASONS: RangeInclusive<i32> = 2019..=2024;
const DIVISIONS: [&str; 2] = ["SP1", "SP2"];

type Forecaster = fn(&Sample) -> Option<SignProbabilities>;

/// Each forecaster's name, and the most by which its score may exceed that of the closing odds.
const FORECASTERS: [(&str, Forecaster, f64); 2] = [
    (
        "Pre-match odds",
        |sample| Some(sample.odds.unwrap_or(sample.model)),
        0.002,
    ),
    ("Elo", |sample| Some(sample.model), 0.006),
];

#[derive(Parser)]
struct Arguments {
    /// football-data.co.uk files of both Spanish divisions, from 2017-18 to 2024-25.
    #[arg(required = true)]
    files: Vec<PathBuf>,
}

fn main() -> anyhow::Result<()> {
    let dataset = Dataset::read(&Arguments::parse().files)?;
    let candidates = score_candidates(&dataset);

    let mut samples = Vec::new();
    for season_year in SCORED_SEASONS {
        let parameters = choose_parameters(&candidates, season_year);
        println!("{season_year}: {parameters:?}");
        let season = dataset.forecast_matches(parameters).into_iter();
        samples.extend(
            season.filter(|sample| {
                sample.season_year == season_year && sample.closing_odds.is_some()
            }),
        );
    }
    ensure!(
        !samples.is_empty(),
        "the files hold no match of {SCORED_SEASONS:?} with closing odds"
    );
    let latest_parameters = choose_parameters(&candidates, SCORED_SEASONS.end() + 1);
    println!("Later seasons: {latest_parameters:?}\n");

    let meets_targets = print_scores(&samples);
    for (name, forecaster, _) in FORECASTERS {
        print_calibration(name, &list_sign_forecasts(samples.iter(), forecaster));
    }
    print_calibration("Pleno goals", &list_goal_forecasts(&samples));

    ensure!(
        latest_parameters == EloParameters::FITTED,
        "EloParameters::FITTED differs from {latest_parameters:?}"
    );
    ensure!(meets_targets, "a forecaster missed its target");
    Ok(())
}

/// Returns whether every forecaster meets its target.
fn print_scores(samples: &[Sample]) -> bool {
    println!("| Division | Matches | Forecast | Score | Closing odds | Difference | Target |");
    println!("|---|---|---|---|---|---|---|");
    let mut meets_targets = true;
    for division in DIVISIONS {
        let division_samples = samples.iter().filter(|sample| sample.division == division);
        let closing = list_sign_forecasts(division_samples.clone(), |sample| sample.closing_odds);
        let (match_count, baseline) = (closing.len(), compute_ranked_probability_score(&closing));
        for (name, forecaster, target) in FORECASTERS {
            let score = compute_ranked_probability_score(&list_sign_forecasts(
                division_samples.clone(),
                forecaster,
            ));
            let difference = score - baseline;
            println!(
                "| {division} | {match_count} | {name} | {score:.4} | {baseline:.4} | {difference:+.4} | {target} |"
            );
            meets_targets &= difference <= target;
        }
    }
    meets_targets
}

fn list_sign_forecasts<'a>(
    samples: impl Iterator<Item = &'a Sample>,
    forecaster: Forecaster,
) -> Vec<Forecast<3>> {
    samples
        .filter_map(|sample| Some(sample.build_forecast(forecaster(sample)?)))
        .collect()
}

fn list_goal_forecasts(samples: &[Sample]) -> Vec<Forecast<4>> {
    samples
        .iter()
        .flat_map(|sample| {
            let goals = [sample.score.home, sample.score.away];
            forecast_goals(sample.odds.unwrap_or(sample.model))
                .into_iter()
                .zip(goals)
        })
        .map(|(probabilities, goals)| Forecast {
            probabilities,
            outcome_index: goals.min(3) as usize,
        })
        .collect()
}
