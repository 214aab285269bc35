use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::*;

async fn register_installation(client: &ApiClient, token: &str) {
    let body = json!({
        "deviceToken": Uuid::new_v4(),
        "platform": "ios",
        "language": "en",
        "couponMatchdayIds": [],
        "preferences": {
            "jackpot": true, "finals": true, "onlyMine": false,
            "scrutiny": true, "prizes": true, "closingReminder": true,
        },
    });
    let request = client.build_request(
        Method::PUT,
        &format!("/v1/installations/{}", Uuid::new_v4()),
    );
    send_request(request.bearer_auth(token).json(&body))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn deletion_removes_the_installations_of_every_session() {
    let server = TestServer::start().await;
    let token = server.database.create_session(EMAIL).await;
    register_installation(&server, &token).await;
    register_installation(&server, &server.database.create_session(EMAIL).await).await;

    server.delete_account(&token).await.expect_status(204);

    assert_eq!(server.database.count_rows("installations").await, 0);
}

#[tokio::test]
async fn deletion_keeps_an_installation_that_signed_out() {
    let server = TestServer::start().await;
    let signed_out_token = server.database.create_session(EMAIL).await;
    register_installation(&server, &signed_out_token).await;
    server.sign_out(&signed_out_token).await.expect_status(204);

    let token = server.database.create_session(EMAIL).await;
    server.delete_account(&token).await.expect_status(204);

    assert_eq!(
        server
            .database
            .count_rows("installations WHERE session_id IS NULL")
            .await,
        1
    );
}

#[tokio::test]
async fn deletion_removes_the_coupons_and_sessions() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;
    let token = server.database.create_session(EMAIL).await;
    server.database.create_session(EMAIL).await;
    server.create_coupon(&token, json!({})).await;

    server.delete_account(&token).await.expect_status(204);

    for table in ["accounts", "sessions", "session_tokens", "coupons"] {
        assert_eq!(server.database.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn deletion_keeps_other_accounts() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;
    let token = server.database.create_session(EMAIL).await;
    let other_token = server.database.create_session(OTHER_EMAIL).await;
    let id = server.create_coupon(&other_token, json!({})).await;
    register_installation(&server, &other_token).await;

    server.delete_account(&token).await.expect_status(204);

    let page = server
        .list_coupons(&other_token, "")
        .await
        .expect_status(200);
    assert_eq!(list_coupon_ids(&page), [id]);
    assert_eq!(server.database.count_rows("installations").await, 1);
}
