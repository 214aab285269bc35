//! Reads the `Date` column in the spellings that the provider and spreadsheets use.

use chrono::{Days, NaiveDate};
use serde::Deserialize;
use utoipa::ToSchema;

/// The first three letters of each month, in English and in Spanish.
const MONTH_PREFIXES: [[&str; 2]; 12] = [
    ["jan", "ene"],
    ["feb", "feb"],
    ["mar", "mar"],
    ["apr", "abr"],
    ["may", "may"],
    ["jun", "jun"],
    ["jul", "jul"],
    ["aug", "ago"],
    ["sep", "sep"],
    ["oct", "oct"],
    ["nov", "nov"],
    ["dec", "dic"],
];
/// Day 0 of spreadsheet serial dates.
const SERIAL_EPOCH: NaiveDate = NaiveDate::from_ymd_opt(1899, 12, 30).unwrap();

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

/// The dates that one cell can stand for.
#[derive(Debug, Clone, Copy)]
pub struct DateReadings {
    day_first: Option<NaiveDate>,
    month_first: Option<NaiveDate>,
    /// Whether the cell is spelled as the provider does: `02/01/2027` or `02/01/27`.
    has_provider_format: bool,
}

impl DateReadings {
    /// Returns `None` when `text` is a date in neither order.
    pub fn parse(text: &str) -> Option<Self> {
        let text = remove_time(text).to_lowercase();
        let words: Vec<&str> = text
            .split(|character: char| !character.is_alphanumeric())
            .collect();
        let numbers: Vec<&str> = words
            .iter()
            .map(|word| word.trim_end_matches(char::is_alphabetic))
            .filter(|digits| !digits.is_empty())
            .collect();
        // The last month name, because `mar` also abbreviates Tuesday in Spanish.
        let named_month = words.iter().rev().find_map(|word| find_month(word));

        let in_both_orders = |date| (date, date);
        let (day_first, month_first) = match (named_month, numbers.as_slice()) {
            (Some(month), [year, day]) if year.len() == 4 => {
                in_both_orders(build_date(year, month, day))
            }
            (Some(month), [day, year]) => in_both_orders(build_date(year, month, day)),
            (None, [year, month, day]) if year.len() == 4 => {
                in_both_orders(build_date(year, month.parse().ok()?, day))
            }
            (None, [first, second, year]) => (
                build_date(year, second.parse().ok()?, first),
                build_date(year, first.parse().ok()?, second),
            ),
            (None, [digits]) if digits.len() == 8 => in_both_orders(build_date(
                digits.get(..4)?,
                digits.get(4..6)?.parse().ok()?,
                digits.get(6..)?,
            )),
            (None, [serial]) if serial.len() == 5 => {
                in_both_orders(SERIAL_EPOCH.checked_add_days(Days::new(serial.parse().ok()?)))
            }
            _ => return None,
        };
        day_first.or(month_first)?;
        let has_provider_format = matches!(text.as_bytes(), [_, _, b'/', _, _, b'/', ..]);
        Some(Self {
            day_first,
            month_first,
            has_provider_format,
        })
    }

    pub fn get_date(self, order: DateOrder) -> Option<NaiveDate> {
        match order {
            DateOrder::DayFirst => self.day_first,
            DateOrder::MonthFirst => self.month_first,
        }
    }

    pub fn is_order_dependent(self) -> bool {
        self.day_first != self.month_first
    }
}

/// Returns the order that the dates of one file establish, or `None` when it is ambiguous.
pub fn detect_date_order(dates: &[DateReadings]) -> Option<DateOrder> {
    if dates.iter().any(|date| date.month_first.is_none())
        || !dates.iter().any(|date| date.is_order_dependent())
    {
        return Some(DateOrder::DayFirst);
    }
    if dates.iter().any(|date| date.day_first.is_none()) {
        return Some(DateOrder::MonthFirst);
    }
    // No day exceeds 12, as in a fixtures file early in a month. Such a file covers a few days in
    // the right order, and several months in the wrong one.
    let is_within_days = |order| {
        let list_dates = || dates.iter().filter_map(move |date| date.get_date(order));
        list_dates()
            .max()
            .zip(list_dates().min())
            .is_some_and(|(last, first)| (last - first).num_days() < 12)
    };
    let is_day_first = match (
        is_within_days(DateOrder::DayFirst),
        is_within_days(DateOrder::MonthFirst),
    ) {
        (true, false) => true,
        (false, true) => false,
        _ => dates.iter().all(|date| date.has_provider_format),
    };
    is_day_first.then_some(DateOrder::DayFirst)
}

fn remove_time(text: &str) -> &str {
    match text.split_once(':') {
        Some((date_and_hour, _)) => {
            date_and_hour.trim_end_matches(|character: char| character.is_ascii_digit())
        }
        None => text,
    }
}

fn find_month(word: &str) -> Option<u32> {
    (1..).zip(MONTH_PREFIXES).find_map(|(month, prefixes)| {
        prefixes
            .iter()
            .any(|prefix| word.starts_with(prefix))
            .then_some(month)
    })
}

fn build_date(year: &str, month: u32, day: &str) -> Option<NaiveDate> {
    let year = match (year.len(), year.parse().ok()?) {
        (2, year @ 70..) => 1900 + year,
        (2, year) => 2000 + year,
        (4, year @ 1900..2100) => year,
        _ => return None,
    };
    NaiveDate::from_ymd_opt(year, month, day.parse().ok()?)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn detect_order(texts: &[&str]) -> Option<DateOrder> {
        let dates: Vec<_> = texts
            .iter()
            .map(|text| DateReadings::parse(text).unwrap())
            .collect();
        detect_date_order(&dates)
    }

    #[test]
    fn reads_every_spelling_of_one_day() {
        for text in [
            "19/08/2025",
            "19/08/25",
            "19/8/2025",
            "19.08.2025",
            "19-08-2025",
            "2025-08-19",
            "2025/8/19",
            "20250819",
            "19-Aug-25",
            "19-ago-25",
            "August 19th, 2025",
            "mar, 19 de agosto de 2025",
            "45888",
            "19/08/2025 0:00",
            "2025-08-19T00:00:00",
        ] {
            let date =
                DateReadings::parse(text).and_then(|date| date.get_date(DateOrder::DayFirst));
            assert_eq!(date, NaiveDate::from_ymd_opt(2025, 8, 19), "{text}");
        }
    }

    #[test]
    fn refuses_text_that_is_not_a_complete_date() {
        for text in ["", "31/02/2025", "19-Aug", "19/08", "19/08/202", "########"] {
            assert!(DateReadings::parse(text).is_none(), "{text}");
        }
    }

    #[test]
    fn one_day_above_12_settles_the_order() {
        assert_eq!(
            detect_order(&["1/2/2025", "13/2/2025"]),
            Some(DateOrder::DayFirst)
        );
        assert_eq!(
            detect_order(&["2/1/2025", "2/13/2025"]),
            Some(DateOrder::MonthFirst)
        );
    }

    #[test]
    fn consecutive_days_early_in_a_month_are_day_first() {
        assert_eq!(
            detect_order(&["2/1/2027", "3/1/2027"]),
            Some(DateOrder::DayFirst)
        );
    }

    #[test]
    fn days_that_are_consecutive_only_when_month_first_are_ambiguous() {
        assert_eq!(detect_order(&["01/02/2027", "01/03/2027"]), None);
    }

    #[test]
    fn a_single_day_is_day_first_only_in_the_provider_format() {
        assert_eq!(detect_order(&["02/01/2027"]), Some(DateOrder::DayFirst));
        assert_eq!(detect_order(&["2/1/2027"]), None);
    }
}
