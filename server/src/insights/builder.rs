//! Derives a matchday's insights from what was known before each match.

use std::cmp::Ordering;
use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Europe::Madrid;

use super::league::{IndexedMatch, League, Standing};
use super::league_match::Score;
use super::pleno::forecast_goals;
use super::probabilities::{SignProbabilities, round_to_percentages};
use super::store::StaffPercentages;
use super::table::TeamIndex;
use super::types::{
    GoalPercentages, InsightSource, MatchInsight, MatchdayInsights, PastMatch, PlenoLikelihood,
};
use crate::matchdays::{Match, Matchday, PLENO_POSITION};

const PAST_MATCH_COUNT: usize = 5;

#[derive(Clone, Copy)]
struct Forecast {
    probabilities: SignProbabilities,
    source: InsightSource,
    updated_at: DateTime<Utc>,
}

#[derive(Default)]
struct TeamFacts<'a> {
    form: String,
    results: Vec<PastMatch>,
    standing: Option<Standing<'a>>,
}

/// A match whose two teams are both in the league data.
struct LeagueView<'a> {
    league: &'a League,
    game: &'a Match,
    teams: [TeamIndex; 2],
    /// The imported row of this match.
    listed: Option<&'a IndexedMatch>,
    /// Only results from the days before this one count.
    date: NaiveDate,
}

pub fn build_insights(
    matchday: &Matchday,
    league: &League,
    staff_percentages: &HashMap<String, StaffPercentages>,
) -> MatchdayInsights {
    let insights = matchday.matches.iter().filter_map(|game| {
        let staff_forecast = staff_percentages
            .get(&game.id)
            .filter(|entry| entry.match_replaced_at == game.replaced_at)
            .map(|entry| Forecast {
                probabilities: entry
                    .percentages
                    .map(|percentage| f64::from(percentage) / 100.0),
                source: InsightSource::Staff,
                updated_at: entry.updated_at,
            });
        build_insight(
            game,
            staff_forecast,
            LeagueView::new(league, game, matchday.closes_at).as_ref(),
        )
    });
    MatchdayInsights {
        matchday_id: matchday.id.clone(),
        insights: insights.collect(),
    }
}

fn build_insight(
    game: &Match,
    staff_forecast: Option<Forecast>,
    view: Option<&LeagueView>,
) -> Option<MatchInsight> {
    let forecast = staff_forecast
        .or_else(|| view?.forecast_from_odds())
        .or_else(|| view?.forecast_from_ratings());
    // With neither a forecast nor a result, there is nothing to show.
    let updated_at = forecast
        .map(|forecast| forecast.updated_at)
        .or_else(|| view?.get_results_update_time())?;
    let percentages = forecast.map(|forecast| round_to_percentages(forecast.probabilities));
    let [home, away] = view
        .map(|view| view.teams.map(|team| view.collect_facts(team)))
        .unwrap_or_default();
    Some(MatchInsight {
        match_id: game.id.clone(),
        position: game.position,
        pct_home: percentages.map(|[home, _, _]| home),
        pct_draw: percentages.map(|[_, draw, _]| draw),
        pct_away: percentages.map(|[_, _, away]| away),
        source: forecast.map(|forecast| forecast.source),
        updated_at,
        home_form: home.form,
        away_form: away.form,
        home_results: home.results,
        away_results: away.results,
        home_position: home.standing.map(|standing| standing.position),
        away_position: away.standing.map(|standing| standing.position),
        home_points: home.standing.map(|standing| standing.points),
        away_points: away.standing.map(|standing| standing.points),
        home_division: home.standing.map(|standing| standing.division.to_owned()),
        away_division: away.standing.map(|standing| standing.division.to_owned()),
        head_to_head: view.map(LeagueView::list_meetings).unwrap_or_default(),
        pleno: forecast
            .filter(|_| game.position == PLENO_POSITION)
            .map(build_pleno),
    })
}

fn build_pleno(forecast: Forecast) -> PlenoLikelihood {
    let [home, away] = forecast_goals(forecast.probabilities).map(|probabilities| {
        let [zero, one, two, three_or_more] = round_to_percentages(probabilities);
        GoalPercentages {
            zero,
            one,
            two,
            three_or_more,
        }
    });
    PlenoLikelihood { home, away }
}

impl<'a> LeagueView<'a> {
    fn new(league: &'a League, game: &'a Match, closes_at: DateTime<Utc>) -> Option<Self> {
        let teams = [
            league.find_team(&game.home_team)?,
            league.find_team(&game.away_team)?,
        ];
        let announced_date = game
            .kickoff
            .unwrap_or(closes_at)
            .with_timezone(&Madrid)
            .date_naive();
        let listed = league.find_match(teams, announced_date);
        let date = match listed {
            Some(listed) if game.kickoff.is_none() => listed.data.date,
            // The earlier of the two dates keeps the match's own result out.
            Some(listed) => listed.data.date.min(announced_date),
            None => announced_date,
        };
        Some(Self {
            league,
            game,
            teams,
            listed,
            date,
        })
    }

    fn forecast_from_odds(&self) -> Option<Forecast> {
        let listed = self.listed?;
        Some(Forecast {
            probabilities: listed.data.odds?.remove_margin(),
            source: InsightSource::Odds,
            updated_at: listed.updated_at,
        })
    }

    fn forecast_from_ratings(&self) -> Option<Forecast> {
        Some(Forecast {
            probabilities: self.league.forecast_signs(self.teams, self.date)?,
            source: InsightSource::Model,
            updated_at: self.get_results_update_time()?,
        })
    }

    fn get_results_update_time(&self) -> Option<DateTime<Utc>> {
        let results = self
            .teams
            .iter()
            .flat_map(|&team| self.league.list_recent_results(team, self.date));
        results.map(|(listed, _)| listed.updated_at).max()
    }

    fn collect_facts(&self, team: TeamIndex) -> TeamFacts<'a> {
        let results: Vec<_> = self
            .league
            .list_recent_results(team, self.date)
            .take(PAST_MATCH_COUNT)
            .collect();
        let outcomes = results.iter().rev().map(|(listed, score)| {
            let home_outcome = score.home.cmp(&score.away);
            match if listed.teams[0] == team {
                home_outcome
            } else {
                home_outcome.reverse()
            } {
                Ordering::Greater => 'W',
                Ordering::Equal => 'D',
                Ordering::Less => 'L',
            }
        });
        TeamFacts {
            form: outcomes.collect(),
            results: results
                .into_iter()
                .map(|result| self.describe_result(result))
                .collect(),
            standing: self.league.compute_standing(team, self.date),
        }
    }

    fn list_meetings(&self) -> Vec<PastMatch> {
        self.league
            .list_results(self.teams[0], self.date)
            .filter(|(listed, _)| listed.teams.contains(&self.teams[1]))
            .take(PAST_MATCH_COUNT)
            .map(|result| self.describe_result(result))
            .collect()
    }

    fn describe_result(&self, (listed, score): (&IndexedMatch, Score)) -> PastMatch {
        let [home_team, away_team] = listed.teams.map(|team| match self.teams {
            [home, _] if team == home => self.game.home_team.clone(),
            [_, away] if team == away => self.game.away_team.clone(),
            _ => self.league.get_team_name(team).to_owned(),
        });
        PastMatch {
            date: listed.data.date,
            home_team,
            away_team,
            home_goals: score.home,
            away_goals: score.away,
        }
    }
}
