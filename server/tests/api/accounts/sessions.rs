use quince_server::accounts::delete_expired_credentials;
use reqwest::Method;

use super::*;

async fn exchange_token(client: &ApiClient, refresh_token: &str) -> Tokens {
    serde_json::from_value(
        client
            .refresh_session(refresh_token)
            .await
            .expect_status(200),
    )
    .unwrap()
}

async fn assert_revoked(client: &ApiClient, tokens: &Tokens) {
    client
        .list_coupons(&tokens.session_token, "")
        .await
        .assert_problem(401, "unauthorized");
    client
        .refresh_session(&tokens.refresh_token)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn refresh_is_repeatable_after_a_lost_response() {
    let (server, inbox) = start_server().await;
    let tokens = sign_in(&server, &inbox).await;
    exchange_token(&server, &tokens.refresh_token).await;

    let retried = exchange_token(&server, &tokens.refresh_token).await;

    server
        .list_coupons(&retried.session_token, "")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn only_the_ten_newest_session_tokens_are_valid() {
    let (server, inbox) = start_server().await;
    let first = sign_in(&server, &inbox).await;
    let second = exchange_token(&server, &first.refresh_token).await;

    for _ in 0..9 {
        exchange_token(&server, &first.refresh_token).await;
    }

    server
        .list_coupons(&first.session_token, "")
        .await
        .expect_status(401);
    server
        .list_coupons(&second.session_token, "")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn sign_out_revokes_every_token_of_the_session() {
    let (server, inbox) = start_server().await;
    let tokens = sign_in(&server, &inbox).await;
    let refreshed = exchange_token(&server, &tokens.refresh_token).await;

    server
        .sign_out(&refreshed.session_token)
        .await
        .expect_status(204);

    assert_revoked(&server, &tokens).await;
    assert_revoked(&server, &refreshed).await;
}

#[tokio::test]
async fn sign_out_keeps_the_session_of_another_phone() {
    let server = TestServer::start().await;
    let token = server.database.create_session(EMAIL).await;
    let other_token = server.database.create_session(EMAIL).await;

    server.sign_out(&token).await.expect_status(204);

    server
        .list_coupons(&other_token, "")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn session_expires_after_thirty_days_without_use() {
    let (server, inbox) = start_server().await;
    let tokens = sign_in(&server, &inbox).await;

    server
        .database
        .advance_expiry_clock("30 days 2 hours")
        .await;

    assert_revoked(&server, &tokens).await;
}

#[tokio::test]
async fn use_of_either_token_extends_the_session() {
    let (server, inbox) = start_server().await;
    let tokens = sign_in(&server, &inbox).await;

    server.database.advance_expiry_clock("29 days").await;
    server
        .list_coupons(&tokens.session_token, "")
        .await
        .expect_status(200);
    server.database.advance_expiry_clock("29 days").await;
    server
        .refresh_session(&tokens.refresh_token)
        .await
        .expect_status(200);
    server.database.advance_expiry_clock("29 days").await;

    server
        .list_coupons(&tokens.session_token, "")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn tokens_are_stored_as_hashes() {
    let (server, inbox) = start_server().await;

    let Tokens {
        session_token,
        refresh_token,
    } = sign_in(&server, &inbox).await;

    let hashed_rows = format!(
        "sessions, session_tokens
         WHERE token_hash = sha256('{session_token}') AND refresh_token_hash = sha256('{refresh_token}')"
    );
    assert_eq!(server.database.count_rows(&hashed_rows).await, 1);
}

#[tokio::test]
async fn refresh_token_and_admin_key_are_not_session_tokens() {
    let (server, inbox) = start_server().await;
    let tokens = sign_in(&server, &inbox).await;

    for token in [&tokens.refresh_token, &server.admin_key] {
        server
            .list_coupons(token, "")
            .await
            .assert_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn session_token_is_refused_on_admin_routes() {
    let server = TestServer::start().await;
    let token = server.database.create_session(EMAIL).await;
    let request = server
        .build_request(Method::PUT, &format!("/v1/admin/matchdays/{MATCHDAY_ID}"))
        .bearer_auth(token)
        .json(&build_matchday(1, add_hours_to_now(24)));

    send_request(request)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn nul_in_the_refresh_token_is_refused() {
    let server = TestServer::start().await;

    server
        .refresh_session("\0")
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn cleanup_deletes_only_expired_sessions_and_codes() {
    let (server, inbox) = start_server().await;
    server.database.create_session(OTHER_EMAIL).await;
    server.request_code(OTHER_EMAIL).await.expect_status(202);
    server.database.advance_expiry_clock("31 days").await;
    let token = server.database.create_session(EMAIL).await;
    let code = receive_code(&server, &inbox).await;

    delete_expired_credentials(server.state().clone())
        .await
        .unwrap();

    assert_eq!(server.database.count_rows("sessions").await, 1);
    assert_eq!(server.database.count_rows("sign_in_codes").await, 1);
    server.list_coupons(&token, "").await.expect_status(200);
    server.verify_code(EMAIL, &code).await.expect_status(200);
}
