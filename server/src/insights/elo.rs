//! An Elo rating on goal margins, and the forecast that follows from two ratings.

use super::league_match::{LeagueMatch, Score};
use super::probabilities::SignProbabilities;

/// The rating difference that predicts a margin of one goal.
const POINTS_PER_GOAL: f64 = 200.0;
/// A wider margin says little more about strength.
const MAX_GOAL_MARGIN: i16 = 3;

/// All ratings are in points, with the lower divisions' first season at 0.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct EloParameters {
    /// Points exchanged for each goal by which the margin differs from the predicted one.
    pub k_factor: f64,
    pub home_advantage: f64,
    /// The first rating of a team that is first seen in a top division.
    pub top_division_rating: f64,
    /// The rating difference that adds 1 to the log-odds of a win.
    pub logit_scale: f64,
    /// Between equal teams, the log-odds against each of the two wins.
    pub draw_threshold: f64,
}

impl EloParameters {
    /// The best parameters on 2018-19 to 2024-25, as the `evaluate_forecasts` example finds them.
    pub const FITTED: Self = Self {
        k_factor: 4.0,
        home_advantage: 65.0,
        top_division_rating: 150.0,
        logit_scale: 150.0,
        draw_threshold: 0.65,
    };

    pub fn get_initial_rating(&self, first_match: &LeagueMatch) -> f64 {
        if first_match.is_top_division() {
            self.top_division_rating
        } else {
            0.0
        }
    }

    /// Returns the points that the home team gains and the away team loses.
    pub fn compute_rating_change(&self, [home, away]: [f64; 2], score: Score) -> f64 {
        let margin = (score.home - score.away).clamp(-MAX_GOAL_MARGIN, MAX_GOAL_MARGIN);
        let predicted_margin = (home + self.home_advantage - away) / POINTS_PER_GOAL;
        self.k_factor * (f64::from(margin) - predicted_margin)
    }

    /// Applies an ordered logit model to the two ratings.
    pub fn forecast_signs(&self, [home, away]: [f64; 2]) -> SignProbabilities {
        let logit = (home + self.home_advantage - away) / self.logit_scale;
        let home_win = 1.0 / (1.0 + (self.draw_threshold - logit).exp());
        let away_win = 1.0 / (1.0 + (self.draw_threshold + logit).exp());
        [home_win, 1.0 - home_win - away_win, away_win]
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const ELO: EloParameters = EloParameters::FITTED;

    #[test]
    fn favours_the_home_team_between_equal_ratings() {
        let [home, _, away] = ELO.forecast_signs([0.0, 0.0]);
        assert!(home > away);
    }

    #[test]
    fn favours_a_much_stronger_away_team() {
        let [home, draw, away] = ELO.forecast_signs([0.0, 300.0]);
        assert!(away > home + draw);
    }

    #[test]
    fn a_draw_lowers_the_rating_of_the_favourite() {
        assert!(ELO.compute_rating_change([200.0, 0.0], Score { home: 1, away: 1 }) < 0.0);
    }

    #[test]
    fn margins_above_three_goals_count_as_three() {
        let compute_change = |home| ELO.compute_rating_change([0.0, 0.0], Score { home, away: 0 });
        assert_eq!(compute_change(7), compute_change(3));
    }
}
