use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use super::prizes::validate_amount;
use super::{MATCH_COUNT, Match, MatchState, Matchday, MatchdayId, MatchdayStatus, PLENO_POSITION};
use crate::error::{ApiError, ApiResult};
use crate::text::validate_line;
use crate::timestamp::Timestamp;

const MAX_TEAM_LENGTH: usize = 60;
const MAX_EVENT_ID_LENGTH: usize = 100;
const MAX_BET_PRICE_CENTS: i64 = 10_000;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct MatchdayInput {
    #[schema(example = "2026-27")]
    pub season: String,
    #[schema(example = 23)]
    pub number: i16,
    /// Without it, the matchday is on sale at once.
    pub opens_at: Option<Timestamp>,
    pub closes_at: Timestamp,
    /// 0 when there is no jackpot.
    pub jackpot_cents: i64,
    #[schema(example = 75)]
    pub bet_price_cents: i64,
    /// One for each position from 1 to 15, in any order.
    pub matches: Vec<FixtureInput>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct FixtureInput {
    #[schema(example = 1)]
    pub position: i16,
    #[schema(example = "Sevilla")]
    pub home_team: String,
    #[schema(example = "Betis")]
    pub away_team: String,
    pub kickoff: Option<Timestamp>,
    /// The score feed's id of the match.
    pub external_event_id: Option<String>,
}

/// Returns `stored` with the schedule and fixtures of `input`, and with its results and prizes.
pub fn apply_fixtures(
    stored: Option<&Matchday>,
    id: &MatchdayId,
    input: &MatchdayInput,
    now: DateTime<Utc>,
) -> ApiResult<Matchday> {
    validate_input(id, input)?;
    let mut matches: Vec<Match> = input
        .matches
        .iter()
        .map(|fixture| {
            let stored_match = stored.and_then(|stored| {
                stored
                    .matches
                    .iter()
                    .find(|game| game.position == fixture.position)
            });
            apply_fixture(stored_match, id, fixture, now)
        })
        .collect();
    matches.sort_by_key(|game| game.position);

    Ok(Matchday {
        id: id.to_string(),
        season: id.season.clone(),
        number: id.number,
        // `write_matchday` sets these three.
        status: MatchdayStatus::Open,
        revision: 0,
        sync_epoch: Uuid::nil(),
        opens_at: input.opens_at.map(|time| time.0),
        closes_at: input.closes_at.0,
        published_at: stored.map_or(now, |stored| stored.published_at),
        jackpot_cents: input.jackpot_cents,
        bet_price_cents: input.bet_price_cents,
        matches,
        prizes: stored.map_or_else(Vec::new, |stored| stored.prizes.clone()),
    })
}

fn apply_fixture(
    stored: Option<&Match>,
    id: &MatchdayId,
    fixture: &FixtureInput,
    now: DateTime<Utc>,
) -> Match {
    let mut game = Match {
        id: format!("{id}-{}", fixture.position),
        position: fixture.position,
        home_team: normalize_team(&fixture.home_team),
        away_team: normalize_team(&fixture.away_team),
        kickoff: fixture.kickoff.map(|time| time.0),
        external_event_id: fixture.external_event_id.clone(),
        ..stored.cloned().unwrap_or_default()
    };
    if stored.is_some_and(|stored| {
        (&stored.home_team, &stored.away_team) != (&game.home_team, &game.away_team)
    }) {
        game.replaced_at = Some(now);
        // A postponement belonged to the former fixture.
        if !game.has_begun() {
            game.state = MatchState::Scheduled;
        }
    }
    game
}

/// Drops the operator's suffix for men's teams. `(f)` stays: it names another team.
/// Accents are composed, so that another encoding of a name is not a replaced fixture.
pub fn normalize_team(name: &str) -> String {
    let name = name.trim();
    name.strip_suffix("(m)")
        .or_else(|| name.strip_suffix("(M)"))
        .map_or(name, str::trim_end)
        .nfc()
        .collect()
}

pub fn validate_team(field: &str, name: &str) -> ApiResult<()> {
    validate_line(field, &normalize_team(name), MAX_TEAM_LENGTH)
}

fn validate_input(id: &MatchdayId, input: &MatchdayInput) -> ApiResult<()> {
    let input_id = MatchdayId::new(&input.season, input.number)?;
    if input_id != *id {
        return Err(ApiError::invalid(
            "id",
            format!("must be {input_id}, as season and number give"),
        ));
    }
    if input
        .opens_at
        .is_some_and(|opens_at| opens_at.0 >= input.closes_at.0)
    {
        return Err(ApiError::invalid("opensAt", "must be before closesAt"));
    }
    validate_amount("jackpotCents", input.jackpot_cents)?;
    if !(1..=MAX_BET_PRICE_CENTS).contains(&input.bet_price_cents) {
        return Err(ApiError::invalid(
            "betPriceCents",
            format!("must be from 1 to {MAX_BET_PRICE_CENTS}"),
        ));
    }
    if input.matches.len() != MATCH_COUNT {
        let requirement = format!(
            "must have {MATCH_COUNT} entries, not {}",
            input.matches.len()
        );
        return Err(ApiError::invalid("matches", requirement));
    }
    for (index, fixture) in input.matches.iter().enumerate() {
        validate_fixture(fixture, &input.matches[..index])?;
    }
    Ok(())
}

fn validate_fixture(fixture: &FixtureInput, previous: &[FixtureInput]) -> ApiResult<()> {
    let name_field = |name: &str| format!("matches[{}].{name}", previous.len());
    if !(1..=PLENO_POSITION).contains(&fixture.position) {
        return Err(ApiError::invalid(
            name_field("position"),
            "must be from 1 to 15",
        ));
    }
    if previous
        .iter()
        .any(|other| other.position == fixture.position)
    {
        let requirement = format!("repeats position {}", fixture.position);
        return Err(ApiError::invalid(name_field("position"), requirement));
    }
    validate_team(&name_field("homeTeam"), &fixture.home_team)?;
    validate_team(&name_field("awayTeam"), &fixture.away_team)?;
    if let Some(event_id) = &fixture.external_event_id {
        let field = name_field("externalEventId");
        validate_line(&field, event_id, MAX_EVENT_ID_LENGTH)?;
        if previous
            .iter()
            .any(|other| other.external_event_id.as_ref() == Some(event_id))
        {
            return Err(ApiError::invalid(field, "repeats the id of another match"));
        }
    }
    Ok(())
}
