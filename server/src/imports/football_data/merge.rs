//! Compares the matches of a file with the stored ones.

use std::collections::btree_map::Entry;
use std::collections::{BTreeMap, BTreeSet, HashMap};
use std::ops::RangeInclusive;

use chrono::{Months, NaiveDate};

use super::parser::ParsedMatch;
use super::table::CsvError;
use crate::insights::aliases::TeamAliases;
use crate::insights::league::StoredMatch;
use crate::insights::league_match::{LeagueMatch, MAX_DATE_OFFSET_DAYS, get_season_year};

/// The keys of the home team and the away team.
type Pair = [String; 2];

#[derive(Debug, Default)]
pub struct ImportPlan {
    /// The new matches, and the new content of the changed ones.
    pub inserted: Vec<LeagueMatch>,
    /// The stored rows of the changed matches.
    pub replaced_ids: Vec<i64>,
    pub unchanged_count: usize,
    pub unmatched_teams: BTreeSet<String>,
}

/// Returns the dates on which a stored match can be one of `parsed_matches`, rescheduled or not.
pub fn get_comparison_range(parsed_matches: &[ParsedMatch]) -> Option<RangeInclusive<NaiveDate>> {
    let dates = parsed_matches.iter().map(|parsed| parsed.data.date);
    Some(dates.clone().min()? - Months::new(12)..=dates.max()? + Months::new(12))
}

pub fn plan_import(
    parsed_matches: Vec<ParsedMatch>,
    stored_matches: &[StoredMatch],
    aliases: &TeamAliases,
) -> Result<ImportPlan, CsvError> {
    let get_pair = |data: &LeagueMatch| {
        [&data.home_team, &data.away_team].map(|name| aliases.get_team_key(name))
    };
    let listed_matches = index_file(parsed_matches, get_pair)?;

    let mut same_date_matches = HashMap::new();
    let mut other_matches: HashMap<Pair, Vec<&StoredMatch>> = HashMap::new();
    for stored in stored_matches {
        let key = (stored.data.date, get_pair(&stored.data));
        if listed_matches.contains_key(&key) {
            same_date_matches.insert(key, stored);
        } else {
            other_matches.entry(key.1).or_default().push(stored);
        }
    }

    let mut plan = ImportPlan::default();
    for (key, ParsedMatch { data, .. }) in listed_matches {
        let names = [&data.home_team, &data.away_team].into_iter();
        plan.unmatched_teams.extend(
            names
                .filter(|name| aliases.resolve_team(name).is_none())
                .cloned(),
        );
        let stored = same_date_matches
            .remove(&key)
            .or_else(|| take_rescheduled_match(other_matches.get_mut(&key.1)?, &data));
        match stored {
            None => plan.inserted.push(data),
            Some(stored) => match merge_match(&stored.data, data) {
                merged if merged == stored.data => plan.unchanged_count += 1,
                merged => {
                    plan.replaced_ids.push(stored.id);
                    plan.inserted.push(merged);
                }
            },
        }
    }
    Ok(plan)
}

/// Keys the file's matches by date and teams. A repeated row counts once.
fn index_file(
    parsed_matches: Vec<ParsedMatch>,
    get_pair: impl Fn(&LeagueMatch) -> Pair,
) -> Result<BTreeMap<(NaiveDate, Pair), ParsedMatch>, CsvError> {
    let mut listed_matches = BTreeMap::new();
    for parsed in parsed_matches {
        let fail = |cause| {
            Err(CsvError {
                line_number: parsed.line_number,
                cause,
            })
        };
        let pair = get_pair(&parsed.data);
        if pair[0] == pair[1] {
            return fail("HomeTeam and AwayTeam are the same team".into());
        }
        match listed_matches.entry((parsed.data.date, pair)) {
            Entry::Vacant(entry) => {
                entry.insert(parsed);
            }
            Entry::Occupied(entry) if entry.get().data == parsed.data => {}
            Entry::Occupied(entry) => {
                return fail(format!(
                    "the match of line {} is repeated with other values",
                    entry.get().line_number
                ));
            }
        }
    }
    Ok(listed_matches)
}

/// Removes and returns the candidate that is `listed` under another date. In Spain a pair meets
/// once a season at each ground; in other countries it can meet again.
fn take_rescheduled_match<'a>(
    candidates: &mut Vec<&'a StoredMatch>,
    listed: &LeagueMatch,
) -> Option<&'a StoredMatch> {
    let index = candidates.iter().position(|StoredMatch { data, .. }| {
        let is_same_season = data.division == listed.division
            && get_season_year(data.date) == get_season_year(listed.date);
        data.count_days_from(listed.date) <= MAX_DATE_OFFSET_DAYS
            || (listed.is_spanish() && is_same_season)
    })?;
    Some(candidates.remove(index))
}

/// Keeps what `listed` omits. An old fixtures file changes nothing in a match that has a result.
fn merge_match(stored: &LeagueMatch, listed: LeagueMatch) -> LeagueMatch {
    if stored.score.is_some() && listed.score.is_none() {
        return LeagueMatch {
            odds: stored.odds.or(listed.odds),
            ..stored.clone()
        };
    }
    LeagueMatch {
        home_team: stored.home_team.clone(),
        away_team: stored.away_team.clone(),
        odds: listed.odds.or(stored.odds),
        ..listed
    }
}
