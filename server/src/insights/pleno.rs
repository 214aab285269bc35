//! The likelihood of each team's goals, from the Poisson means that reproduce the sign probabilities.

use std::ops::Range;

use super::probabilities::SignProbabilities;

/// The probabilities of 0, 1, 2 and 3 or more goals.
pub type GoalProbabilities = [f64; 4];

/// Real matches are drawn more often than independent Poisson goals predict. Fitted on 2017-19.
const INDEPENDENT_DRAW_SHARE: f64 = 0.95;
/// The bounds keep extreme percentages, such as 100-0-0, from giving absurd means.
const TOTAL_GOALS: Range<f64> = 1.5..4.5;
const HOME_GOAL_SHARE: Range<f64> = 0.05..0.95;
const GOAL_COUNT_LIMIT: usize = 16;
const BISECTION_STEP_COUNT: usize = 12;

/// Returns the goal probabilities of the home team and of the away team.
pub fn forecast_goals([home_win, draw, away_win]: SignProbabilities) -> [GoalProbabilities; 2] {
    let fit_means = |total: f64| {
        let split_total = |share: f64| [total * share, total * (1.0 - share)];
        split_total(bisect(HOME_GOAL_SHARE, |share| {
            let [home, _, away] = compute_signs(split_total(share));
            home - away < home_win - away_win
        }))
    };
    let total = bisect(TOTAL_GOALS, |total| {
        compute_signs(fit_means(total))[1] > draw * INDEPENDENT_DRAW_SHARE
    });
    fit_means(total).map(|mean| {
        let [zero, one, two, ..] = compute_poisson(mean);
        [zero, one, two, 1.0 - zero - one - two]
    })
}

fn bisect(mut range: Range<f64>, is_too_low: impl Fn(f64) -> bool) -> f64 {
    for _ in 0..BISECTION_STEP_COUNT {
        let middle = range.start.midpoint(range.end);
        range = if is_too_low(middle) {
            middle..range.end
        } else {
            range.start..middle
        };
    }
    range.start.midpoint(range.end)
}

fn compute_poisson(mean: f64) -> [f64; GOAL_COUNT_LIMIT] {
    let mut probabilities = [(-mean).exp(); GOAL_COUNT_LIMIT];
    for goals in 1..GOAL_COUNT_LIMIT {
        probabilities[goals] = probabilities[goals - 1] * mean / goals as f64;
    }
    probabilities
}

fn compute_signs(means: [f64; 2]) -> SignProbabilities {
    let [home, away] = means.map(compute_poisson);
    let (mut home_win, mut draw, mut away_has_fewer) = (0.0, 0.0, 0.0);
    for (home_probability, away_probability) in home.into_iter().zip(away) {
        home_win += home_probability * away_has_fewer;
        draw += home_probability * away_probability;
        away_has_fewer += away_probability;
    }
    [home_win, draw, 1.0 - home_win - draw]
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn recovers_the_means_that_produced_the_signs() {
        let [home_win, draw, away_win] = compute_signs([1.8, 0.9]);
        let [home, away] = forecast_goals([home_win, draw / INDEPENDENT_DRAW_SHARE, away_win]);
        assert!((home[0] - (-1.8f64).exp()).abs() < 0.002, "{home:?}");
        assert!((away[0] - (-0.9f64).exp()).abs() < 0.002, "{away:?}");
    }

    #[test]
    fn a_strong_favourite_most_likely_scores_three_or_more() {
        let [home, away] = forecast_goals([0.85, 0.1, 0.05]);
        assert!(home[3] > 0.5 && away[0] > 0.4, "{home:?} {away:?}");
    }

    #[test]
    fn a_certain_sign_leaves_every_goal_count_possible() {
        for signs in [[1.0, 0.0, 0.0], [0.0, 1.0, 0.0], [0.0, 0.0, 1.0]] {
            assert!(
                forecast_goals(signs)
                    .as_flattened()
                    .iter()
                    .all(|&probability| probability > 0.0)
            );
        }
    }
}
