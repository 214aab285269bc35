mod codes;
mod deletion;
mod deletion_page;
mod limits;
mod mail;
mod sessions;

use serde::Deserialize;

use crate::harness::*;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Tokens {
    session_token: String,
    refresh_token: String,
}

async fn start_server() -> (TestServer, SmtpInbox) {
    start_server_with(&[]).await
}

async fn start_server_with(overrides: &[(&str, &str)]) -> (TestServer, SmtpInbox) {
    let inbox = SmtpInbox::start().await;
    let settings = [&[("SMTP_URL", inbox.url.as_str())], overrides].concat();
    (TestServer::start_with(&settings).await, inbox)
}

/// Requests a code for `EMAIL`, and reads it from the delivered message.
async fn receive_code(client: &ApiClient, inbox: &SmtpInbox) -> String {
    client.request_code(EMAIL).await.expect_status(202);
    inbox.get_last_message().get_code()
}

async fn sign_in(client: &ApiClient, inbox: &SmtpInbox) -> Tokens {
    let code = receive_code(client, inbox).await;
    serde_json::from_value(client.verify_code(EMAIL, &code).await.expect_status(200)).unwrap()
}

fn get_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

async fn submit_wrong_codes(client: &ApiClient, code: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = client.verify_code(EMAIL, get_wrong_code(code)).await;
        response.assert_problem(401, "invalid_code");
    }
}
