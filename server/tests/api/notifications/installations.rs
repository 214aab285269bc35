//! The installation routes.

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::setup::*;
use crate::harness::*;

const UNBOUND_INSTALLATIONS: &str = "installations WHERE session_id IS NULL";

async fn delete_installation(server: &ApiClient, id: Uuid) -> TestResponse {
    send_request(server.build_request(Method::DELETE, &format!("/v1/installations/{id}"))).await
}

#[tokio::test]
async fn put_replaces_the_token_of_an_installation() {
    let server = PushServer::start().await;
    server.publish_closed_matchday().await;
    let id = server.subscribe("old-token", &["finals"]).await;
    server
        .put_installation(id, &build_installation(TOKEN, &["finals"]))
        .await
        .expect_status(204);
    server.finish_match(1, 0).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn device_token_belongs_to_one_installation_under_concurrent_puts() {
    let server = TestServer::start().await;
    let body = build_installation(TOKEN, &["finals"]);
    join_all((0..8).map(|_| server.register_installation(&body))).await;
    assert_eq!(server.database.count_rows("installations").await, 1);
}

#[tokio::test]
async fn delete_is_repeatable_and_removes_only_that_installation() {
    let server = PushServer::start_in_play().await;
    let id = server.subscribe("deleted", &["finals"]).await;
    delete_installation(&server, id).await.expect_status(204);
    delete_installation(&server, id).await.expect_status(204);
    server.finish_match(1, 0).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn creation_is_limited_per_ip_address_and_an_update_is_not() {
    let server = TestServer::start().await;
    let body = build_installation(TOKEN, &["finals"]);
    let mut id = Uuid::nil();
    for _ in 0..100 {
        id = server.register_installation(&body).await;
    }
    server
        .put_installation(Uuid::new_v4(), &body)
        .await
        .assert_problem(429, "rate_limited");
    server.put_installation(id, &body).await.expect_status(204);
}

#[tokio::test]
async fn invalid_input_is_refused_with_its_field() {
    let server = TestServer::start().await;
    let cases = [
        ("deviceToken", json!(""), "deviceToken"),
        ("deviceToken", json!("a\0b"), "deviceToken"),
        ("deviceToken", json!("a/b?c"), "deviceToken"),
        ("deviceToken", json!("a".repeat(1025)), "deviceToken"),
        ("platform", json!("web"), "platform"),
        ("language", json!("fr"), "language"),
        (
            "couponMatchdayIds",
            json!(["2026-27-1", "x"]),
            "couponMatchdayIds[1]",
        ),
        (
            "couponMatchdayIds",
            json!(vec![MATCHDAY_ID; 2001]),
            "couponMatchdayIds",
        ),
        ("preferences", json!({}), "preferences.jackpot"),
    ];
    for (name, value, expected_field) in cases {
        let mut body = build_installation(TOKEN, &[]);
        body[name] = value;
        server
            .put_installation(Uuid::new_v4(), &body)
            .await
            .assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn unknown_session_token_is_refused() {
    let server = TestServer::start().await;
    let request =
        server.build_installation_request(Uuid::new_v4(), &build_installation(TOKEN, &[]));
    send_request(request.bearer_auth("unknown"))
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn installation_id_is_never_logged() {
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::start_on(&database, &[("RUST_LOG", "debug")]).await;
    let body = build_installation(TOKEN, &["finals"]);
    let id = server.register_installation(&body).await;
    server
        .put_installation(id, &json!({}))
        .await
        .expect_status(400);
    let statement = "ALTER TABLE installations ADD CHECK (false) NOT VALID";
    sqlx::query(statement)
        .execute(&database.pool)
        .await
        .unwrap();
    server.put_installation(id, &body).await.expect_status(500);
    delete_installation(&server, id).await.expect_status(204);
    server.terminate().await;

    let log = server.read_log();
    assert!(log.contains("/v1/installations/{id}"), "log: {log}");
    assert!(!log.contains(&id.to_string()), "log: {log}");
}

#[tokio::test]
async fn signing_out_unbinds_the_installation() {
    let server = TestServer::start().await;
    let session_token = server.database.create_session(EMAIL).await;
    let request =
        server.build_installation_request(Uuid::new_v4(), &build_installation(TOKEN, &[]));
    send_request(request.bearer_auth(&session_token))
        .await
        .expect_status(204);
    assert_eq!(server.database.count_rows(UNBOUND_INSTALLATIONS).await, 0);

    server.sign_out(&session_token).await.expect_status(204);

    assert_eq!(server.database.count_rows(UNBOUND_INSTALLATIONS).await, 1);
}

#[tokio::test]
async fn put_during_a_sign_out_stores_an_unbound_installation() {
    let server = TestServer::start().await;
    let session_token = server.database.create_session(EMAIL).await;
    let sign_out = server.database.hold_locks("DELETE FROM sessions").await;
    let request =
        server.build_installation_request(Uuid::new_v4(), &build_installation(TOKEN, &[]));

    let (response, ()) = tokio::join!(send_request(request.bearer_auth(&session_token)), async {
        server.database.wait_for_blocked_queries(1).await;
        sign_out.commit().await.unwrap();
    });

    response.expect_status(204);
    assert_eq!(server.database.count_rows(UNBOUND_INSTALLATIONS).await, 1);
}
