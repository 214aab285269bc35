use reqwest::Method;

use super::*;

#[tokio::test]
async fn repeated_put_with_nanosecond_times_is_the_same_coupon() {
    let (server, token) = start_server().await;
    let id = Uuid::new_v4();
    let body = build_coupon(json!({ "updatedAt": "2020-01-01T11:00:00.123456789+01:00" }));
    let created = server
        .put_coupon(&token, id, &body)
        .await
        .expect_status(200);

    let repeated = server
        .put_coupon(&token, id, &body)
        .await
        .expect_status(200);

    assert_eq!(repeated, created);
}

#[tokio::test]
async fn late_arrival_of_a_timely_coupon_is_accepted_and_recorded() {
    let (server, token) = start_server().await;
    server.publish_closed_matchday().await;

    server.create_coupon(&token, json!({})).await;

    let late_rows = "coupons JOIN matchday_terms USING (matchday_id) WHERE received_at > closes_at";
    assert_eq!(server.database.count_rows(late_rows).await, 1);
}

#[tokio::test]
async fn refused_and_repeated_writes_use_no_revision() {
    let (server, token) = start_server().await;
    let id = server.create_coupon(&token, json!({})).await;

    server
        .put_coupon(&token, id, &build_coupon(json!({})))
        .await
        .expect_status(200);
    server
        .delete_coupon(&token, id, 0)
        .await
        .assert_problem(409, "revision_conflict");

    assert_eq!(
        server
            .database
            .count_rows("accounts WHERE coupon_revision = 1")
            .await,
        1
    );
}

#[tokio::test]
async fn delete_that_overtakes_its_create_leaves_no_coupon() {
    let (server, token) = start_server().await;
    let id = Uuid::new_v4();
    server.delete_coupon(&token, id, 0).await.expect_status(204);

    let response = server
        .put_coupon(&token, id, &build_coupon(json!({})))
        .await;

    response.assert_problem(409, "coupon_deleted");
}

#[tokio::test]
async fn tombstone_keeps_no_content() {
    let (server, token) = start_server().await;
    let id = server.create_coupon(&token, json!({})).await;

    server.delete_coupon(&token, id, 1).await.expect_status(204);

    assert_eq!(
        server
            .database
            .count_rows("coupons WHERE content IS NOT NULL")
            .await,
        0
    );
}

#[tokio::test]
async fn another_account_cannot_read_overwrite_or_delete_a_coupon() {
    let (server, token) = start_server().await;
    let id = server
        .create_coupon(&token, json!({ "name": "Mine" }))
        .await;
    let path = format!("/v1/coupons/{id}");
    let other_token = server.database.create_session(OTHER_EMAIL).await;

    server
        .send_with_token(Method::GET, &path, &other_token)
        .await
        .assert_problem(404, "not_found");
    let overwrite = build_coupon(json!({ "name": "Theirs", "baseRevision": 1 }));
    server
        .put_coupon(&other_token, id, &overwrite)
        .await
        .expect_status(200);
    server
        .delete_coupon(&other_token, id, 1)
        .await
        .expect_status(204);

    let coupon = server
        .send_with_token(Method::GET, &path, &token)
        .await
        .expect_status(200);
    assert_eq!(
        (&coupon["name"], &coupon["revision"]),
        (&json!("Mine"), &json!(1))
    );
}
