//! Concurrency of the outbox: writes, expansion and claims.

use std::collections::HashSet;

use super::relay::TestRelay;
use super::setup::*;
use crate::harness::*;

#[tokio::test]
async fn two_replicas_send_each_message_once() {
    // More than one expansion chunk, and more batches than one replica has senders.
    const INSTALLATION_COUNT: usize = 9_000;
    let server = PushServer::start().await;
    let settings = [("PUSH_RELAY_URL", server.relay.url.as_str())];
    let _replica = TestServer::start_on(&server.database, &settings).await;
    server.publish_closed_matchday().await;
    server.insert_installations(INSTALLATION_COUNT).await;

    server.relay.configure(|relay| relay.is_paused = true);
    server.finish_match(1, 0).await;
    // A replica has three requests in flight at most, so the fourth shows that both are sending.
    server.relay.wait_for_requests(4).await;
    server.relay.configure(|relay| relay.is_paused = false);
    server.wait_for_empty_outbox().await;

    let tokens = server.relay.list_tokens();
    assert_eq!(tokens.len(), INSTALLATION_COUNT);
    assert_eq!(HashSet::<_>::from_iter(&tokens).len(), INSTALLATION_COUNT);
}

#[tokio::test]
async fn result_commits_one_event_while_the_installations_are_locked() {
    let server = PushServer::start_in_play().await;
    server.insert_installations(100).await;
    let transaction = server
        .database
        .hold_locks("SELECT FROM installations FOR UPDATE")
        .await;

    server.finish_match(1, 0).await;

    assert_eq!(server.database.count_rows("notification_events").await, 1);
    assert_eq!(server.database.count_rows("notification_messages").await, 0);
    transaction.rollback().await.unwrap();
}

#[tokio::test]
async fn correction_commits_while_the_result_is_being_expanded() {
    let server = PushServer::start_in_play().await;
    let transaction = server
        .database
        .hold_locks("SELECT FROM installations FOR UPDATE")
        .await;
    server.finish_match(1, 0).await;
    server.database.wait_for_blocked_queries(1).await;

    server.finish_match(1, 1).await;

    transaction.rollback().await.unwrap();
    server.wait_for_empty_outbox().await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        ["Correction: Home 1 1-1 Away 1"]
    );
}

#[tokio::test]
async fn installation_deleted_during_the_expansion_is_skipped() {
    let server = PushServer::start_in_play().await;
    server.subscribe("deleted", &["finals"]).await;
    let transaction = server
        .database
        .hold_locks("DELETE FROM installations WHERE device_token = 'deleted'")
        .await;
    server.finish_match(1, 0).await;
    server.database.wait_for_blocked_queries(1).await;

    transaction.commit().await.unwrap();

    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn rolled_back_write_records_no_event() {
    let server = PushServer::start_in_play().await;
    // The audit row is written after the event, in the same transaction.
    server
        .execute_sql("ALTER TABLE audit_log ADD CHECK (false) NOT VALID")
        .await;
    let response = server
        .put_result(MATCHDAY_ID, 1, &build_score("finished", 1, 0))
        .await;
    response.assert_problem(500, "internal");
    assert_eq!(server.database.count_rows("notification_events").await, 0);
}

#[tokio::test]
async fn retried_result_is_dropped_once_it_is_corrected() {
    let server = PushServer::start_in_play().await;
    server.relay.configure(|relay| relay.is_down = true);
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;
    server.finish_match(1, 1).await;
    server
        .wait_for_row_count("notification_events WHERE expansion_cursor IS NULL", 2)
        .await;

    server.relay.configure(|relay| relay.is_down = false);

    server.wait_for_empty_outbox().await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        ["Correction: Home 1 1-1 Away 1"]
    );
}

#[tokio::test]
async fn correction_waits_for_the_result_that_is_in_flight() {
    let server = PushServer::start_in_play().await;
    server.relay.configure(|relay| relay.is_paused = true);
    server.finish_match(1, 0).await;
    server.relay.wait_for_requests(1).await;
    server.finish_match(1, 1).await;
    // Events are expanded in order, so the later result of match 2 overtakes only one that waits.
    server
        .put_result(MATCHDAY_ID, 2, &build_score("finished", 0, 0))
        .await
        .expect_status(200);
    server.relay.wait_for_requests(2).await;

    server.relay.configure(|relay| relay.is_paused = false);

    server.wait_for_empty_outbox().await;
    let mut titles = server.relay.list_titles(TOKEN);
    titles.retain(|title| title.contains("Home 1"));
    assert_eq!(
        titles,
        [
            "Full time: Home 1 1-0 Away 1",
            "Correction: Home 1 1-1 Away 1"
        ]
    );
}

#[tokio::test]
async fn message_of_a_killed_replica_is_sent_when_its_lease_ends() {
    let (database, relay) = (TestDatabase::create().await, TestRelay::start().await);
    let settings = [("PUSH_RELAY_URL", relay.url.as_str())];
    let mut process = ServerProcess::start_on(&database, &settings).await;
    process.publish_closed_matchday().await;
    process
        .register_installation(&build_installation(TOKEN, &["finals"]))
        .await;
    relay.configure(|relay| (relay.is_down, relay.is_paused) = (true, true));
    process
        .put_result(MATCHDAY_ID, 1, &build_score("finished", 1, 0))
        .await
        .expect_status(200);
    relay.wait_for_requests(1).await;
    process.kill().await;
    relay.configure(|relay| (relay.is_down, relay.is_paused) = (false, false));

    let server = TestServer::start_on(&database, &settings).await;
    let server = PushServer { server, relay };
    server.advance_outbox_time(60).await;

    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn graceful_shutdown_settles_the_request_in_flight() {
    let server = PushServer::start_in_play().await;
    server.relay.configure(|relay| relay.is_paused = true);
    server.finish_match(1, 0).await;
    let PushServer { server, relay } = server;
    relay.wait_for_requests(1).await;
    let (database, shutdown) = (server.database.clone(), server.state().shutdown.clone());

    tokio::join!(server.stop(), async {
        shutdown.cancelled().await;
        relay.configure(|relay| relay.is_paused = false);
    });

    assert_eq!(database.count_rows("notification_messages").await, 0);
    assert_eq!(relay.list_tokens(), [TOKEN]);
}
