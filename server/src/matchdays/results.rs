use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::write::require_stored;
use super::{
    Match, MatchState, MatchdayId, PLENO_POSITION, Pleno, PlenoGoals, ResultSource, Sign,
    WriteOutcome, write_matchday,
};
use crate::error::{ApiError, ApiResult};

const MAX_GOALS: i16 = 99;

/// The whole state of a match: what it omits is cleared.
#[derive(Clone, Copy, Debug, Default, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[schema(example = json!({ "state": "finished", "homeGoals": 2, "awayGoals": 1 }))]
pub struct ResultInput {
    pub state: MatchState,
    /// Extra time counts; a penalty shoot-out does not.
    pub home_goals: Option<i16>,
    pub away_goals: Option<i16>,
    /// A sign that the operator fixed or drew. It wins over the goals.
    pub result_sign: Option<Sign>,
    /// The same for position 15.
    pub result_pleno: Option<Pleno>,
}

#[derive(Clone, Copy)]
pub enum ResultOrigin {
    Admin,
    Feed { observed_at: DateTime<Utc> },
}

/// Writes the result of one match. A feed entry that is stale, or that would override a final
/// state from an admin or an import, changes nothing.
pub async fn apply_result(
    connection: &mut PgConnection,
    id: &MatchdayId,
    position: i16,
    input: &ResultInput,
    origin: ResultOrigin,
) -> ApiResult<WriteOutcome> {
    write_matchday(connection, id, |stored, _| {
        let mut matchday = require_stored(stored, id)?;
        let game = matchday
            .matches
            .iter_mut()
            .find(|game| game.position == position)
            .ok_or_else(|| ApiError::invalid("position", "must be from 1 to 15"))?;
        match origin {
            ResultOrigin::Admin => *game = resolve_result(game, input, ResultSource::Admin)?,
            ResultOrigin::Feed { observed_at } if accepts_feed_entry(game, observed_at) => {
                *game = resolve_result(game, input, ResultSource::Feed)?;
                game.feed_observed_at = Some(observed_at);
            }
            ResultOrigin::Feed { .. } => {}
        }
        Ok(matchday)
    })
    .await
}

fn accepts_feed_entry(game: &Match, observed_at: DateTime<Utc>) -> bool {
    let is_protected = game.state.is_final() && game.result_source != Some(ResultSource::Feed);
    !is_protected && game.feed_observed_at.is_none_or(|last| observed_at > last)
}

/// Returns `game` with the state of `input`, and the sign and Pleno that follow from it.
pub fn resolve_result(game: &Match, input: &ResultInput, source: ResultSource) -> ApiResult<Match> {
    validate_input(game.position, input)?;
    let final_goals = input
        .home_goals
        .zip(input.away_goals)
        .filter(|_| input.state == MatchState::Finished);
    let sign_from_goals = final_goals.map(|(home, away)| Sign::from_goals(home, away));
    let pleno_from_goals =
        final_goals
            .filter(|_| game.position == PLENO_POSITION)
            .map(|(home, away)| Pleno {
                home: PlenoGoals::from_goals(home),
                away: PlenoGoals::from_goals(away),
            });
    let resolved = Match {
        state: input.state,
        home_goals: input.home_goals,
        away_goals: input.away_goals,
        result_sign: input.result_sign.or(sign_from_goals),
        result_pleno: input.result_pleno.or(pleno_from_goals),
        result_source: Some(source),
        ..game.clone()
    };
    if resolved.state == MatchState::Finished && !resolved.is_decided() {
        let requirement =
            "is required for a finished match without resultSign (resultPleno at position 15)";
        return Err(ApiError::invalid("homeGoals", requirement));
    }
    Ok(resolved)
}

fn validate_input(position: i16, input: &ResultInput) -> ApiResult<()> {
    let has_goals = input.home_goals.is_some() || input.away_goals.is_some();
    for (field, goals) in [
        ("homeGoals", input.home_goals),
        ("awayGoals", input.away_goals),
    ] {
        if has_goals && !goals.is_some_and(|goals| (0..=MAX_GOALS).contains(&goals)) {
            return Err(ApiError::invalid(
                field,
                format!("must be from 0 to {MAX_GOALS}"),
            ));
        }
    }
    if has_goals && input.state == MatchState::Scheduled {
        return Err(ApiError::invalid(
            "homeGoals",
            "must be null for a scheduled match",
        ));
    }
    if input.result_pleno.is_some() && position != PLENO_POSITION {
        return Err(ApiError::invalid(
            "resultPleno",
            "is allowed at position 15 only",
        ));
    }
    for (field, is_set) in [
        ("resultSign", input.result_sign.is_some()),
        ("resultPleno", input.result_pleno.is_some()),
    ] {
        if is_set && !input.state.is_final() {
            return Err(ApiError::invalid(
                field,
                "requires the state finished, postponed or void",
            ));
        }
    }
    Ok(())
}
