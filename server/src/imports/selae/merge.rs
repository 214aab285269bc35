//! Decides what a file may change in a stored matchday.

use chrono::{DateTime, Utc};

use super::ImportOptions;
use super::file::{Draw, DrawMatch};
use super::report::{describe_prize, describe_result};
use crate::error::ApiResult;
use crate::matchdays::{
    FixtureInput, Match, MatchState, Matchday, MatchdayInput, PrizeInput, ResultInput,
    ResultSource, apply_fixtures, resolve_result, set_prizes,
};
use crate::timestamp::Timestamp;

const DEFAULT_BET_PRICE_CENTS: i64 = 75;

pub struct Merged {
    pub matchday: Matchday,
    /// Where the file disagrees with a stored value that was kept.
    pub differences: Vec<String>,
}

pub fn merge_draw(
    stored: Option<&Matchday>,
    draw: &Draw,
    options: &ImportOptions,
    now: DateTime<Utc>,
) -> ApiResult<Merged> {
    let fixtures: Vec<FixtureInput> = (draw.matches.iter().zip(1..).enumerate())
        .map(|(index, (imported, position))| {
            let stored_match = stored.and_then(|stored| stored.matches.get(index));
            merge_fixture(stored_match, imported, position, options)
        })
        .collect();
    let closes_at = choose_closing_time(stored, draw, &fixtures, now);
    let opens_at = stored.and_then(|stored| stored.opens_at);
    let input = MatchdayInput {
        season: draw.id.season.clone(),
        number: draw.id.number,
        opens_at: opens_at.filter(|&time| time < closes_at).map(Timestamp),
        closes_at: Timestamp(closes_at),
        jackpot_cents: draw
            .jackpot_cents
            .or(stored.map(|stored| stored.jackpot_cents))
            .unwrap_or(0),
        bet_price_cents: (options.bet_price_cents)
            .or(stored.map(|stored| stored.bet_price_cents))
            .unwrap_or(DEFAULT_BET_PRICE_CENTS),
        matches: fixtures,
    };
    let mut matchday = apply_fixtures(stored, &draw.id, &input, now)?;

    let mut differences = Vec::new();
    for (game, imported) in matchday.matches.iter_mut().zip(&draw.matches) {
        if !has_same_teams(game, imported) {
            differences.push(format!(
                "match {}: stored {} v {}, file {} v {}",
                game.position,
                game.home_team,
                game.away_team,
                imported.home_team,
                imported.away_team
            ));
        } else if let Some(result) = imported.result {
            differences.extend(merge_result(game, result, options)?);
        }
    }
    differences.extend(merge_prizes(&mut matchday, &draw.prizes, options)?);
    Ok(Merged {
        matchday,
        differences,
    })
}

fn has_same_teams(game: &Match, imported: &DrawMatch) -> bool {
    game.home_team == imported.home_team && game.away_team == imported.away_team
}

fn merge_fixture(
    stored: Option<&Match>,
    imported: &DrawMatch,
    position: i16,
    options: &ImportOptions,
) -> FixtureInput {
    // A replaced fixture inherits neither the kick-off nor the feed id of the former one.
    let kept = stored.filter(|stored| {
        has_same_teams(stored, imported) || (stored.has_begun() && !options.overwrite)
    });
    let imported_kickoff = imported
        .kickoff
        .filter(|_| kept.is_none_or(|kept| has_same_teams(kept, imported)));
    FixtureInput {
        position,
        home_team: kept
            .map_or(&imported.home_team, |kept| &kept.home_team)
            .clone(),
        away_team: kept
            .map_or(&imported.away_team, |kept| &kept.away_team)
            .clone(),
        kickoff: imported_kickoff
            .or(kept.and_then(|kept| kept.kickoff))
            .map(Timestamp),
        external_event_id: kept.and_then(|kept| kept.external_event_id.clone()),
    }
}

/// Sales close at the first kick-off, and never stay open or reopen once a result is known.
fn choose_closing_time(
    stored: Option<&Matchday>,
    draw: &Draw,
    fixtures: &[FixtureInput],
    now: DateTime<Utc>,
) -> DateTime<Utc> {
    let stored_time = stored.map(|stored| stored.closes_at);
    let kickoffs = fixtures.iter().filter_map(|fixture| fixture.kickoff);
    let file_has_kickoff = draw.matches.iter().any(|game| game.kickoff.is_some());
    let first_kickoff = kickoffs
        .map(|time| time.0)
        .min()
        .filter(|_| file_has_kickoff);
    let closes_at = first_kickoff.or(stored_time).unwrap_or(draw.day_start);

    let has_result = stored.is_some_and(Matchday::has_begun)
        || draw.matches.iter().any(|game| game.result.is_some());
    if has_result {
        closes_at.min(now).min(stored_time.unwrap_or(now))
    } else {
        closes_at
    }
}

/// Returns the difference if the stored result was kept against the file's.
fn merge_result(
    game: &mut Match,
    mut result: ResultInput,
    options: &ImportOptions,
) -> ApiResult<Option<String>> {
    let has_same_sign = match result.result_pleno {
        Some(pleno) => game.result_pleno == Some(pleno),
        None => game.result_sign == result.result_sign,
    };
    // SELAE invents a score for a match that it decided by draw, and does not flag it.
    let is_drawn = matches!(game.state, MatchState::Postponed | MatchState::Void);
    if is_drawn {
        result.state = game.state;
    }
    if is_drawn || (has_same_sign && result.home_goals.is_none()) {
        (result.home_goals, result.away_goals) = (game.home_goals, game.away_goals);
    }
    let imported = resolve_result(game, &result, ResultSource::Import)?;

    let has_same_score = game.home_goals.is_none()
        || (game.home_goals, game.away_goals) == (imported.home_goals, imported.away_goals);
    if game.is_decided() && !(has_same_sign && has_same_score) && !options.overwrite {
        let (stored, file) = (describe_result(game), describe_result(&imported));
        return Ok(Some(format!(
            "match {}: stored {stored}, file {file}",
            game.position
        )));
    }
    // At position 15 the file gives the Pleno only, so a stored sign is something that it omits.
    let kept_sign = game.result_sign.filter(|_| has_same_sign && has_same_score);
    *game = Match {
        result_sign: kept_sign.or(imported.result_sign),
        ..imported
    };
    Ok(None)
}

/// Both lists are empty or hold the six categories in order.
fn merge_prizes(
    matchday: &mut Matchday,
    imported: &[PrizeInput],
    options: &ImportOptions,
) -> ApiResult<Vec<String>> {
    if imported.is_empty() {
        return Ok(Vec::new());
    }
    let stored_prizes = std::mem::take(&mut matchday.prizes);
    set_prizes(matchday, imported)?;

    let mut differences = Vec::new();
    for (prize, stored) in matchday.prizes.iter_mut().zip(stored_prizes) {
        let stored_cents = stored.prize_per_winner_cents;
        prize.prize_per_winner_cents = prize.prize_per_winner_cents.or(stored_cents);
        let is_compatible = prize.winners == stored.winners
            && (stored_cents.is_none() || prize.prize_per_winner_cents == stored_cents);
        if !is_compatible && !options.overwrite {
            differences.push(format!(
                "prize: stored {}, file {}",
                describe_prize(&stored),
                describe_prize(prize)
            ));
            *prize = stored;
        }
    }
    Ok(differences)
}
