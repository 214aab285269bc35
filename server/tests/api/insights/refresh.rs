use reqwest::Method;

use super::*;

async fn get_status_with_etag(client: &ApiClient, earlier: &TestResponse) -> u16 {
    let request = client
        .build_request(Method::GET, INSIGHTS_PATH)
        .header("if-none-match", &earlier.headers["etag"]);
    send_request(request).await.status
}

#[tokio::test]
async fn a_replica_that_starts_later_accepts_the_same_etag() {
    let server = start_with_results().await;
    let earlier = server.get(INSIGHTS_PATH).await;

    let replica = TestServer::start_on(&server.database, &[]).await;

    assert_eq!(get_status_with_etag(&replica, &earlier).await, 304);
}

#[tokio::test]
async fn an_import_changes_the_etag() {
    let server = start_with_results().await;
    let earlier = server.get(INSIGHTS_PATH).await;

    server.import_league_rows(&[FIXTURE_ROW]).await;

    assert_eq!(get_status_with_etag(&server, &earlier).await, 200);
}

#[tokio::test]
async fn an_import_reaches_a_running_replica() {
    let server = start_with_results().await;
    let replica = TestServer::start_on(&server.database, &[]).await;
    assert_eq!(get_forecast(&replica).await[0], "model");

    server.import_league_rows(&[FIXTURE_ROW]).await;

    wait_until("the replica uses the odds", async || {
        get_forecast(&replica).await[0] == "odds"
    })
    .await;
}

#[tokio::test]
async fn a_replaced_fixture_gets_the_insights_of_its_new_teams() {
    let server = start_with_results().await;
    assert_eq!(get_fields(&server, ["awayForm"]).await, json!(["WD"]));

    server
        .put_matchday(&build_fixture("Real Betis", "Celta"))
        .await
        .expect_status(200);

    assert_eq!(get_fields(&server, ["awayForm"]).await, json!(["LD"]));
}
