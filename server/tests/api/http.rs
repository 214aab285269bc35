mod bad_input;
mod monitoring;

use reqwest::Method;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::harness::*;

/// Makes every matchday write wait.
const LOCK_MATCHDAYS: &str = "SELECT FROM matchdays FOR UPDATE";

#[tokio::test]
async fn cors_allows_only_the_configured_origin_and_exposes_the_date() {
    let server = TestServer::start_with(&[("CORS_ORIGINS", "https://app.example.com")]).await;
    let get_from = |origin| {
        send_request(
            server
                .build_request(Method::GET, "/v1/matchdays/current")
                .header("origin", origin),
        )
    };

    let allowed = get_from("https://app.example.com").await.headers;
    let other = get_from("https://other.example.com").await.headers;

    assert_eq!(
        allowed["access-control-allow-origin"],
        "https://app.example.com"
    );
    assert_eq!(
        allowed["access-control-expose-headers"],
        "date,etag,retry-after"
    );
    assert!(allowed.contains_key("date"));
    assert!(!other.contains_key("access-control-allow-origin"));
}

#[tokio::test]
async fn interactive_documentation_is_served_with_bearer_authentication() {
    let server = TestServer::start().await;

    let page = server
        .build_request(Method::GET, "/docs")
        .send()
        .await
        .unwrap();
    let document = server.get("/openapi.json").await.expect_status(200);

    assert!(page.text().await.unwrap().contains("swagger-ui"));
    assert_eq!(
        document["components"]["securitySchemes"]["adminKey"]["scheme"],
        "bearer"
    );
}

#[tokio::test]
async fn request_past_the_timeout_gets_503() {
    let publisher = TestServer::start().await;
    publisher.publish_closed_matchday().await;
    let server =
        TestServer::start_on(&publisher.database, &[("REQUEST_TIMEOUT_SECONDS", "1")]).await;
    let _lock = server.database.hold_locks(LOCK_MATCHDAYS).await;

    let response = server
        .put_result(MATCHDAY_ID, 1, &build_score("live", 1, 0))
        .await;

    response.assert_problem(503, "unavailable");
}

#[tokio::test]
async fn connection_that_never_completes_its_headers_is_closed() {
    let server = TestServer::start_with(&[("IDLE_TIMEOUT_SECONDS", "1")]).await;
    let mut stream = TcpStream::connect(server.address).await.unwrap();

    stream
        .write_all(b"GET /healthz HTTP/1.1\r\n")
        .await
        .unwrap();

    let outcome = tokio::time::timeout(TEST_TIMEOUT, stream.read_to_end(&mut Vec::new())).await;
    assert!(outcome.is_ok());
}

#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::start_on(&database, &[]).await;
    let client = ApiClient::clone(&server);
    client.publish_closed_matchday().await;
    let lock = database.hold_locks(LOCK_MATCHDAYS).await;
    let score = build_score("live", 1, 0);

    let terminate_during_request = async {
        database.wait_for_blocked_queries(1).await;
        let unlock_after_signal = async {
            wait_until("the server stops accepting", async || {
                TcpStream::connect(client.address).await.is_err()
            })
            .await;
            lock.rollback().await.unwrap();
        };
        tokio::join!(server.terminate(), unlock_after_signal).0
    };
    let (response, exit_status) = tokio::join!(
        client.put_result(MATCHDAY_ID, 1, &score),
        terminate_during_request
    );

    response.expect_status(200);
    assert!(exit_status.success());
}
