//! Reads the rows of a football-data.co.uk file as league matches.

use std::cmp::Ordering;
use std::ops::RangeInclusive;

use chrono::NaiveDate;
use unicode_normalization::UnicodeNormalization;

use super::dates::{DateOrder, DateReadings, detect_date_order};
use super::table::{CsvError, Row, read_rows};
use crate::insights::aliases::{MAX_NAME_LENGTH, normalize_name};
use crate::insights::league_match::{LeagueMatch, Score};
use crate::insights::probabilities::Odds;

/// Pre-match odds, in order of preference: the market average, then Bet365.
const ODDS_PREFIXES: [&str; 2] = ["Avg", "B365"];
/// Odds outside this range were damaged, usually by a spreadsheet that dropped the decimal point.
const OVERROUND_RANGE: RangeInclusive<f64> = 0.8..=1.5;
const MAX_DIVISION_LENGTH: usize = 8;
/// The number of characters of a cell that an error quotes.
const MAX_QUOTE_LENGTH: usize = 40;

#[derive(Debug, PartialEq)]
pub struct ParsedMatch {
    pub line_number: usize,
    pub data: LeagueMatch,
}

/// Reads every match of the file. `date_order` is detected from the file when it is `None`.
pub fn parse_matches(
    bytes: &[u8],
    date_order: Option<DateOrder>,
) -> Result<Vec<ParsedMatch>, CsvError> {
    let rows = read_rows(bytes)?;
    let dates = parse_dates(&rows, date_order)?;
    rows.iter()
        .zip(dates)
        .map(|(row, date)| parse_match(row, date))
        .collect()
}

fn parse_match(row: &Row, date: NaiveDate) -> Result<ParsedMatch, CsvError> {
    let division = row.get_required_cell("Div")?.to_ascii_uppercase();
    if division.len() > MAX_DIVISION_LENGTH
        || !division.bytes().all(|byte| byte.is_ascii_alphanumeric())
    {
        return Err(build_cell_error(
            row,
            "Div",
            "is not a division code such as SP1",
        ));
    }
    let home_team = parse_team(row, "HomeTeam")?;
    let away_team = parse_team(row, "AwayTeam")?;
    let mut odds = None;
    for prefix in ODDS_PREFIXES {
        if odds.is_none() {
            odds = parse_odds(row, prefix)?;
        }
    }
    let data = LeagueMatch {
        division,
        date,
        home_team,
        away_team,
        score: parse_score(row)?,
        odds,
    };
    Ok(ParsedMatch {
        line_number: row.line_number,
        data,
    })
}

fn parse_dates(rows: &[Row], date_order: Option<DateOrder>) -> Result<Vec<NaiveDate>, CsvError> {
    let readings = rows
        .iter()
        .map(|row| {
            DateReadings::parse(row.get_required_cell("Date")?)
                .ok_or_else(|| build_cell_error(row, "Date", "is not a date such as 31/01/2027"))
        })
        .collect::<Result<Vec<_>, _>>()?;
    let date_order = date_order.or_else(|| detect_date_order(&readings));
    rows.iter()
        .zip(readings)
        .map(|(row, reading)| {
            if date_order.is_none() && reading.is_order_dependent() {
                let cause = "is ambiguous; add ?dateOrder=dayFirst or ?dateOrder=monthFirst";
                return Err(build_cell_error(row, "Date", cause));
            }
            reading
                .get_date(date_order.unwrap_or(DateOrder::DayFirst))
                .ok_or_else(|| {
                    build_cell_error(
                        row,
                        "Date",
                        "has its day and month in another order than the rest of the file",
                    )
                })
        })
        .collect()
}

fn parse_team(row: &Row, column: &str) -> Result<String, CsvError> {
    let name = row
        .get_required_cell(column)?
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ");
    let is_valid = name.chars().count() <= MAX_NAME_LENGTH
        && !name.contains(char::is_control)
        && normalize_name(&name).contains(char::is_alphabetic);
    if !is_valid {
        let cause = format!("is not a team name of up to {MAX_NAME_LENGTH} characters");
        return Err(build_cell_error(row, column, &cause));
    }
    Ok(name.nfc().collect())
}

fn parse_score(row: &Row) -> Result<Option<Score>, CsvError> {
    let score = match (parse_goals(row, "FTHG")?, parse_goals(row, "FTAG")?) {
        (Some(home), Some(away)) => Some(Score { home, away }),
        (None, None) => None,
        _ => {
            return Err(
                row.build_error("FTHG and FTAG must both be filled or both be empty".into())
            );
        }
    };
    let expected_result = score.map(|score| match score.home.cmp(&score.away) {
        Ordering::Greater => "H",
        Ordering::Equal => "D",
        Ordering::Less => "A",
    });
    match row.get_cell("FTR")? {
        Some(result)
            if !expected_result.is_some_and(|expected| expected.eq_ignore_ascii_case(result)) =>
        {
            Err(build_cell_error(row, "FTR", "disagrees with FTHG and FTAG"))
        }
        _ => Ok(score),
    }
}

fn parse_goals(row: &Row, column: &str) -> Result<Option<i16>, CsvError> {
    match parse_number(row, column)? {
        Some(goals) if goals.fract() != 0.0 || !(0.0..=99.0).contains(&goals) => Err(
            build_cell_error(row, column, "is not a goal count from 0 to 99"),
        ),
        goals => Ok(goals.map(|goals| goals as i16)),
    }
}

/// Reads the columns `prefix` + `H`, `D` and `A`. Returns `None` unless all three hold a price.
pub fn parse_odds(row: &Row, prefix: &str) -> Result<Option<Odds>, CsvError> {
    let mut prices = [0.0; 3];
    for (price, outcome) in prices.iter_mut().zip(["H", "D", "A"]) {
        *price = parse_number(row, &format!("{prefix}{outcome}"))?.unwrap_or(0.0);
    }
    // The provider writes 0 for a price that it did not collect.
    if prices.contains(&0.0) {
        return Ok(None);
    }
    let odds = Odds(prices);
    if prices.iter().any(|&price| price < 1.0) || !OVERROUND_RANGE.contains(&odds.get_overround()) {
        let cause = format!(
            "{prefix}H, {prefix}D and {prefix}A {prices:?} are not the decimal odds of one match"
        );
        return Err(row.build_error(cause));
    }
    Ok(Some(odds))
}

/// No value that is read reaches 1,000, so a comma is always a decimal separator.
fn parse_number(row: &Row, column: &str) -> Result<Option<f64>, CsvError> {
    let Some(cell) = row.get_cell(column)? else {
        return Ok(None);
    };
    match cell.replace(',', ".").parse::<f64>() {
        Ok(number) if number.is_finite() => Ok(Some(number)),
        _ => Err(build_cell_error(row, column, "is not a number")),
    }
}

fn build_cell_error(row: &Row, column: &str, cause: &str) -> CsvError {
    let cell = row.get_cell(column).ok().flatten().unwrap_or_default();
    let quote: String = cell.chars().take(MAX_QUOTE_LENGTH).collect();
    row.build_error(format!("{column} {quote:?} {cause}"))
}

#[cfg(test)]
mod tests;
