//! Chooses Elo parameters from a grid, on the seasons before a given one.

use std::collections::BTreeMap;

use quince_server::insights::elo::EloParameters;

use crate::metrics::compute_ranked_probability_score;
use crate::sample::Dataset;

/// The season before this one only initializes the ratings.
const FIRST_FITTING_SEASON: i32 = 2018;

pub struct Candidate {
    parameters: EloParameters,
    /// The sum of the matches' ranked probability scores, by season.
    score_sums: BTreeMap<i32, f64>,
}

pub fn score_candidates(dataset: &Dataset) -> Vec<Candidate> {
    let mut candidates = Vec::new();
    for k_factor in [3.0, 4.0, 6.0, 8.0] {
        for home_advantage in [50.0, 65.0, 80.0] {
            for top_division_rating in [100.0, 150.0, 200.0] {
                let rating_parameters = EloParameters {
                    k_factor,
                    home_advantage,
                    top_division_rating,
                    ..EloParameters::FITTED
                };
                // The other two parameters do not affect the ratings.
                let samples = dataset.forecast_matches(rating_parameters);
                for logit_scale in [100.0, 125.0, 150.0, 175.0] {
                    for draw_threshold in [0.55, 0.65, 0.75, 0.85] {
                        let parameters = EloParameters {
                            logit_scale,
                            draw_threshold,
                            ..rating_parameters
                        };
                        let mut score_sums = BTreeMap::new();
                        for sample in &samples {
                            let forecast =
                                sample.build_forecast(parameters.forecast_signs(sample.ratings));
                            *score_sums.entry(sample.season_year).or_default() +=
                                compute_ranked_probability_score(&[forecast]);
                        }
                        candidates.push(Candidate {
                            parameters,
                            score_sums,
                        });
                    }
                }
            }
        }
    }
    candidates
}

/// Returns the parameters with the lowest score on the seasons before `season_year`.
pub fn choose_parameters(candidates: &[Candidate], season_year: i32) -> EloParameters {
    let sum_scores = |candidate: &Candidate| -> f64 {
        candidate
            .score_sums
            .range(FIRST_FITTING_SEASON..season_year)
            .map(|(_, sum)| sum)
            .sum()
    };
    candidates
        .iter()
        .min_by(|left, right| sum_scores(left).total_cmp(&sum_scores(right)))
        .expect("the grid is not empty")
        .parameters
}
