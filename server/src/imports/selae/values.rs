//! SELAE's spellings of numbers, times and results.

use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, NaiveTime, Utc};
use chrono_tz::Europe::Madrid;
use serde::Deserialize;
use serde_json::Value;

use crate::error::{ApiError, ApiResult};
use crate::matchdays::{Pleno, PlenoGoals, Sign, validate_season};
use crate::timestamp::VALID_YEARS;

/// The error describes the expected form.
type Parsed<T> = Result<T, &'static str>;

/// A field that SELAE sends as a string, possibly padded, or as a number. Null and blank are absent.
#[derive(Default, Deserialize)]
pub struct Scalar(Value);

impl Scalar {
    pub fn read<T>(
        &self,
        path: &str,
        name: &str,
        parse: impl FnOnce(&str) -> Parsed<T>,
    ) -> ApiResult<Option<T>> {
        let text = match &self.0 {
            Value::Null => String::new(),
            Value::String(text) => text.trim().to_owned(),
            other => other.to_string(),
        };
        if text.is_empty() {
            return Ok(None);
        }
        parse(&text).map(Some).map_err(|expected| {
            let excerpt: String = text.chars().take(40).collect();
            ApiError::invalid(
                format!("{path}{name}"),
                format!("is {excerpt:?}; expected {expected}"),
            )
        })
    }

    pub fn require<T>(
        &self,
        path: &str,
        name: &str,
        parse: impl FnOnce(&str) -> Parsed<T>,
    ) -> ApiResult<T> {
        self.read(path, name, parse)?
            .ok_or_else(|| ApiError::invalid(format!("{path}{name}"), "is required"))
    }
}

/// `2026-2027` gives `2026-27`.
pub fn parse_season(text: &str) -> Parsed<String> {
    let season = text.split_once('-').and_then(|(first, second)| {
        let year = u32::from(first.parse::<u16>().ok()?);
        (second.parse() == Ok(year + 1)).then(|| format!("{year}-{:02}", (year + 1) % 100))
    });
    season
        .filter(|season| validate_season(season).is_ok())
        .ok_or("two consecutive years, such as 2026-2027")
}

pub fn parse_count(text: &str) -> Parsed<i64> {
    text.parse::<u32>()
        .map(i64::from)
        .map_err(|_| "a whole number with no separators")
}

/// Euros with at most two decimals, so that `1.234` is refused rather than guessed.
pub fn parse_cents(text: &str) -> Parsed<i64> {
    let (euros, decimals) = text.split_once([',', '.']).unwrap_or((text, "0"));
    let has_valid_decimals =
        matches!(decimals.len(), 1 | 2) && decimals.bytes().all(|byte| byte.is_ascii_digit());
    match (parse_count(euros), parse_count(&format!("{decimals:0<2}"))) {
        (Ok(euros), Ok(cents)) if has_valid_decimals => Ok(euros * 100 + cents),
        _ => Err("euros with no thousands separator, such as 14696,74"),
    }
}

pub fn parse_day_start(text: &str) -> Parsed<DateTime<Utc>> {
    convert_from_madrid(parse_local_time(text)?.date().and_time(NaiveTime::MIN))
}

/// A search result's `fecha` holds only the day, which is no kick-off time.
pub fn parse_kickoff(text: &str) -> Parsed<Option<DateTime<Utc>>> {
    if NaiveDate::parse_from_str(text, "%d-%m-%Y").is_ok() {
        return Ok(None);
    }
    convert_from_madrid(parse_local_time(text)?).map(Some)
}

fn parse_local_time(text: &str) -> Parsed<NaiveDateTime> {
    // Some responses escape their slashes twice: `2026\/10\/17 14:00:00`.
    let text = text.replace('\\', "").replace('/', "-").replace('T', " ");
    NaiveDateTime::parse_from_str(&text, "%Y-%m-%d %H:%M:%S")
        .ok()
        .filter(|time| VALID_YEARS.contains(&time.year()))
        .ok_or("a Madrid time, such as 2026-10-17 14:00:00")
}

fn convert_from_madrid(time: NaiveDateTime) -> Parsed<DateTime<Utc>> {
    let zoned = time.and_local_timezone(Madrid).earliest();
    Ok(zoned.ok_or("a time that exists in Madrid")?.to_utc())
}

pub fn parse_score(text: &str) -> Parsed<(i16, i16)> {
    parse_pair(text, |goals| goals.parse::<u8>().ok().map(i16::from))
        .ok_or("a score, such as 2 - 1")
}

pub fn parse_sign(text: &str) -> Parsed<Sign> {
    parse_symbol(text).ok_or("1, X or 2")
}

pub fn parse_pleno(text: &str) -> Parsed<Pleno> {
    let (home, away) =
        parse_pair(text, parse_symbol::<PlenoGoals>).ok_or("a Pleno, such as 2-M")?;
    Ok(Pleno { home, away })
}

fn parse_pair<T>(text: &str, parse: impl Fn(&str) -> Option<T>) -> Option<(T, T)> {
    let (home, away) = text.split_once('-')?;
    parse(home.trim()).zip(parse(away.trim()))
}

/// Signs and Pleno goals are spelt as in the API.
fn parse_symbol<T: for<'de> Deserialize<'de>>(text: &str) -> Option<T> {
    T::deserialize(Value::from(text.to_ascii_uppercase())).ok()
}
