use reqwest::Method;

use super::*;

const ALIASES_PATH: &str = "/v1/admin/team-aliases";

async fn put_alias(client: &ApiClient, alias: &str, team: &str) -> TestResponse {
    client
        .put_as_admin(&format!("{ALIASES_PATH}/{alias}"), &json!({ "team": team }))
        .await
}

#[tokio::test]
async fn alias_routes_require_an_admin_key() {
    let server = TestServer::start().await;

    for (method, suffix) in [
        (Method::GET, ""),
        (Method::PUT, "/Atleti"),
        (Method::DELETE, "/Atleti"),
    ] {
        let request = server.build_request(method, &format!("{ALIASES_PATH}{suffix}"));
        send_request(request)
            .await
            .assert_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_womens_team_never_gets_the_mens_data() {
    let server = start_with_fixture("Betis (f)", "At. Madrid (f)").await;

    server
        .import_league_rows(&[RESULT_ROWS[0], FIXTURE_ROW])
        .await;

    assert_eq!(list_insights(&server).await, json!([]));
}

#[tokio::test]
async fn a_womens_name_cannot_be_an_alias_of_a_mens_team() {
    let server = TestServer::start().await;

    put_alias(&server, "Eibar (f)", "Eibar")
        .await
        .assert_invalid_field("team");
}

#[tokio::test]
async fn insights_need_both_teams_resolved() {
    let server = start_with_fixture("Andorra", "Serbia").await;

    server
        .import_league_rows(&["SP2,14/11/2026,Andorra,Eibar,1,0"])
        .await;

    assert_eq!(list_insights(&server).await, json!([]));
}

#[tokio::test]
async fn aliases_apply_to_a_file_that_was_imported_before_them() {
    let server = start_with_fixture("Manchester City", "Fulham").await;
    server
        .import_league_rows(&["E0,21/11/2026,Man City,Fulham,,,1.9,3.8,3.8"])
        .await;

    put_alias(&server, "Man City", "Manchester City")
        .await
        .expect_status(200);
    put_alias(&server, "Fulham", "Fulham")
        .await
        .expect_status(200);

    assert_eq!(get_forecast(&server).await, json!(["odds", 50, 25, 25]));
}

#[tokio::test]
async fn ratings_of_different_countries_give_no_forecast() {
    let server = start_with_fixture("Betis", "Fulham").await;
    server
        .import_league_rows(&[RESULT_ROWS[1], "E0,14/11/2026,Fulham,Leeds,0,1"])
        .await;

    put_alias(&server, "Fulham", "Fulham")
        .await
        .expect_status(200);

    assert_eq!(
        get_fields(&server, ["awayForm", "source"]).await,
        json!(["L", null])
    );
}

#[tokio::test]
async fn an_alias_is_listed_under_the_display_name_of_its_team() {
    let server = TestServer::start().await;

    put_alias(&server, "Atleti", "ath madrid")
        .await
        .expect_status(200);

    let list = send_request(server.build_admin_request(Method::GET, ALIASES_PATH))
        .await
        .expect_status(200);
    assert_eq!(
        list,
        json!({ "aliases": [{ "alias": "Atleti", "team": "At. Madrid" }] })
    );
}

#[tokio::test]
async fn deleting_an_alias_removes_its_insights() {
    let server = start_with_fixture("Betis", "Atleti").await;
    server.import_league_rows(&[FIXTURE_ROW]).await;
    put_alias(&server, "Atleti", "At. Madrid")
        .await
        .expect_status(200);
    assert_eq!(get_forecast(&server).await[0], "odds");

    let request = server.build_admin_request(Method::DELETE, &format!("{ALIASES_PATH}/Atleti"));
    send_request(request).await.expect_status(204);

    assert_eq!(list_insights(&server).await, json!([]));
}
