use chrono::Utc;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use serde_json::{Value, json};

use super::report::MatchdayReport;
use super::values::{parse_cents, parse_kickoff};
use super::{ImportOptions, file, merge};
use crate::error::{ApiError, ApiResult};

const FINAL_FILE: &str = include_str!("../../../tests/fixtures/selae_final.json");
const ON_SALE_FILE: &str = include_str!("../../../tests/fixtures/selae_on_sale.json");

#[test]
fn amounts_are_read_with_their_dropped_trailing_zeros() {
    let cents = ["221,3", "221,03", "221", "0", "221.3"].map(|text| parse_cents(text).unwrap());

    assert_eq!(cents, [22130, 22103, 22100, 0, 22130]);
}

#[test]
fn ambiguous_amounts_are_refused() {
    for text in ["1.234", "1,234", "1.234,5", "-1", "1,", "1,+5", "1e3"] {
        assert!(parse_cents(text).is_err(), "{text}");
    }
}

#[test]
fn kickoffs_follow_madrid_summer_time() {
    let parse = |text| parse_kickoff(text).unwrap().unwrap().to_rfc3339();

    assert_eq!(parse(r"2026\/10\/24 21:00:00"), "2026-10-24T19:00:00+00:00");
    assert_eq!(parse("2026-10-25 21:00:00"), "2026-10-25T20:00:00+00:00");
}

/// Runs everything that an import does before it touches the database, onto a stored final file.
fn merge_file(bytes: &[u8], overwrite: bool) -> ApiResult<()> {
    let options = ImportOptions {
        overwrite,
        ..ImportOptions::default()
    };
    let stored_draw = &file::parse_file(FINAL_FILE.as_bytes())?[0];
    let stored = merge::merge_draw(None, stored_draw, &options, Utc::now())?.matchday;
    for draw in file::parse_file(bytes)? {
        for before in [None, Some(&stored)] {
            let merged = merge::merge_draw(before, &draw, &options, Utc::now())?;
            MatchdayReport::new(before, &merged.matchday, merged.differences);
        }
    }
    Ok(())
}

fn is_accepted_or_refused(outcome: &ApiResult<()>) -> bool {
    match outcome {
        Ok(()) => true,
        Err(ApiError::Rejected { status, .. }) => status.is_client_error(),
        Err(_) => false,
    }
}

fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(map) => map
            .iter()
            .map(|(key, child)| (key.clone(), child))
            .collect(),
        Value::Array(items) => (0..)
            .map(|index: usize| index.to_string())
            .zip(items)
            .collect(),
        _ => Vec::new(),
    };
    let nested = children
        .iter()
        .flat_map(|(key, child)| list_pointers(child, &format!("{pointer}/{key}")));
    nested.chain([pointer.to_owned()]).collect()
}

fn generate_value() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(vec![
            json!(null),
            json!([]),
            json!({}),
            json!(true),
            json!(1e300),
            json!("\0")
        ]),
        any::<i64>().prop_map(Value::from),
        any::<String>().prop_map(Value::from),
        "[0-9]{0,20}[,. -]{0,2}[0-9MX]{0,5}".prop_map(Value::from),
        "[+-]?[0-9]{1,6}-[01][0-9]-[0-3][0-9] [0-2][0-9]:00:[0-6]0".prop_map(Value::from),
    ]
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 512,
        rng_seed: RngSeed::Fixed(15),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn a_file_with_a_replaced_value_never_panics(
        file in select(vec![FINAL_FILE, ON_SALE_FILE]),
        index: Index,
        value in generate_value(),
        overwrite: bool,
    ) {
        let mut document: Value = serde_json::from_str(file).unwrap();
        let pointers = list_pointers(&document, "");
        *document.pointer_mut(index.get::<String>(&pointers)).unwrap() = value;

        prop_assert!(is_accepted_or_refused(&merge_file(document.to_string().as_bytes(), overwrite)));
    }

    #[test]
    fn a_file_with_replaced_bytes_never_panics(edits in prop::collection::vec(any::<(Index, u8)>(), 1..4)) {
        let mut bytes = FINAL_FILE.as_bytes().to_vec();
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }

        prop_assert!(is_accepted_or_refused(&merge_file(&bytes, false)));
    }
}
