//! Scores the forecasts walk-forward: each match is forecast from earlier days only, with Elo
//! parameters chosen on the seasons before the scored ones.
//!
//! Usage: `cargo run --example evaluate_forecasts -- DIRECTORY/SP*.csv`

mod metrics;
mod sample;

use std::ops::RangeInclusive;
use std::path::PathBuf;

use anyhow::ensure;
use clap::Parser;
use quince_server::insights::elo::EloParameters;
use quince_server::insights::pleno::forecast_goals;
use quince_server::insights::probabilities::SignProbabilities;

use self::metrics::{Forecast, compute_ranked_probability_score, print_calibration};
use self::sample::{Dataset, Sample};

/// Seasons are named by the year in which they start. 2017-18 only initializes the ratings.
const FITTING_SEASONS: RangeInclusive<i32> = 2018..=2018;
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
    let fitted = fit_parameters(&dataset.keep_until(*FITTING_SEASONS.end()));
    println!("Fitted on 2017-18 and 2018-19: {fitted:?}\n");

    let mut samples = dataset.forecast_seasons(EloParameters::FITTED, SCORED_SEASONS);
    samples.retain(|sample| sample.closing_odds.is_some());
    ensure!(
        !samples.is_empty(),
        "the files hold no match of {SCORED_SEASONS:?} with closing odds"
    );

    let meets_targets = print_scores(&samples);
    for (name, forecaster, _) in FORECASTERS {
        print_calibration(name, &list_sign_forecasts(samples.iter(), forecaster));
    }
    print_calibration("Pleno goals", &list_goal_forecasts(&samples));

    ensure!(
        fitted == EloParameters::FITTED,
        "the fitted parameters differ from EloParameters::FITTED"
    );
    ensure!(meets_targets, "a forecaster missed its target");
    Ok(())
}

/// Searches a grid for the lowest ranked probability score on `FITTING_SEASONS`.
fn fit_parameters(dataset: &Dataset) -> EloParameters {
    let mut best = (f64::INFINITY, EloParameters::FITTED);
    for k_factor in [3.0, 4.0, 6.0, 8.0] {
        for home_advantage in [50.0, 65.0, 80.0] {
            for top_division_rating in [100.0, 150.0, 200.0] {
                let rating_parameters = EloParameters {
                    k_factor,
                    home_advantage,
                    top_division_rating,
                    ..EloParameters::FITTED
                };
                let samples = dataset.forecast_seasons(rating_parameters, FITTING_SEASONS);
                for logit_scale in [100.0, 125.0, 150.0, 175.0] {
                    for draw_threshold in [0.55, 0.65, 0.75, 0.85] {
                        let parameters = EloParameters {
                            logit_scale,
                            draw_threshold,
                            ..rating_parameters
                        };
                        let forecaster =
                            |sample: &Sample| Some(parameters.forecast_signs(sample.ratings));
                        let score = compute_ranked_probability_score(&list_sign_forecasts(
                            samples.iter(),
                            forecaster,
                        ));
                        if score < best.0 {
                            best = (score, parameters);
                        }
                    }
                }
            }
        }
    }
    best.1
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
    forecaster: impl Fn(&Sample) -> Option<SignProbabilities>,
) -> Vec<Forecast<3>> {
    samples
        .filter_map(|sample| {
            let outcome_index = (1 + (sample.score.away - sample.score.home).signum()) as usize;
            Some(Forecast {
                probabilities: forecaster(sample)?,
                outcome_index,
            })
        })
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
