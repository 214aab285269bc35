use serde_json::json;

use crate::harness::*;

async fn start_process(overrides: &[(&str, &str)]) -> ServerProcess {
    ServerProcess::start_on(&TestDatabase::create().await, overrides).await
}

#[tokio::test]
async fn metrics_count_requests_by_route_on_the_private_address_only() {
    let server = start_process(&[("METRICS_ADDRESS", "127.0.0.1:0")]).await;
    server.get("/v1/matchdays/current").await.expect_status(200);
    server
        .get("/v1/matchdays/2026-27-5")
        .await
        .expect_status(404);

    let metrics = server.scrape_metrics().await;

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
        server.scrape_metrics().await.contains("quince_sockets 1")
    })
    .await;
    drop(socket);
    wait_until("the gauge is 0", async || {
        server.scrape_metrics().await.contains("quince_sockets 0")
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

    let log = server.parse_log();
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
