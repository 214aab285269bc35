mod aliases;
mod refresh;
mod staff;

use serde_json::{Value, json};

use crate::harness::*;

const INSIGHTS_PATH: &str = "/v1/matchdays/2026-27-1/insights";
/// The row of the match that `build_fixture` publishes, with odds of 50%, 25% and 25%.
const FIXTURE_ROW: &str = "SP1,21/11/2026,Betis,Ath Madrid,,,1.9,3.8,3.8";
const RESULT_ROWS: [&str; 4] = [
    "SP1,15/03/2026,Ath Madrid,Betis,3,0",
    "SP1,17/10/2026,Betis,Celta,2,0",
    "SP1,24/10/2026,Ath Madrid,Celta,1,1",
    "SP1,14/11/2026,Getafe,Betis,0,0",
];

/// A matchday whose matches 1 and 15 are `home_team` against `away_team` on 21 November 2026.
fn build_fixture(home_team: &str, away_team: &str) -> Value {
    let mut matchday = build_matchday(1, "2026-11-21T13:00:00Z".parse().unwrap());
    for index in [0, 14] {
        matchday["matches"][index]["homeTeam"] = home_team.into();
        matchday["matches"][index]["awayTeam"] = away_team.into();
    }
    matchday
}

async fn start_with_fixture(home_team: &str, away_team: &str) -> TestServer {
    let server = TestServer::start().await;
    server
        .put_matchday(&build_fixture(home_team, away_team))
        .await
        .expect_status(200);
    server
}

/// Real Betis against At. Madrid, after `RESULT_ROWS`.
async fn start_with_results() -> TestServer {
    let server = start_with_fixture("Real Betis", "At. Madrid").await;
    server.import_league_rows(&RESULT_ROWS).await;
    server
}

async fn list_insights(client: &ApiClient) -> Value {
    client.get(INSIGHTS_PATH).await.expect_status(200)["insights"].take()
}

/// Returns the values of `fields` in the first insight.
async fn get_fields<const N: usize>(client: &ApiClient, fields: [&str; N]) -> Value {
    let insights = list_insights(client).await;
    fields
        .iter()
        .map(|field| insights[0][field].clone())
        .collect()
}

async fn get_forecast(client: &ApiClient) -> Value {
    get_fields(client, ["source", "pctHome", "pctDraw", "pctAway"]).await
}

#[tokio::test]
async fn an_unknown_matchday_has_no_insights_route() {
    let server = TestServer::start().await;

    server
        .get(INSIGHTS_PATH)
        .await
        .assert_problem(404, "not_found");
}

#[tokio::test]
async fn insights_are_absent_without_data() {
    let server = start_with_fixture("Betis", "At. Madrid").await;

    assert_eq!(list_insights(&server).await, json!([]));
}

#[tokio::test]
async fn form_lists_the_outcomes_oldest_first() {
    let server = start_with_results().await;

    assert_eq!(
        get_fields(&server, ["homeForm", "awayForm"]).await,
        json!(["LWD", "WD"])
    );
}

#[tokio::test]
async fn form_holds_the_last_five_results() {
    let server = start_with_results().await;

    server
        .import_league_rows(&[
            "SP1,19/09/2026,Betis,Elche,1,0",
            "SP1,26/09/2026,Girona,Betis,0,1",
            "SP1,03/10/2026,Betis,Levante,1,0",
        ])
        .await;

    assert_eq!(get_fields(&server, ["homeForm"]).await, json!(["WWWWD"]));
}

#[tokio::test]
async fn position_and_points_count_the_season_of_the_match() {
    let server = start_with_results().await;

    let fields = [
        "homePosition",
        "homePoints",
        "homeDivision",
        "awayPosition",
        "awayPoints",
    ];
    assert_eq!(
        get_fields(&server, fields).await,
        json!([1, 4, "SP1", 2, 1])
    );
}

#[tokio::test]
async fn head_to_head_spells_the_teams_as_the_matchday_does() {
    let server = start_with_results().await;

    let meeting = json!({
        "date": "2026-03-15", "homeTeam": "At. Madrid", "awayTeam": "Real Betis", "homeGoals": 3, "awayGoals": 0,
    });
    assert_eq!(
        list_insights(&server).await[0]["headToHead"],
        json!([meeting])
    );
}

#[tokio::test]
async fn percentages_come_from_ratings_without_odds() {
    let server = start_with_results().await;

    let forecast = get_forecast(&server).await;

    assert_eq!(forecast[0], "model");
    assert_eq!(
        (1..=3)
            .map(|index| forecast[index].as_i64().unwrap())
            .sum::<i64>(),
        100
    );
}

#[tokio::test]
async fn odds_take_precedence_over_ratings() {
    let server = start_with_results().await;

    server.import_league_rows(&[FIXTURE_ROW]).await;

    assert_eq!(get_forecast(&server).await, json!(["odds", 50, 25, 25]));
}

#[tokio::test]
async fn odds_need_a_row_within_four_days() {
    let server = start_with_results().await;

    for (date, expected_source) in [("25/11/2026", "odds"), ("26/11/2026", "model")] {
        server
            .import_league_rows(&[&FIXTURE_ROW.replace("21/11/2026", date)])
            .await;

        assert_eq!(get_forecast(&server).await[0], expected_source, "{date}");
    }
}

#[tokio::test]
async fn odds_of_the_reverse_fixture_are_not_used() {
    let server = start_with_results().await;

    server
        .import_league_rows(&["SP1,21/11/2026,Ath Madrid,Betis,,,1.9,3.8,3.8"])
        .await;

    assert_eq!(get_forecast(&server).await[0], "model");
}

#[tokio::test]
async fn the_match_itself_and_later_results_change_nothing() {
    let server = start_with_results().await;
    let before = list_insights(&server).await;

    server
        .import_league_rows(&[
            "SP1,21/11/2026,Betis,Ath Madrid,0,5",
            "SP1,28/11/2026,Elche,Betis,4,0",
        ])
        .await;

    assert_eq!(list_insights(&server).await, before);
}

#[tokio::test]
async fn a_match_played_before_its_announced_kickoff_is_not_in_its_own_form() {
    let server = start_with_results().await;

    server
        .import_league_rows(&["SP1,20/11/2026,Betis,Ath Madrid,0,5"])
        .await;

    assert_eq!(get_fields(&server, ["homeForm"]).await, json!(["LWD"]));
}

#[tokio::test]
async fn the_date_of_the_row_replaces_an_unknown_kickoff() {
    let server = start_with_results().await;
    let mut matchday = build_fixture("Real Betis", "At. Madrid");
    matchday["matches"][0]["kickoff"] = Value::Null;
    server.put_matchday(&matchday).await.expect_status(200);

    server
        .import_league_rows(&[
            "SP1,21/11/2026,Elche,Betis,0,1",
            "SP1,24/11/2026,Betis,Ath Madrid,0,5",
        ])
        .await;

    assert_eq!(get_fields(&server, ["homeForm"]).await, json!(["LWDW"]));
}

#[tokio::test]
async fn a_team_without_a_result_in_the_last_year_gets_no_form_or_forecast() {
    let server = start_with_fixture("Betis", "Numancia").await;

    server
        .import_league_rows(&[RESULT_ROWS[1], "SP2,20/07/2020,Numancia,Tenerife,2,1"])
        .await;

    let fields = get_fields(&server, ["homeForm", "awayForm", "awayPosition", "source"]).await;
    assert_eq!(fields, json!(["W", "", null, null]));
}

#[tokio::test]
async fn only_match_15_gets_goal_percentages() {
    let server = start_with_results().await;

    let insights = list_insights(&server).await;

    assert_eq!(insights[0]["pleno"], Value::Null);
    for side in ["home", "away"] {
        let percentages =
            ["0", "1", "2", "M"].map(|goals| insights[1]["pleno"][side][goals].as_i64().unwrap());
        assert_eq!(percentages.iter().sum::<i64>(), 100);
    }
}
