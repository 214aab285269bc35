use quince_server::sync_epoch::rotate_epoch;

use super::*;

#[tokio::test]
async fn coupons_and_tombstones_share_one_order() {
    let (server, token) = start_server().await;
    let first_id = server.create_coupon(&token, json!({})).await;
    let second_id = server.create_coupon(&token, json!({})).await;
    let deleted_id = Uuid::new_v4();
    server
        .delete_coupon(&token, deleted_id, 0)
        .await
        .expect_status(204);

    let first_page = server
        .list_coupons(&token, "limit=1")
        .await
        .expect_status(200);
    let second_page = server.get_next_page(&token, &first_page).await;

    assert_eq!(list_coupon_ids(&first_page), [first_id]);
    assert_eq!(first_page["deletedIds"], json!([]));
    assert_eq!(list_coupon_ids(&second_page), [second_id]);
    assert_eq!(second_page["deletedIds"], json!([deleted_id]));
}

#[tokio::test]
async fn page_of_large_coupons_ends_near_one_mebibyte() {
    let (server, token) = start_server().await;
    let overrides = json!({ "mode": "multiple", "columns": vec!["1".repeat(14); 5000] });
    let mut ids = Vec::new();
    for _ in 0..15 {
        ids.push(server.create_coupon(&token, overrides.clone()).await);
    }

    let first_page = server.list_coupons(&token, "").await.expect_status(200);
    let second_page = server.get_next_page(&token, &first_page).await;

    assert!(first_page.to_string().len() < 1_100_000);
    assert_eq!(
        (&first_page["hasMore"], &second_page["hasMore"]),
        (&json!(true), &json!(false))
    );
    assert_eq!(
        [list_coupon_ids(&first_page), list_coupon_ids(&second_page)].concat(),
        ids
    );
}

#[tokio::test]
async fn new_sync_epoch_reports_the_revision_at_the_restore() {
    let (server, token) = start_server().await;
    server.create_coupon(&token, json!({})).await;

    let epoch = rotate_epoch(&server.database.pool).await.unwrap();
    server.create_coupon(&token, json!({})).await;

    let page = server.list_coupons(&token, "").await.expect_status(200);
    assert_eq!(
        (&page["syncEpoch"], &page["restoredRevision"]),
        (&json!(epoch), &json!(1))
    );
}
