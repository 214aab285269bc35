use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::imports::football_data::merge::plan_import;
use crate::insights::aliases::TeamAliases;

const FILE: &str = "\u{feff}Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,FTR,B365H,B365D,B365A,AvgH,AvgD,AvgA,AvgCH\r\n\
    SP1,03/10/2025,Betis,Ath Madrid,2,1,H,2.5,3.2,2.9,2.45,3.3,2.95,9.5\r\n\
    SP1,18/10/2025,Getafe,Celta,,,,2.1,3.1,3.8,,,,\r\n";

fn parse(text: &str) -> Vec<LeagueMatch> {
    parse_matches(text.as_bytes(), None)
        .unwrap()
        .into_iter()
        .map(|parsed| parsed.data)
        .collect()
}

fn get_error(text: &str) -> String {
    parse_matches(text.as_bytes(), None)
        .unwrap_err()
        .to_string()
}

#[test]
fn reads_a_result_with_its_average_odds() {
    let expected = LeagueMatch {
        division: "SP1".into(),
        date: "2025-10-03".parse().unwrap(),
        home_team: "Betis".into(),
        away_team: "Ath Madrid".into(),
        score: Some(Score { home: 2, away: 1 }),
        odds: Some(Odds([2.45, 3.3, 2.95])),
    };
    assert_eq!(parse(FILE)[0], expected);
}

#[test]
fn uses_bet365_odds_when_the_average_is_empty() {
    assert_eq!(parse(FILE)[1].odds, Some(Odds([2.1, 3.1, 3.8])));
}

#[test]
fn ignores_closing_odds() {
    let file = "Div,Date,HomeTeam,AwayTeam,AvgCH,AvgCD,AvgCA\nSP1,18/10/2025,Getafe,Celta,2,3,4\n";
    assert_eq!(parse(file)[0].odds, None);
}

#[test]
fn a_file_saved_again_gives_the_same_matches() {
    let variants = [
        FILE.replace(',', ";").replace('.', ","),
        FILE.replace(',', "\t"),
        format!("{FILE}Total,,,,2,1\r\nSource: league office"),
        FILE.replace("\r\n", "\r"),
        FILE.replace("\r\n", ",,\n\n,,,,\n"),
        FILE.replace("HomeTeam", " home team ")
            .replace("FTHG", "fthg"),
        FILE.replace('\u{feff}', "Liga 2025-26, results\r\n\r\n"),
        FILE.replace("03/10/2025", "10/3/2025")
            .replace("18/10/2025", "10/18/2025"),
        FILE.replace("Ath Madrid,2,1", "\"Ath\u{a0}Madrid \",2.0,1.0"),
    ];
    for variant in variants {
        assert_eq!(parse(&variant), parse(FILE), "{variant:?}");
    }
}

#[test]
fn a_second_header_applies_to_the_rows_below_it() {
    let file = format!("{FILE}AwayTeam,HomeTeam,Date,Div\nEibar,Cadiz,19/10/2025,SP2\n");
    assert_eq!(parse(&file)[2].home_team, "Cadiz");
}

#[test]
fn an_error_names_the_line_and_the_cause() {
    let cases = [
        ("Div,", "League,", "line 1: the header has no Div column"),
        (
            "AvgCH",
            "AvgH",
            "line 2: the header has more than one AvgH column",
        ),
        (
            "2,1,H",
            "1,2,H",
            "line 2: FTR \"H\" disagrees with FTHG and FTAG",
        ),
        (
            "2,1,H",
            "2,,H",
            "line 2: FTHG and FTAG must both be filled or both be empty",
        ),
        (
            "2,1,H",
            "2.5,1,H",
            "line 2: FTHG \"2.5\" is not a goal count from 0 to 99",
        ),
        (
            "2.45",
            "2,45",
            "line 2: the row has 15 cells and the header has 14",
        ),
        ("2.45", "02-may", "line 2: AvgH \"02-may\" is not a number"),
        (
            "2.45",
            "245",
            "line 2: AvgH, AvgD and AvgA [245.0, 3.3, 2.95] are not the decimal odds of one match",
        ),
        ("Getafe", "", "line 3: HomeTeam is empty"),
        (
            "Getafe",
            "Get\0afe",
            "line 3: HomeTeam \"Get\\0afe\" is not a team name of up to 60 characters",
        ),
        (
            "18/10/2025",
            "32/10/2025",
            "line 3: Date \"32/10/2025\" is not a date such as 31/01/2027",
        ),
        (
            "8,,,,\r\n",
            "",
            "line 3: the file ends in the middle of this row",
        ),
    ];
    for (original, replacement, expected) in cases {
        assert_eq!(
            get_error(&FILE.replacen(original, replacement, 1)),
            expected
        );
    }
}

#[test]
fn refuses_a_row_with_another_delimiter() {
    assert_eq!(
        get_error(&format!("{FILE}SP2;19/10/2025;Eibar;Cadiz\r\n")),
        "line 4: Date is empty"
    );
}

#[test]
fn line_numbers_count_blank_lines() {
    let file = FILE.replace("\r\n", "\r\n\r\n").replace("Getafe", "");
    assert_eq!(get_error(&file), "line 5: HomeTeam is empty");
}

#[test]
fn refuses_dates_in_both_orders() {
    let error = get_error(&FILE.replace("03/10/2025", "10/17/2025"));
    assert!(
        error.starts_with("line 2: Date \"10/17/2025\" has its day and month in another order"),
        "{error}"
    );
}

#[test]
fn ambiguous_dates_need_the_date_order() {
    let file = FILE
        .replace("03/10/2025", "10/3/2025")
        .replace("18/10/2025", "10/4/2025");
    assert!(get_error(&file).starts_with("line 2: Date \"10/3/2025\" is ambiguous"));
    let parsed = parse_matches(file.as_bytes(), Some(DateOrder::MonthFirst)).unwrap();
    assert_eq!(parsed[0].data.date.to_string(), "2025-10-03");
}

#[test]
fn refuses_windows_1252_text() {
    let bytes = [FILE.as_bytes(), b"SP2,19/10/2025,C\xe1diz,Eibar\r\n"].concat();
    let error = parse_matches(&bytes, None).unwrap_err().to_string();
    assert!(
        error.starts_with("line 4: the text is not UTF-8"),
        "{error}"
    );
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 1000, rng_seed: RngSeed::Fixed(15), ..ProptestConfig::default() })]

    #[test]
    fn a_damaged_file_gives_matches_or_an_error_within_the_file(
        edits in prop::collection::vec((any::<prop::sample::Index>(), 0..12usize, "[0-9,;:/.\"\r\n\0eé٣ -]{0,10}|\\PC{0,6}"), 1..4),
    ) {
        let mut bytes = FILE.as_bytes().to_vec();
        for (index, removed_count, inserted) in edits {
            let start = index.index(bytes.len());
            bytes.splice(start..bytes.len().min(start + removed_count), inserted.into_bytes());
        }
        let plan = parse_matches(&bytes, None).and_then(|parsed| plan_import(parsed, &[], &TeamAliases::new(&[])));
        let line_count = bytes.split(|byte| b"\r\n".contains(byte)).count();
        match plan {
            Ok(plan) => prop_assert!(plan.inserted.len() < line_count),
            Err(error) => prop_assert!(error.line_number <= line_count),
        }
    }
}
