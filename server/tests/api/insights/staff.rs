use reqwest::Method;

use super::*;

const PERCENTAGES_PATH: &str = "/v1/admin/matchdays/2026-27-1/matches/1/insight";

async fn put_percentages(client: &ApiClient, [home, draw, away]: [f64; 3]) -> TestResponse {
    client
        .put_as_admin(
            PERCENTAGES_PATH,
            &json!({ "pctHome": home, "pctDraw": draw, "pctAway": away }),
        )
        .await
}

#[tokio::test]
async fn percentages_require_an_admin_key() {
    let server = start_with_results().await;

    for method in [Method::PUT, Method::DELETE] {
        send_request(server.build_request(method, PERCENTAGES_PATH))
            .await
            .assert_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn staff_percentages_take_precedence_over_odds_imported_later() {
    let server = start_with_results().await;
    put_percentages(&server, [14.0, 29.0, 57.0])
        .await
        .expect_status(200);

    server.import_league_rows(&[FIXTURE_ROW]).await;

    assert_eq!(get_forecast(&server).await, json!(["staff", 14, 29, 57]));
}

#[tokio::test]
async fn staff_percentages_need_no_league_data() {
    let server = start_with_fixture("España", "Italia").await;

    put_percentages(&server, [60.0, 25.0, 15.0])
        .await
        .expect_status(200);

    assert_eq!(
        get_fields(&server, ["pctHome", "homeForm", "homePosition"]).await,
        json!([60, "", null])
    );
}

#[tokio::test]
async fn staff_percentages_are_rounded_to_sum_to_100() {
    let server = start_with_results().await;

    put_percentages(&server, [33.3, 33.3, 33.3])
        .await
        .expect_status(200);

    assert_eq!(get_forecast(&server).await, json!(["staff", 34, 33, 33]));
}

#[tokio::test]
async fn invalid_percentages_are_refused_with_their_field() {
    let server = start_with_results().await;

    put_percentages(&server, [0.5, 0.3, 0.2])
        .await
        .assert_invalid_field("pctHome");
    put_percentages(&server, [60.0, 50.0, -10.0])
        .await
        .assert_invalid_field("pctAway");
}

#[tokio::test]
async fn deleting_staff_percentages_restores_the_next_source() {
    let server = start_with_results().await;
    put_percentages(&server, [60.0, 25.0, 15.0])
        .await
        .expect_status(200);

    send_request(server.build_admin_request(Method::DELETE, PERCENTAGES_PATH))
        .await
        .expect_status(204);

    assert_eq!(get_forecast(&server).await[0], "model");
}

#[tokio::test]
async fn staff_percentages_do_not_apply_to_a_replacement_fixture() {
    let server = start_with_fixture("España", "Italia").await;
    put_percentages(&server, [60.0, 25.0, 15.0])
        .await
        .expect_status(200);

    server
        .put_matchday(&build_fixture("Malta", "Francia"))
        .await
        .expect_status(200);

    assert_eq!(list_insights(&server).await, json!([]));
}
