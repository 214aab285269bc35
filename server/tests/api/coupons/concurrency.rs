use futures_util::future::join_all;

use super::*;

/// A new coupon's foreign key check waits for this lock, after the write has taken its revision.
pub const LOCK_FIRST_MATCHDAY: &str = "SELECT FROM matchdays WHERE number = 1 FOR UPDATE";

#[tokio::test]
async fn cursor_does_not_skip_a_late_commit() {
    let (server, token) = start_server().await;
    server
        .put_matchday(&build_matchday(2, add_hours_to_now(48)))
        .await
        .expect_status(200);
    let lock = server.database.hold_locks(LOCK_FIRST_MATCHDAY).await;

    let slow_write = server.create_coupon(&token, json!({}));
    let later_write = async {
        server.database.wait_for_blocked_queries(1).await;
        server
            .create_coupon(&token, json!({ "matchdayId": "2026-27-2" }))
            .await
    };
    let download = async {
        server.database.wait_for_blocked_queries(2).await;
        let page = server.list_coupons(&token, "").await.expect_status(200);
        lock.commit().await.unwrap();
        page
    };
    let (slow_id, later_id, page) = tokio::join!(slow_write, later_write, download);

    let next_page = server.get_next_page(&token, &page).await;
    assert_eq!(list_coupon_ids(&next_page), [slow_id, later_id]);
}

#[tokio::test]
async fn one_of_several_parallel_creates_of_an_id_wins() {
    let (server, token) = start_server().await;
    let id = Uuid::new_v4();
    let bodies: Vec<_> = (0..10)
        .map(|index| build_coupon(json!({ "name": format!("{index}") })))
        .collect();

    let responses = join_all(
        bodies
            .iter()
            .map(|body| server.put_coupon(&token, id, body)),
    )
    .await;

    let (accepted, refused): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.status == 200);
    assert_eq!(accepted.len(), 1);
    refused
        .iter()
        .for_each(|response| response.assert_problem(409, "revision_conflict"));
    let page = server.list_coupons(&token, "").await.expect_status(200);
    assert_eq!(page["coupons"], json!([accepted[0].body]));
}

#[tokio::test]
async fn account_deletion_waits_for_a_write_in_progress() {
    let (server, token) = start_server().await;
    let lock = server.database.hold_locks(LOCK_FIRST_MATCHDAY).await;

    let deletion = async {
        server.database.wait_for_blocked_queries(1).await;
        server.delete_account(&token).await
    };
    let release = async {
        server.database.wait_for_blocked_queries(2).await;
        lock.commit().await.unwrap();
    };
    let (_, response, ()) =
        tokio::join!(server.create_coupon(&token, json!({})), deletion, release);

    response.expect_status(204);
    assert_eq!(server.database.count_rows("coupons").await, 0);
}

#[tokio::test]
async fn write_during_account_deletion_gets_401() {
    let (server, token) = start_server().await;
    let deletion = server.database.hold_locks("DELETE FROM accounts").await;
    let body = build_coupon(json!({}));

    let commit = async {
        server.database.wait_for_blocked_queries(1).await;
        deletion.commit().await.unwrap();
    };
    let (response, ()) = tokio::join!(server.put_coupon(&token, Uuid::new_v4(), &body), commit);

    response.assert_problem(401, "unauthorized");
}
