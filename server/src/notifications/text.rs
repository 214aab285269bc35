//! The title and body of a message, in each language.

use chrono_tz::Europe::Madrid;

use super::content::{Content, Outcome, PrizeLine};
use super::numbers::{format_euros, format_integer};
use crate::accounts::Language::{self, En, Es};
use crate::matchdays::{PlenoGoals, PrizeCategory, Sign};

/// A lock screen shows about two lines.
const MAX_PRIZE_LINE_COUNT: usize = 2;

#[derive(Debug, PartialEq)]
pub struct MessageText {
    pub title: String,
    pub body: String,
}

pub fn render_text(content: &Content, number: i16, language: Language) -> MessageText {
    let (title, body) = match content {
        Content::Jackpot {
            cents,
            is_correction,
        } => {
            let body = match (language, cents) {
                (En, 0) => "This matchday has no jackpot.".to_owned(),
                (Es, 0) => "Esta jornada no tiene bote.".to_owned(),
                (En, _) => format!("The jackpot is {}.", format_euros(*cents, En)),
                (Es, _) => format!("El bote es de {}.", format_euros(*cents, Es)),
            };
            let topic = select_text(language, "jackpot", "bote");
            (render_title(topic, number, *is_correction, language), body)
        }
        Content::ClosingReminder { closes_at } => {
            let time = closes_at.with_timezone(&Madrid).format("%H:%M");
            match language {
                En => (
                    format!("Matchday {number} closes within the hour"),
                    format!("Sales close at {time}, Madrid time."),
                ),
                Es => (
                    format!("La jornada {number} cierra en menos de una hora"),
                    format!("Cierre de ventas: {time}, hora peninsular."),
                ),
            }
        }
        Content::Result {
            position,
            home_team,
            away_team,
            outcome,
            is_correction,
        } => {
            let prefix = match (is_correction, outcome.and_then(|outcome| outcome.score)) {
                (true, _) => select_text(language, "Correction", "Corrección"),
                (false, Some(_)) => select_text(language, "Full time", "Final"),
                (false, None) => select_text(language, "Result", "Resultado"),
            };
            let score = match outcome.and_then(|outcome| outcome.score) {
                Some((home_goals, away_goals)) => format!("{home_goals}-{away_goals}"),
                None => "–".to_owned(),
            };
            let result = describe_outcome(*outcome, language);
            let body = match language {
                En => format!("Matchday {number} · Match {position} · {result}"),
                Es => format!("Jornada {number} · Partido {position} · {result}"),
            };
            (format!("{prefix}: {home_team} {score} {away_team}"), body)
        }
        Content::Prizes {
            lines,
            has_amounts,
            is_correction,
        } => {
            let topic = match has_amounts {
                true => select_text(language, "prizes", "premios"),
                false => select_text(language, "scrutiny", "escrutinio"),
            };
            (
                render_title(topic, number, *is_correction, language),
                describe_prizes(lines, *has_amounts, language),
            )
        }
    };
    MessageText { title, body }
}

fn select_text(language: Language, english: &'static str, spanish: &'static str) -> &'static str {
    match language {
        En => english,
        Es => spanish,
    }
}

fn render_title(topic: &str, number: i16, is_correction: bool, language: Language) -> String {
    match (language, is_correction) {
        (En, false) => format!("Matchday {number} {topic}"),
        (En, true) => format!("Correction: matchday {number} {topic}"),
        (Es, false) => format!("Jornada {number}: {topic}"),
        (Es, true) => format!("Corrección: {topic} de la jornada {number}"),
    }
}

fn describe_outcome(outcome: Option<Outcome>, language: Language) -> String {
    let format_goals = |goals| match goals {
        PlenoGoals::Zero => '0',
        PlenoGoals::One => '1',
        PlenoGoals::Two => '2',
        PlenoGoals::More => 'M',
    };
    match outcome {
        Some(Outcome {
            pleno: Some(pleno), ..
        }) => {
            format!(
                "Pleno al 15: {}-{}",
                format_goals(pleno.home),
                format_goals(pleno.away)
            )
        }
        Some(Outcome {
            sign: Some(sign), ..
        }) => {
            let sign = match sign {
                Sign::Home => '1',
                Sign::Draw => 'X',
                Sign::Away => '2',
            };
            format!("{} {sign}", select_text(language, "Sign", "Signo"))
        }
        _ => select_text(language, "No final result yet", "Aún sin resultado final").to_owned(),
    }
}

fn describe_prizes(lines: &[PrizeLine], has_amounts: bool, language: Language) -> String {
    if lines.is_empty() {
        let text = (
            "The scrutiny has been withdrawn.",
            "Se ha retirado el escrutinio.",
        );
        return select_text(language, text.0, text.1).to_owned();
    }
    let descriptions: Vec<String> = lines
        .iter()
        .filter(|line| line.winner_count > 0)
        .take(MAX_PRIZE_LINE_COUNT)
        .map(|line| describe_prize(line, has_amounts, language))
        .collect();
    if descriptions.is_empty() {
        return select_text(language, "No winners.", "Sin acertantes.").to_owned();
    }
    descriptions.join("\n")
}

fn describe_prize(line: &PrizeLine, has_amounts: bool, language: Language) -> String {
    let category = match line.category {
        PrizeCategory::Special => "Pleno al 15",
        PrizeCategory::C14 => select_text(language, "14 hits", "14 aciertos"),
        PrizeCategory::C13 => select_text(language, "13 hits", "13 aciertos"),
        PrizeCategory::C12 => select_text(language, "12 hits", "12 aciertos"),
        PrizeCategory::C11 => select_text(language, "11 hits", "11 aciertos"),
        PrizeCategory::C10 => select_text(language, "10 hits", "10 aciertos"),
    };
    let winner_count = format_integer(line.winner_count, language);
    let winners = match line.winner_count {
        1 => select_text(language, "winner", "acertante"),
        _ => select_text(language, "winners", "acertantes"),
    };
    let amount = match line.cents_per_winner.filter(|_| has_amounts) {
        None => String::new(),
        Some(0) => select_text(language, ", no prize", ", sin premio").to_owned(),
        Some(cents) => {
            let preposition = select_text(language, "of", "de");
            format!(" {preposition} {}", format_euros(cents, language))
        }
    };
    format!("{category}: {winner_count} {winners}{amount}")
}
