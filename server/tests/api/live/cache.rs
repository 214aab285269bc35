use chrono::{TimeDelta, Utc};

use crate::harness::*;

#[tokio::test]
async fn status_changes_at_the_closing_time_without_a_write() {
    let server = TestServer::start().await;
    let mut socket = server.open_socket().await.unwrap();

    let body = build_matchday(1, Utc::now() + TimeDelta::seconds(2));
    server.put_matchday(&body).await.expect_status(200);

    while socket.receive_matchday().await["status"] != "closed" {}
    let matchday = server.get_matchday(MATCHDAY_ID).await;
    assert_eq!(matchday["status"], "closed");
    assert_eq!(matchday["revision"], 1);
}

/// The load reads the matchday's row, then waits for the lock on `matches` while a write commits.
#[tokio::test]
async fn write_during_a_load_never_pairs_a_score_with_another_revision() {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;
    let mut socket = server.open_socket().await.unwrap();
    let database = &server.database;
    let mut writer = database.hold_locks("LOCK TABLE matches").await;
    let first_write = "UPDATE matchdays SET revision = 2; NOTIFY matchdays_changed";
    sqlx::raw_sql(first_write)
        .execute(&database.pool)
        .await
        .unwrap();
    database.wait_for_blocked_queries(1).await;

    let second_write = "UPDATE matchdays SET revision = 3; NOTIFY matchdays_changed;
        UPDATE matches SET state = 'live', home_goals = 1, away_goals = 0";
    sqlx::raw_sql(second_write)
        .execute(&mut *writer)
        .await
        .unwrap();
    writer.commit().await.unwrap();

    for (revision, state) in [(2, "scheduled"), (3, "live")] {
        let matchday = socket.receive_matchday().await;
        assert_eq!(matchday["revision"], revision);
        assert_eq!(matchday["matches"][0]["state"], state);
    }
}

#[tokio::test]
async fn replica_that_starts_during_writes_ends_with_the_last_one() {
    let first = TestServer::start().await;
    first.publish_closed_matchday().await;

    let (second, ()) = tokio::join!(
        TestServer::start_on(&first.database, &[]),
        first.finish_all_matches(MATCHDAY_ID)
    );

    wait_until("the new replica has every result", async || {
        second.get_matchday(MATCHDAY_ID).await["revision"] == 16
    })
    .await;
}

/// The write keeps its revision, so only the full load after a listener gap can find it.
#[tokio::test]
async fn write_without_a_notification_is_loaded_after_a_listener_gap() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;

    let statements = "UPDATE matchdays SET jackpot_cents = 700; COMMIT;
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    sqlx::raw_sql(statements)
        .execute(&server.database.pool)
        .await
        .unwrap();

    wait_until("the cache has the write", async || {
        server.get_matchday(MATCHDAY_ID).await["jackpotCents"] == 700
    })
    .await;
}
