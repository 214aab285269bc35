use reqwest::{Method, RequestBuilder};

use super::*;

const PATH: &str = "/delete-account";

async fn read_page(request: RequestBuilder, expected_status: u16) -> String {
    let response = request.send().await.unwrap();
    assert_eq!(response.status(), expected_status);
    response.text().await.unwrap()
}

fn build_submission(client: &ApiClient, language: &str, fields: &[(&str, &str)]) -> RequestBuilder {
    client
        .build_request(Method::POST, &format!("{PATH}?language={language}"))
        .header("content-type", "application/x-www-form-urlencoded")
        .body(serde_urlencoded::to_string(fields).unwrap())
}

/// Submits the first form, and returns the code that it sends.
async fn submit_email(client: &ApiClient, inbox: &SmtpInbox) -> String {
    read_page(build_submission(client, "en", &[("email", EMAIL)]), 200).await;
    inbox.get_last_message().get_code()
}

async fn submit_code(client: &ApiClient, code: &str, expected_status: u16) -> String {
    let fields = [("email", EMAIL), ("code", code)];
    read_page(build_submission(client, "en", &fields), expected_status).await
}

#[tokio::test]
async fn emailed_code_deletes_the_account() {
    let (server, inbox) = start_server().await;
    server.database.create_session(EMAIL).await;
    let code = submit_email(&server, &inbox).await;

    let page = submit_code(&server, &code, 200).await;

    assert!(page.contains("Your account is deleted"));
    assert_eq!(server.database.count_rows("accounts").await, 0);
}

#[tokio::test]
async fn wrong_code_keeps_the_account() {
    let (server, inbox) = start_server().await;
    server.database.create_session(EMAIL).await;
    let code = submit_email(&server, &inbox).await;

    let page = submit_code(&server, get_wrong_code(&code), 401).await;

    assert!(page.contains("That code isn’t right"));
    assert_eq!(server.database.count_rows("accounts").await, 1);
}

#[tokio::test]
async fn page_shares_the_attempt_limit_with_the_api() {
    let (server, inbox) = start_server().await;
    let code = submit_email(&server, &inbox).await;
    submit_wrong_codes(&server, &code, 5).await;

    assert!(
        submit_code(&server, &code, 401)
            .await
            .contains("That code no longer works")
    );
}

#[tokio::test]
async fn address_without_an_account_is_told_so_after_the_code() {
    let (server, inbox) = start_server().await;
    let code = submit_email(&server, &inbox).await;

    assert!(
        submit_code(&server, &code, 200)
            .await
            .contains("Nothing to delete")
    );
}

#[tokio::test]
async fn page_follows_the_browser_language() {
    let server = TestServer::start().await;
    let request = server
        .build_request(Method::GET, PATH)
        .header("accept-language", "es-ES,en;q=0.8");

    assert!(read_page(request, 200).await.contains("Elimina tu cuenta"));
}

#[tokio::test]
async fn message_follows_the_page_language() {
    let (server, inbox) = start_server().await;

    read_page(build_submission(&server, "es", &[("email", EMAIL)]), 200).await;

    assert!(inbox.get_last_message().lines.concat().contains("caduca"));
}

#[tokio::test]
async fn markup_and_quotes_in_the_address_stay_text() {
    let server = TestServer::start().await;
    let email = ("email", "\"><b>&\r\n</b>");

    for fields in [&[email][..], &[email, ("code", "123456")]] {
        let page = read_page(build_submission(&server, "en", fields), 400).await;

        assert!(page.contains("value=\"&quot;&gt;&lt;b&gt;&amp;\r\n&lt;/b&gt;\""));
        assert!(!page.contains("<b>"));
    }
}

#[tokio::test]
async fn oversized_form_gets_413() {
    let server = TestServer::start().await;

    let request = build_submission(&server, "en", &[("email", &"a".repeat(5000))]);

    assert_eq!(send_request(request).await.status, 413);
}
