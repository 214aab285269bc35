use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::*;

const IMPORT_PATH: &str = "/v1/admin/imports/football-data";
const RESULT: &str = "SP1,18/10/2025,Betis,Ath Madrid,2,1,2.5,3.2,2.9";
const FIXTURE: &str = "SP1,18/10/2025,Betis,Ath Madrid,,,2.5,3.2,2.9";

fn build_file(rows: &[&str]) -> String {
    format!(
        "Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,AvgH,AvgD,AvgA\r\n{}\r\n",
        rows.join("\r\n")
    )
}

impl ApiClient {
    /// Each row is `Div,Date,HomeTeam,AwayTeam`, then optionally `FTHG,FTAG,AvgH,AvgD,AvgA`.
    pub async fn import_league_rows(&self, rows: &[&str]) -> Value {
        self.upload_file(IMPORT_PATH, build_file(rows))
            .await
            .expect_status(200)
    }
}

fn build_report(created_count: u32, updated_count: u32, unchanged_count: u32) -> Value {
    json!({
        "createdCount": created_count,
        "updatedCount": updated_count,
        "unchangedCount": unchanged_count,
        "unmatchedTeams": [],
    })
}

#[tokio::test]
async fn import_requires_an_admin_key() {
    let server = TestServer::start().await;

    let request = server
        .build_request(Method::POST, IMPORT_PATH)
        .body(build_file(&[RESULT]));

    send_request(request)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn importing_twice_duplicates_nothing() {
    let server = TestServer::start().await;
    let rows = [RESULT, "SP2,19/10/2025,Eibar,Cadiz,0,0"];

    assert_eq!(
        server.import_league_rows(&rows).await,
        build_report(2, 0, 0)
    );
    assert_eq!(
        server.import_league_rows(&rows).await,
        build_report(0, 0, 2)
    );
    assert_eq!(server.database.count_rows("league_matches").await, 2);
}

#[tokio::test]
async fn concurrent_imports_of_one_file_duplicate_nothing() {
    let server = TestServer::start().await;

    join_all((0..4).map(|_| server.import_league_rows(&[RESULT]))).await;

    assert_eq!(server.database.count_rows("league_matches").await, 1);
}

#[tokio::test]
async fn dry_run_reports_the_changes_and_saves_nothing() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(&format!("{IMPORT_PATH}?dryRun=true"), build_file(&[RESULT]))
        .await;

    assert_eq!(response.expect_status(200), build_report(1, 0, 0));
    assert_eq!(server.database.count_rows("league_matches").await, 0);
}

#[tokio::test]
async fn an_invalid_row_rejects_the_whole_file_and_names_its_line() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(
            IMPORT_PATH,
            build_file(&[RESULT, "SP2,19/10/2025,Eibar,Cadiz,x,0"]),
        )
        .await;

    response.assert_problem(400, "invalid_request");
    assert_eq!(
        response.body["detail"],
        "line 3: FTHG \"x\" is not a number"
    );
    assert_eq!(server.database.count_rows("league_matches").await, 0);
}

#[tokio::test]
async fn a_match_repeated_with_another_score_rejects_the_file() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(
            IMPORT_PATH,
            build_file(&[RESULT, &RESULT.replace(",2,1,", ",0,1,")]),
        )
        .await;

    let problem = response.expect_status(400);
    assert_eq!(
        problem["detail"],
        "line 3: the match of line 2 is repeated with other values"
    );
}

#[tokio::test]
async fn date_order_settles_an_ambiguous_date() {
    let server = TestServer::start().await;
    let file = build_file(&["SP1,10/3/2025,Betis,Celta,1,0"]);

    server
        .upload_file(&format!("{IMPORT_PATH}?dateOrder=monthFirst"), file)
        .await
        .expect_status(200);

    assert_eq!(
        server
            .database
            .count_rows("league_matches WHERE date = '2025-10-03'")
            .await,
        1
    );
}

#[tokio::test]
async fn unknown_teams_are_reported_once_each() {
    let server = TestServer::start().await;

    let report = server
        .import_league_rows(&["E0,18/10/2025,Leeds,Fulham", "E0,25/10/2025,Fulham,Betis"])
        .await;

    assert_eq!(report["unmatchedTeams"], json!(["Fulham", "Leeds"]));
}

#[tokio::test]
async fn a_corrected_score_replaces_the_stored_one() {
    let server = TestServer::start().await;
    server.import_league_rows(&[RESULT]).await;

    let report = server
        .import_league_rows(&[&RESULT.replace(",2,1,", ",3,1,")])
        .await;

    assert_eq!(report, build_report(0, 1, 0));
    assert_eq!(
        server
            .database
            .count_rows("league_matches WHERE home_goals = 3")
            .await,
        1
    );
}

#[tokio::test]
async fn the_result_of_a_postponed_match_replaces_its_fixture() {
    let server = TestServer::start().await;
    server.import_league_rows(&[FIXTURE]).await;

    let report = server
        .import_league_rows(&[&RESULT.replace("18/10/2025", "25/02/2026")])
        .await;

    assert_eq!(report, build_report(0, 1, 0));
    assert_eq!(server.database.count_rows("league_matches").await, 1);
}

#[tokio::test]
async fn a_second_meeting_in_a_foreign_league_is_another_match() {
    let server = TestServer::start().await;
    server
        .import_league_rows(&["SC0,18/10/2025,Celtic,Hearts,1,0"])
        .await;

    let report = server
        .import_league_rows(&["SC0,25/02/2026,Celtic,Hearts,2,2"])
        .await;

    assert_eq!(report["createdCount"], 1);
}

#[tokio::test]
async fn an_old_fixtures_file_removes_no_result() {
    let server = TestServer::start().await;
    server.import_league_rows(&[RESULT]).await;

    assert_eq!(
        server.import_league_rows(&[FIXTURE]).await,
        build_report(0, 0, 1)
    );
}

#[tokio::test]
async fn a_result_without_odds_keeps_the_odds_of_its_fixture() {
    let server = TestServer::start().await;
    server.import_league_rows(&[FIXTURE]).await;

    server
        .import_league_rows(&["SP1,18/10/2025,Betis,Ath Madrid,2,1"])
        .await;

    let condition = "league_matches WHERE home_goals = 2 AND home_odds = 2.5";
    assert_eq!(server.database.count_rows(condition).await, 1);
}

#[tokio::test]
async fn another_spelling_of_a_team_is_the_same_match() {
    let server = TestServer::start().await;
    server.import_league_rows(&[RESULT]).await;

    let report = server
        .import_league_rows(&[&RESULT.replace("Ath Madrid", "Atlético de Madrid")])
        .await;

    assert_eq!(report, build_report(0, 0, 1));
}
