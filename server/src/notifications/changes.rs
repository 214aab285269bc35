//! Decides which changes of a matchday are announced, and to which toggles.

use chrono::{DateTime, TimeDelta, Utc};

use super::content::{Content, Outcome, PrizeLine, Topic};
use crate::matchdays::{Match, MatchState, Matchday, Prize};

/// A matchday that closed longer ago is history, and importing history must be silent.
const MAX_MATCHDAY_AGE: TimeDelta = TimeDelta::days(14);
const RESULT_LIFETIME: TimeDelta = TimeDelta::hours(3);
const NEWS_LIFETIME: TimeDelta = TimeDelta::hours(24);

pub struct NewEvent {
    pub content: Content,
    pub topics: &'static [Topic],
    pub expires_at: DateTime<Utc>,
}

pub fn detect_events(
    before: Option<&Matchday>,
    after: &Matchday,
    now: DateTime<Utc>,
) -> Vec<NewEvent> {
    if now - after.closes_at > MAX_MATCHDAY_AGE {
        return Vec::new();
    }
    let jackpot_before = before.map_or(0, |matchday| matchday.jackpot_cents);
    let matches_before = before.map_or(&[][..], |matchday| &matchday.matches);
    let prizes_before = before.map_or(&[][..], |matchday| &matchday.prizes);

    let mut events = Vec::new();
    events.extend(detect_jackpot(jackpot_before, after, now));
    for (index, game) in after.matches.iter().enumerate() {
        events.extend(detect_result(matches_before.get(index), game, now));
    }
    events.extend(detect_prizes(prizes_before, &after.prizes, now));
    events
}

fn detect_jackpot(cents_before: i64, after: &Matchday, now: DateTime<Utc>) -> Option<NewEvent> {
    (after.jackpot_cents != cents_before && now < after.closes_at).then(|| NewEvent {
        content: Content::Jackpot {
            cents: after.jackpot_cents,
            is_correction: cents_before > 0,
        },
        topics: &[Topic::Jackpot],
        expires_at: after.closes_at.min(now + NEWS_LIFETIME),
    })
}

fn detect_result(before: Option<&Match>, after: &Match, now: DateTime<Utc>) -> Option<NewEvent> {
    let outcome_before = before.and_then(get_outcome);
    let outcome = get_outcome(after);
    let is_changed = match (outcome_before, outcome) {
        // A score that is added to an announced sign corrects nothing.
        (Some(old), Some(new)) if old.score.is_none() => {
            (old.sign, old.pleno) != (new.sign, new.pleno)
        }
        (old, new) => old != new,
    };
    is_changed.then(|| NewEvent {
        content: Content::Result {
            position: after.position,
            home_team: after.home_team.clone(),
            away_team: after.away_team.clone(),
            outcome,
            is_correction: outcome_before.is_some(),
        },
        topics: &[Topic::Finals],
        expires_at: now + RESULT_LIFETIME,
    })
}

fn get_outcome(game: &Match) -> Option<Outcome> {
    let score = game.home_goals.zip(game.away_goals);
    game.is_decided().then(|| Outcome {
        score: score.filter(|_| game.state == MatchState::Finished),
        // Match 15 is played on its Pleno alone.
        sign: game.result_sign.filter(|_| game.result_pleno.is_none()),
        pleno: game.result_pleno,
    })
}

fn detect_prizes(before: &[Prize], after: &[Prize], now: DateTime<Utc>) -> Option<NewEvent> {
    let get_winners = |prize: &Prize| prize.winners;
    let are_winners_changed = !before
        .iter()
        .map(get_winners)
        .eq(after.iter().map(get_winners));
    let are_amounts_changed = !list_paid_amounts(before).eq(list_paid_amounts(after));
    let had_amounts = has_amounts(before);

    let topics: &[Topic] = match (had_amounts, has_amounts(after)) {
        (false, false) if are_winners_changed => &[Topic::Scrutiny],
        (false, true) if are_winners_changed => &[Topic::Scrutiny, Topic::Prizes],
        (false, true) => &[Topic::Prizes],
        // Either toggle may have received the amounts, in a combined message.
        (true, _) if are_winners_changed || are_amounts_changed => {
            &[Topic::Scrutiny, Topic::Prizes]
        }
        _ => return None,
    };
    let lines = after.iter().map(|prize| PrizeLine {
        category: prize.category,
        winner_count: prize.winners,
        cents_per_winner: prize.prize_per_winner_cents,
    });
    Some(NewEvent {
        content: Content::Prizes {
            lines: lines.collect(),
            has_amounts: has_amounts(after),
            is_correction: had_amounts || (!before.is_empty() && are_winners_changed),
        },
        topics,
        expires_at: now + NEWS_LIFETIME,
    })
}

/// A category without winners pays nobody, so its amount may stay null.
fn list_paid_amounts(prizes: &[Prize]) -> impl Iterator<Item = Option<i64>> {
    let paid_prizes = prizes.iter().filter(|prize| prize.winners > 0);
    paid_prizes.map(|prize| prize.prize_per_winner_cents)
}

fn has_amounts(prizes: &[Prize]) -> bool {
    prizes
        .iter()
        .any(|prize| prize.prize_per_winner_cents.is_some())
        && list_paid_amounts(prizes).all(|amount| amount.is_some())
}
