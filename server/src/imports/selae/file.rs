//! Reads a SELAE response. Errors name the field as the file spells it.

use chrono::{DateTime, Utc};
use serde::Deserialize;

use super::values::{
    Scalar, parse_cents, parse_count, parse_day_start, parse_kickoff, parse_pleno, parse_score,
    parse_season, parse_sign,
};
use crate::error::{ApiError, ApiResult};
use crate::http::parse_json;
use crate::matchdays::{
    MATCH_COUNT, MatchState, MatchdayId, PLENO_POSITION, PrizeCategory, PrizeInput, ResultInput,
    normalize_team, validate_team,
};

const QUINIELA_GAME_ID: &str = "LAQU";
const EMPTY_ANSWER_PREFIX: &str = "No se ha encontrado";

/// One matchday as the file gives it.
pub struct Draw {
    pub id: MatchdayId,
    pub day_start: DateTime<Utc>,
    pub jackpot_cents: Option<i64>,
    /// The 15 matches, by position.
    pub matches: Vec<DrawMatch>,
    pub prizes: Vec<PrizeInput>,
}

pub struct DrawMatch {
    pub home_team: String,
    pub away_team: String,
    pub kickoff: Option<DateTime<Utc>>,
    pub result: Option<ResultInput>,
}

#[derive(Deserialize)]
#[serde(expecting = "a SELAE matchday")]
struct RawDraw {
    #[serde(default)]
    game_id: Scalar,
    temporada: Scalar,
    jornada: Scalar,
    fecha_sorteo: Scalar,
    #[serde(default)]
    premio_bote: Scalar,
    partidos: Vec<RawMatch>,
    escrutinio: Option<Vec<RawPrize>>,
}

#[derive(Default, Deserialize)]
#[serde(default, expecting = "a SELAE match")]
struct RawMatch {
    posicion: Scalar,
    local: String,
    visitante: String,
    fecha: Scalar,
    fecha_completa: Scalar,
    marcador: Scalar,
    signo: Scalar,
}

#[derive(Default, Deserialize)]
#[serde(default, expecting = "a SELAE prize category")]
struct RawPrize {
    categoria: Scalar,
    ganadores: Scalar,
    premio: Scalar,
}

pub fn parse_file(bytes: &[u8]) -> ApiResult<Vec<Draw>> {
    let text = str::from_utf8(bytes).map_err(|error| {
        ApiError::malformed(format!(
            "the file is not UTF-8 ({error}); save it again as UTF-8"
        ))
    })?;
    let json = text.trim_start_matches('\u{feff}').as_bytes();
    match json.trim_ascii_start().first() {
        Some(b'[') => {
            let draws: Vec<RawDraw> = parse_json(json)?;
            let indexed = draws.iter().enumerate();
            indexed
                .map(|(index, raw)| convert_draw(raw, &format!("[{index}].")))
                .collect()
        }
        Some(b'"') if parse_json::<String>(json)?.starts_with(EMPTY_ANSWER_PREFIX) => {
            Ok(Vec::new())
        }
        _ => Ok(vec![convert_draw(&parse_json(json)?, "")?]),
    }
}

fn convert_draw(raw: &RawDraw, path: &str) -> ApiResult<Draw> {
    raw.game_id.read(path, "game_id", |text| {
        (text == QUINIELA_GAME_ID)
            .then_some(())
            .ok_or("LAQU, the id of La Quiniela")
    })?;
    let season = raw.temporada.require(path, "temporada", parse_season)?;
    let id = raw.jornada.require(path, "jornada", |text| {
        let id = text
            .parse()
            .ok()
            .and_then(|number| MatchdayId::new(&season, number).ok());
        id.ok_or("a number from 1 to 99")
    })?;
    if raw.partidos.len() != MATCH_COUNT {
        let requirement = format!(
            "must have {MATCH_COUNT} entries, not {}",
            raw.partidos.len()
        );
        return Err(ApiError::invalid(format!("{path}partidos"), requirement));
    }
    let matches = raw.partidos.iter().zip(1..).map(|(raw, position)| {
        convert_match(raw, position, &format!("{path}partidos[{}].", position - 1))
    });
    let prizes = raw
        .escrutinio
        .iter()
        .flatten()
        .enumerate()
        .map(|(index, raw)| convert_prize(raw, &format!("{path}escrutinio[{index}].")));
    let mut draw = Draw {
        id,
        day_start: raw
            .fecha_sorteo
            .require(path, "fecha_sorteo", parse_day_start)?,
        jackpot_cents: raw.premio_bote.read(path, "premio_bote", parse_cents)?,
        matches: matches.collect::<ApiResult<_>>()?,
        prizes: prizes.collect::<ApiResult<_>>()?,
    };
    draw.prizes.sort_by_key(|prize| prize.category);
    let categories = draw.prizes.iter().map(|prize| prize.category);
    if !draw.prizes.is_empty() && !categories.eq(PrizeCategory::ALL) {
        let requirement = "must have each categoria from 1 to 6 once";
        return Err(ApiError::invalid(format!("{path}escrutinio"), requirement));
    }
    Ok(draw)
}

fn convert_match(raw: &RawMatch, position: i16, path: &str) -> ApiResult<DrawMatch> {
    raw.posicion.read(path, "posicion", |text| {
        (text.parse() == Ok(position))
            .then_some(())
            .ok_or("the match's position in the list")
    })?;
    validate_team(&format!("{path}local"), &raw.local)?;
    validate_team(&format!("{path}visitante"), &raw.visitante)?;
    let kickoff = match raw
        .fecha_completa
        .read(path, "fecha_completa", parse_kickoff)?
    {
        Some(kickoff) => kickoff,
        None => raw.fecha.read(path, "fecha", parse_kickoff)?.flatten(),
    };

    let goals = raw.marcador.read(path, "marcador", parse_score)?;
    let mut result = ResultInput {
        state: MatchState::Finished,
        home_goals: goals.map(|(home, _)| home),
        away_goals: goals.map(|(_, away)| away),
        ..ResultInput::default()
    };
    if position == PLENO_POSITION {
        result.result_pleno = raw.signo.read(path, "signo", parse_pleno)?;
    } else {
        result.result_sign = raw.signo.read(path, "signo", parse_sign)?;
    }
    let has_sign = result.result_sign.is_some() || result.result_pleno.is_some();
    if goals.is_some() && !has_sign {
        return Err(ApiError::invalid(
            format!("{path}signo"),
            "is required when marcador is set",
        ));
    }
    Ok(DrawMatch {
        home_team: normalize_team(&raw.local),
        away_team: normalize_team(&raw.visitante),
        kickoff,
        result: has_sign.then_some(result),
    })
}

fn convert_prize(raw: &RawPrize, path: &str) -> ApiResult<PrizeInput> {
    Ok(PrizeInput {
        category: raw.categoria.require(path, "categoria", |text| {
            let index = text
                .parse::<usize>()
                .ok()
                .and_then(|number| number.checked_sub(1));
            let category = index.and_then(|index| PrizeCategory::ALL.get(index).copied());
            category.ok_or("a number from 1 to 6")
        })?,
        winners: raw.ganadores.require(path, "ganadores", parse_count)?,
        prize_per_winner_cents: raw.premio.read(path, "premio", parse_cents)?,
    })
}
