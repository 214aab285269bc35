use serde_json::json;

use super::*;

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

    server.delete_account(&token).await.expect_status(204);

    let page = server
        .list_coupons(&other_token, "")
        .await
        .expect_status(200);
    assert_eq!(list_coupon_ids(&page), [id]);
}
