use futures_util::future::join_all;
use quince_server::rate_limit::delete_expired_counters;
use reqwest::Method;
use serde_json::json;

use super::*;

const ONE_CODE_PER_IP: (&str, &str) = ("SIGN_IN_CODES_PER_IP_PER_HOUR", "1");

fn get_retry_after(response: &TestResponse) -> u64 {
    response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

async fn request_code_for(client: &ApiClient, email: &str, forwarded_for: &str) -> TestResponse {
    let request = client
        .build_request(Method::POST, "/v1/auth/codes")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": email }));
    send_request(request).await
}

/// Uses up the day's 20 failures on four codes.
async fn exhaust_failures(server: &TestServer, inbox: &SmtpInbox) {
    for _ in 0..4 {
        submit_wrong_codes(server, &receive_code(server, inbox).await, 5).await;
        server.database.advance_expiry_clock("1 minute").await;
    }
}

#[tokio::test]
async fn second_code_within_a_minute_is_refused_on_every_replica() {
    let (server, inbox) = start_server().await;
    let replica = TestServer::start_on(&server.database, &[]).await;
    receive_code(&server, &inbox).await;

    let response = replica.request_code(EMAIL).await;

    response.assert_problem(429, "rate_limited");
    assert!((1..=60).contains(&get_retry_after(&response)));
}

#[tokio::test]
async fn parallel_requests_send_one_code() {
    let (server, inbox) = start_server().await;

    join_all((0..10).map(|_| server.request_code(EMAIL))).await;

    assert_eq!(inbox.count_messages(), 1);
}

#[tokio::test]
async fn refused_requests_keep_the_code_and_use_no_allowance() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    for _ in 0..5 {
        server.request_code(EMAIL).await.expect_status(429);
    }

    server.verify_code(EMAIL, &code).await.expect_status(200);
    server.database.advance_expiry_clock("1 minute").await;
    server.request_code(EMAIL).await.expect_status(202);
}

#[tokio::test]
async fn sixth_code_within_an_hour_is_refused() {
    let (server, inbox) = start_server().await;
    for _ in 0..5 {
        receive_code(&server, &inbox).await;
        server.database.advance_expiry_clock("1 minute").await;
    }

    let response = server.request_code(EMAIL).await;

    response.assert_problem(429, "rate_limited");
    assert!(get_retry_after(&response) > 60);
}

#[tokio::test]
async fn new_code_does_not_reset_twenty_failures() {
    let (server, inbox) = start_server().await;
    exhaust_failures(&server, &inbox).await;

    let code = receive_code(&server, &inbox).await;

    server
        .verify_code(EMAIL, &code)
        .await
        .assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn failures_expire_after_a_day() {
    let (server, inbox) = start_server().await;
    exhaust_failures(&server, &inbox).await;

    server.database.advance_expiry_clock("1 day").await;

    let code = receive_code(&server, &inbox).await;
    server.verify_code(EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn successful_sign_in_is_not_a_failure() {
    let (server, inbox) = start_server().await;

    sign_in(&server, &inbox).await;

    let failures = "rate_limits WHERE name LIKE 'wrong codes%' AND event_count > 0";
    assert_eq!(server.database.count_rows(failures).await, 0);
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let (server, _inbox) = start_server_with(&[ONE_CODE_PER_IP]).await;
    request_code_for(&server, EMAIL, "192.0.2.1")
        .await
        .expect_status(202);

    let response = request_code_for(&server, OTHER_EMAIL, "192.0.2.2").await;

    response.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_address_counts_behind_a_trusted_proxy() {
    let (server, _inbox) =
        start_server_with(&[ONE_CODE_PER_IP, ("TRUSTED_PROXY", "127.0.0.1/32")]).await;
    request_code_for(&server, EMAIL, "192.0.2.1")
        .await
        .expect_status(202);

    request_code_for(&server, OTHER_EMAIL, "192.0.2.1")
        .await
        .expect_status(429);
    request_code_for(&server, OTHER_EMAIL, "192.0.2.2")
        .await
        .expect_status(202);
}

#[tokio::test]
async fn cleanup_deletes_only_expired_counters() {
    let (server, inbox) = start_server().await;
    receive_code(&server, &inbox).await;
    server.database.advance_expiry_clock("1 minute").await;

    delete_expired_counters(server.state().clone())
        .await
        .unwrap();

    assert_eq!(
        server
            .database
            .count_rows("rate_limits WHERE expires_at <= now()")
            .await,
        0
    );
    assert_eq!(server.database.count_rows("rate_limits").await, 2);
}
