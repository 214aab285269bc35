use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn first_sign_in_creates_the_account() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;
    assert_eq!(server.database.count_rows("accounts").await, 0);

    let body = server.verify_code(EMAIL, &code).await.expect_status(200);

    assert_eq!(body["account"]["email"], EMAIL);
    assert_eq!(server.database.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn address_is_trimmed_and_case_insensitive() {
    let (server, inbox) = start_server().await;
    server.database.create_session(EMAIL).await;
    let code = receive_code(&server, &inbox).await;

    server
        .verify_code(" Player@EXAMPLE.com ", &code)
        .await
        .expect_status(200);

    assert_eq!(server.database.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn verify_code_returns_401_when_code_is_reused() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;
    server.verify_code(EMAIL, &code).await.expect_status(200);

    server
        .verify_code(EMAIL, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn verify_code_returns_401_when_code_is_expired() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    server.database.advance_expiry_clock("10 minutes").await;

    server
        .verify_code(EMAIL, &code)
        .await
        .assert_problem(401, "code_expired");
}

#[tokio::test]
async fn verify_code_returns_401_for_the_code_of_another_address() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    server
        .verify_code(OTHER_EMAIL, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn fifth_attempt_can_succeed() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    submit_wrong_codes(&server, &code, 4).await;

    server.verify_code(EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn sixth_attempt_fails_with_the_right_code() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    submit_wrong_codes(&server, &code, 5).await;

    server
        .verify_code(EMAIL, &code)
        .await
        .assert_problem(401, "too_many_attempts");
}

#[tokio::test]
async fn fifty_parallel_guesses_share_five_attempts() {
    let (server, inbox) = start_server().await;
    let replica = TestServer::start_on(&server.database, &[]).await;
    let wrong_code = get_wrong_code(&receive_code(&server, &inbox).await);

    let replicas = [&server, &replica].into_iter().cycle().take(50);
    let responses = join_all(replicas.map(|replica| replica.verify_code(EMAIL, wrong_code))).await;

    let count_problems = |code| {
        responses
            .iter()
            .filter(|response| response.body["code"] == code)
            .count()
    };
    assert_eq!(count_problems("invalid_code"), 5);
    assert_eq!(count_problems("too_many_attempts"), 45);
}

#[tokio::test]
async fn parallel_uses_of_one_code_create_one_session() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;

    join_all((0..10).map(|_| server.verify_code(EMAIL, &code))).await;

    assert_eq!(server.database.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn code_is_unusable_without_the_hmac_key() {
    let (server, inbox) = start_server().await;
    let code = receive_code(&server, &inbox).await;
    let other_key = [("SIGN_IN_HMAC_KEY", "another-key-of-at-least-32-characters")];

    let replica = TestServer::start_on(&server.database, &other_key).await;

    replica
        .verify_code(EMAIL, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn nul_in_the_code_is_a_field_error() {
    let (server, _inbox) = start_server().await;

    server
        .verify_code(EMAIL, "12345\0")
        .await
        .assert_invalid_field("code");
}
