use flate2::read::GzDecoder;
use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::*;

const CURRENT_PATH: &str = "/v1/matchdays/current";
const CACHED_PATHS: [&str; 3] = [CURRENT_PATH, "/v1/matchdays", "/v1/matchdays/2026-27-1"];

fn list_ids(body: &Value) -> Vec<&str> {
    let matchdays = body["matchdays"].as_array().unwrap();
    matchdays
        .iter()
        .map(|matchday| matchday["id"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn current_is_empty_before_any_publication() {
    let server = TestServer::start().await;

    assert_eq!(
        server.get(CURRENT_PATH).await.expect_status(200),
        json!({ "matchdays": [] })
    );
}

#[tokio::test]
async fn current_has_the_latest_finished_those_in_play_and_those_on_sale() {
    let server = TestServer::start().await;
    for (number, hours) in [(1, -300), (2, -200), (3, -1), (4, 100), (5, 300)] {
        let mut body = build_matchday(number, add_hours_to_now(hours));
        body["opensAt"] = json!(add_hours_to_now(hours - 150));
        server.put_matchday(&body).await.expect_status(200);
    }
    server.finish_all_matches("2026-27-1").await;
    server.finish_all_matches("2026-27-2").await;

    let body = server.get(CURRENT_PATH).await.expect_status(200);

    assert_eq!(list_ids(&body), ["2026-27-2", "2026-27-3", "2026-27-4"]);
}

#[tokio::test]
async fn pages_cover_matchdays_with_equal_closing_times_once() {
    let server = TestServer::start().await;
    let closes_at = add_hours_to_now(-1);
    for number in 1..=4 {
        server
            .put_matchday(&build_matchday(number, closes_at))
            .await
            .expect_status(200);
    }

    let first = server.get("/v1/matchdays?limit=2").await.expect_status(200);
    let cursor = first["nextCursor"].as_str().unwrap();
    let second = server
        .get(&format!("/v1/matchdays?limit=2&cursor={cursor}"))
        .await
        .expect_status(200);

    assert_eq!(list_ids(&first), ["2026-27-4", "2026-27-3"]);
    assert_eq!(list_ids(&second), ["2026-27-2", "2026-27-1"]);
    assert!(second["nextCursor"].is_null());
}

#[tokio::test]
async fn season_filter_still_lists_every_season() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;
    let mut old = build_matchday(9, add_hours_to_now(-9000));
    old["season"] = json!("2025-26");
    server.put_matchday(&old).await.expect_status(200);

    let page = server
        .get("/v1/matchdays?season=2025-26")
        .await
        .expect_status(200);

    assert_eq!(list_ids(&page), ["2025-26-9"]);
    assert_eq!(page["seasons"], json!(["2026-27", "2025-26"]));
}

#[tokio::test]
async fn invalid_list_parameter_is_refused_by_its_name() {
    let server = TestServer::start().await;

    for (name, value) in [
        ("limit", "0"),
        ("limit", "x"),
        ("season", "2026"),
        ("cursor", "%00"),
    ] {
        server
            .get(&format!("/v1/matchdays?{name}={value}"))
            .await
            .assert_invalid_field(name);
    }
}

#[tokio::test]
async fn etag_gives_304_until_the_matchday_changes() {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;

    for (path, goals) in CACHED_PATHS.into_iter().zip(0..) {
        let etag = server.get(path).await.headers["etag"].clone();
        let revalidate = || {
            send_request(
                server
                    .build_request(Method::GET, path)
                    .header("if-none-match", &etag),
            )
        };

        revalidate().await.expect_status(304);
        server
            .put_result(MATCHDAY_ID, 1, &build_score("live", goals, 0))
            .await
            .expect_status(200);
        revalidate().await.expect_status(200);
    }
}

#[tokio::test]
async fn gzip_body_equals_the_plain_one() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;

    for path in CACHED_PATHS {
        let request = server
            .build_request(Method::GET, path)
            .header("accept-encoding", "br, gzip;q=0.8");
        let response = request.send().await.unwrap();

        assert_eq!(response.headers()["content-encoding"], "gzip");
        let bytes = response.bytes().await.unwrap();
        let decoded: Value = serde_json::from_reader(GzDecoder::new(&bytes[..])).unwrap();
        assert_eq!(decoded, server.get(path).await.body);
    }
}

#[tokio::test]
async fn client_that_refuses_gzip_gets_the_plain_body() {
    let server = TestServer::start().await;

    let request = server
        .build_request(Method::GET, CURRENT_PATH)
        .header("accept-encoding", "gzip;q=0");

    assert_eq!(send_request(request).await.body, json!({ "matchdays": [] }));
}
