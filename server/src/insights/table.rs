//! A league table with the Spanish federation's tie-breaks.

use std::cmp::Reverse;

use super::league_match::Score;

pub type TeamIndex = usize;

#[derive(Debug, Clone, Copy)]
pub struct TableResult {
    pub teams: [TeamIndex; 2],
    pub score: Score,
}

#[derive(Debug, Clone, Copy, Default)]
pub struct TeamRecord {
    pub team: TeamIndex,
    pub points: i32,
    goal_difference: i32,
    goals_scored: i32,
}

/// Returns the records of `teams`, from first to last. Teams that no rule separates keep their order.
pub fn compute_table(
    teams: &[TeamIndex],
    results: &[TableResult],
    uses_head_to_head: bool,
) -> Vec<TeamRecord> {
    let mut table: Vec<TeamRecord> = teams
        .iter()
        .map(|&team| compute_record(team, results))
        .collect();
    table.sort_by_key(|record| {
        Reverse((record.points, record.goal_difference, record.goals_scored))
    });
    if uses_head_to_head {
        for tied in table.chunk_by_mut(|left, right| left.points == right.points) {
            sort_by_head_to_head(tied, results);
        }
    }
    table
}

fn compute_record(team: TeamIndex, results: &[TableResult]) -> TeamRecord {
    let mut record = TeamRecord {
        team,
        ..TeamRecord::default()
    };
    for &TableResult {
        teams: [home, away],
        score,
    } in results
    {
        let (scored, conceded) = if team == home {
            (score.home, score.away)
        } else if team == away {
            (score.away, score.home)
        } else {
            continue;
        };
        record.points += 3 * i32::from(scored > conceded) + i32::from(scored == conceded);
        record.goal_difference += i32::from(scored - conceded);
        record.goals_scored += i32::from(scored);
    }
    record
}

/// Sorts `tied` by points, then goal difference, in the matches among them, once all of those are
/// played. Teams that one criterion leaves level are compared again among themselves only.
fn sort_by_head_to_head(tied: &mut [TeamRecord], results: &[TableResult]) {
    let is_tied = |team: &TeamIndex| tied.iter().any(|record| record.team == *team);
    let mutual_results: Vec<TableResult> = results
        .iter()
        .filter(|result| result.teams.iter().all(is_tied))
        .copied()
        .collect();
    if mutual_results.len() < tied.len() * (tied.len() - 1) {
        return;
    }
    let criteria: [fn(TeamRecord) -> i32; 2] =
        [|record| record.points, |record| record.goal_difference];
    for criterion in criteria {
        let get_value =
            |record: &TeamRecord| criterion(compute_record(record.team, &mutual_results));
        if tied
            .iter()
            .any(|record| get_value(record) != get_value(&tied[0]))
        {
            tied.sort_by_key(|record| Reverse(get_value(record)));
            for level in tied.chunk_by_mut(|left, right| get_value(left) == get_value(right)) {
                sort_by_head_to_head(level, &mutual_results);
            }
            return;
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Each result is (home team, away team, home goals, away goals), among the teams 0 to 3.
    fn rank_teams(results: &[(usize, usize, i16, i16)], uses_head_to_head: bool) -> Vec<usize> {
        let results: Vec<TableResult> = results
            .iter()
            .map(|&(home_team, away_team, home, away)| TableResult {
                teams: [home_team, away_team],
                score: Score { home, away },
            })
            .collect();
        let table = compute_table(&[0, 1, 2, 3], &results, uses_head_to_head);
        table.iter().map(|record| record.team).collect()
    }

    /// Teams 0 and 1 have 4 points; 1 leads their matches and 0 the overall goal difference.
    const TWO_LEGS: [(usize, usize, i16, i16); 3] = [(1, 0, 1, 0), (0, 1, 0, 0), (0, 3, 5, 0)];

    #[test]
    fn a_win_outranks_two_draws() {
        assert_eq!(
            rank_teams(&[(3, 0, 1, 0), (1, 2, 0, 0), (1, 0, 0, 0)], true),
            [3, 1, 2, 0]
        );
    }

    #[test]
    fn head_to_head_outranks_goal_difference_after_both_legs() {
        assert_eq!(rank_teams(&TWO_LEGS, true)[..2], [1, 0]);
    }

    #[test]
    fn goal_difference_decides_in_a_league_without_head_to_head() {
        assert_eq!(rank_teams(&TWO_LEGS, false)[..2], [0, 1]);
    }

    #[test]
    fn goal_difference_decides_before_the_second_leg() {
        assert_eq!(rank_teams(&[(1, 0, 1, 0), (0, 3, 5, 0)], true)[..2], [0, 1]);
    }

    #[test]
    fn goals_scored_decide_an_equal_goal_difference() {
        assert_eq!(
            rank_teams(&[(0, 2, 1, 0), (1, 3, 3, 2)], true),
            [1, 0, 3, 2]
        );
    }

    #[test]
    fn a_three_way_tie_separates_one_team_then_compares_the_other_two() {
        // Each wins its home matches. Team 2 has the best goal difference; 0 and 1 are level on
        // it, 0 has scored more, and 1 won their two matches on aggregate.
        let results = [
            (0, 1, 1, 0),
            (1, 0, 2, 0),
            (0, 2, 3, 0),
            (2, 0, 4, 0),
            (1, 2, 1, 0),
            (2, 1, 4, 0),
        ];
        assert_eq!(rank_teams(&results, true)[..3], [2, 1, 0]);
    }
}
