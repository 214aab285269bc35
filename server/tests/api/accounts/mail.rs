use serde_json::json;

use super::*;

async fn receive_text(language: &str) -> String {
    let (server, inbox) = start_server().await;
    let body = json!({ "email": EMAIL, "language": language });
    server
        .post_json("/v1/auth/codes", &body)
        .await
        .expect_status(202);
    inbox.get_last_message().lines.join("\n")
}

#[tokio::test]
async fn code_goes_to_the_normalised_address() {
    let (server, inbox) = start_server().await;

    server
        .request_code(" PLAYER@example.com ")
        .await
        .expect_status(202);

    assert_eq!(inbox.get_last_message().recipients, [EMAIL]);
}

#[tokio::test]
async fn message_is_in_english_on_request() {
    assert!(receive_text("en").await.contains("Your Quince code is"));
}

#[tokio::test]
async fn message_is_in_spanish_on_request() {
    assert!(receive_text("es").await.contains("caduca en 10 minutos"));
}

#[tokio::test]
async fn address_with_markup_quotes_or_line_breaks_sends_nothing() {
    let (server, inbox) = start_server().await;

    for email in [
        "player@example.com\r\nBcc: other@example.com",
        "<b>player</b>@example.com",
        "\"player\"@example.com",
        "play\0er@example.com",
    ] {
        server
            .request_code(email)
            .await
            .assert_invalid_field("email");
    }

    assert_eq!(inbox.count_messages(), 0);
}

#[tokio::test]
async fn unreachable_smtp_server_is_reported() {
    let server = TestServer::start().await;

    server
        .request_code(EMAIL)
        .await
        .assert_problem(502, "mail_failed");
}

#[tokio::test]
async fn refused_message_can_be_retried_at_once() {
    let (server, inbox) = start_server().await;
    inbox.set_refusing(true);
    server
        .request_code(EMAIL)
        .await
        .assert_problem(502, "mail_failed");

    inbox.set_refusing(false);

    server.request_code(EMAIL).await.expect_status(202);
}

#[tokio::test]
async fn log_holds_no_code_token_or_address() {
    let inbox = SmtpInbox::start().await;
    let settings = [("SMTP_URL", inbox.url.as_str()), ("RUST_LOG", "debug")];
    let server = ServerProcess::start_on(&TestDatabase::create().await, &settings).await;

    let tokens = sign_in(&server, &inbox).await;
    server
        .refresh_session(&tokens.refresh_token)
        .await
        .expect_status(200);
    server
        .delete_account(&tokens.session_token)
        .await
        .expect_status(204);
    inbox.set_refusing(true);
    server.request_code(OTHER_EMAIL).await.expect_status(502);

    let log = server.read_log();
    assert!(log.contains("the SMTP server replied 550"));
    for secret in [
        EMAIL,
        OTHER_EMAIL,
        &tokens.session_token,
        &tokens.refresh_token,
    ] {
        assert!(!log.contains(secret), "the log holds {secret}");
    }
    // Whole words only: the digits of a timestamp or a duration may equal the code by chance.
    let code = inbox.get_last_message().get_code();
    let mut words = log.split(|character: char| !character.is_alphanumeric() && character != '.');
    assert!(!words.any(|word| word == code), "the log holds the code");
}
