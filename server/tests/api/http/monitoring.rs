use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::*;

async fn start_process(overrides: &[(&str, &str)]) -> ServerProcess {
    ServerProcess::start_on(&TestDatabase::create().await, overrides).await
}

/// Fails if any line is not a JSON object of its own.
fn parse_log(server: &ServerProcess) -> Vec<Value> {
    server
        .read_log()
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

async fn scrape_metrics(server: &ServerProcess) -> String {
    let log = parse_log(server);
    let address = log
        .iter()
        .find_map(|entry| entry["fields"]["metrics_address"].as_str())
        .unwrap();
    let client = ApiClient::new(address.parse().unwrap(), "");
    let response = client
        .build_request(Method::GET, "/metrics")
        .send()
        .await
        .unwrap();
    response.text().await.unwrap()
}

#[tokio::test]
async fn metrics_count_requests_by_route_on_the_private_address_only() {
    let server = start_process(&[("METRICS_ADDRESS", "127.0.0.1:0")]).await;
    server.get("/v1/matchdays/current").await.expect_status(200);
    server
        .get("/v1/matchdays/2026-27-5")
        .await
        .expect_status(404);

    let metrics = scrape_metrics(&server).await;

    for expected in [
        r#"quince_http_requests_total{route="/v1/matchdays/current",status="200"} 1"#,
        r#"quince_http_requests_total{route="/v1/matchdays/{id}",status="404"} 1"#,
    ] {
        assert!(metrics.contains(expected), "{metrics}");
    }
    server.get("/metrics").await.expect_status(404);
}

#[tokio::test]
async fn socket_gauge_follows_the_open_sockets() {
    let server = start_process(&[("METRICS_ADDRESS", "127.0.0.1:0")]).await;

    let socket = server.open_socket().await.unwrap();
    wait_until("the gauge is 1", async || {
        scrape_metrics(&server).await.contains("quince_sockets 1")
    })
    .await;
    drop(socket);
    wait_until("the gauge is 0", async || {
        scrape_metrics(&server).await.contains("quince_sockets 0")
    })
    .await;
}

#[tokio::test]
async fn refused_text_with_a_line_break_stays_inside_one_log_entry() {
    let server = start_process(&[("RUST_LOG", "quince_server=debug")]).await;
    let forged = "x\"}\n{\"level\":\"ERROR\",\"forged\":true}";

    server
        .put_result(MATCHDAY_ID, 1, &json!({ "state": forged }))
        .await
        .expect_status(400);

    let log = parse_log(&server);
    let mut details = log
        .iter()
        .filter_map(|entry| entry["fields"]["detail"].as_str());
    assert!(details.any(|detail| detail.contains(forged)));
    assert!(log.iter().all(|entry| entry["forged"].is_null()));
}

#[tokio::test]
async fn log_names_the_route_and_neither_the_path_nor_the_key() {
    let server = start_process(&[("RUST_LOG", "debug")]).await;

    server
        .put_prizes("2026-27-42", &json!({ "prizes": "none" }))
        .await
        .expect_status(400);

    let log = server.read_log();
    assert!(log.contains("/v1/admin/matchdays/{id}/prizes"));
    assert!(!log.contains("2026-27-42") && !log.contains(&server.admin_key));
}
