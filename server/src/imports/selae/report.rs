use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

use crate::matchdays::{Match, Matchday, Prize};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SelaeImportReport {
    pub dry_run: bool,
    /// Empty for SELAE's "no records" answer.
    pub matchdays: Vec<MatchdayReport>,
}

#[derive(Serialize, ToSchema)]
pub struct MatchdayReport {
    id: String,
    outcome: ImportOutcome,
    /// What the import changes, one line each.
    changes: Vec<String>,
    /// Where the file disagrees with a stored value, which is kept without `overwrite=true`.
    differences: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum ImportOutcome {
    Created,
    Updated,
    Unchanged,
}

impl MatchdayReport {
    pub fn new(before: Option<&Matchday>, after: &Matchday, differences: Vec<String>) -> Self {
        let old_lines = before.map_or_else(Vec::new, describe_matchday);
        let mut changes = describe_matchday(after);
        changes.retain(|line| !old_lines.contains(line));
        let outcome = match before {
            None => ImportOutcome::Created,
            Some(_) if changes.is_empty() => ImportOutcome::Unchanged,
            Some(_) => ImportOutcome::Updated,
        };
        Self {
            id: after.id.clone(),
            outcome,
            changes,
            differences,
        }
    }
}

/// One line for each value that an import can set.
fn describe_matchday(matchday: &Matchday) -> Vec<String> {
    let mut lines = vec![
        format!("closesAt: {}", format_value(matchday.closes_at)),
        format!("jackpotCents: {}", matchday.jackpot_cents),
        format!("betPriceCents: {}", matchday.bet_price_cents),
    ];
    for game in &matchday.matches {
        let position = game.position;
        lines.push(format!(
            "match {position}: {} v {}",
            game.home_team, game.away_team
        ));
        if let Some(kickoff) = game.kickoff {
            lines.push(format!(
                "match {position} kickoff: {}",
                format_value(kickoff)
            ));
        }
        if game.is_decided() {
            lines.push(format!(
                "match {position} result: {}",
                describe_result(game)
            ));
        }
    }
    let prize_lines = matchday
        .prizes
        .iter()
        .map(|prize| format!("prize: {}", describe_prize(prize)));
    lines.extend(prize_lines);
    lines
}

/// Such as `2-1 (1)`, `3-0 (M-0)` or `no score (X)`.
pub fn describe_result(game: &Match) -> String {
    let sign = match game.result_pleno {
        Some(pleno) => format!("{}-{}", format_value(pleno.home), format_value(pleno.away)),
        None => format_value(game.result_sign),
    };
    match game.home_goals.zip(game.away_goals) {
        Some((home, away)) => format!("{home}-{away} ({sign})"),
        None => format!("no score ({sign})"),
    }
}

/// Such as `c14 with 152 winners of 309506 cents`.
pub fn describe_prize(prize: &Prize) -> String {
    let amount = prize
        .prize_per_winner_cents
        .map(|cents| format!(" of {cents} cents"));
    format!(
        "{} with {} winners{}",
        format_value(prize.category),
        prize.winners,
        amount.unwrap_or_default()
    )
}

/// The value as the API spells it.
fn format_value(value: impl Serialize) -> String {
    match json!(value) {
        Value::String(text) => text,
        other => other.to_string(),
    }
}
