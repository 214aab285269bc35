//! Retries, expiry and failures that the relay reports.

use super::relay::TestRelay;
use super::setup::*;
use crate::harness::*;

async fn start_with_failed_attempt() -> PushServer {
    let server = PushServer::start_in_play().await;
    server.relay.configure(|relay| relay.is_down = true);
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;
    server
}

#[tokio::test]
async fn relay_down_for_a_minute_delays_messages_and_loses_none() {
    let server = start_with_failed_attempt().await;
    // The backoffs add up to 63 seconds.
    for (index, backoff_seconds) in [1, 2, 4, 8, 16, 32].into_iter().enumerate() {
        server.advance_outbox_time(backoff_seconds).await;
        server.relay.wait_for_requests(index + 2).await;
        server.wait_for_failed_attempt().await;
    }
    assert!(server.relay.list_tokens().is_empty());

    server.relay.configure(|relay| relay.is_down = false);
    server.advance_outbox_time(300).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn message_waits_for_a_relay_that_refuses_connections() {
    let server = PushServer::start_in_play().await;
    let (database, relay) = (server.database.clone(), server.relay);
    server.server.stop().await;
    let settings = [("PUSH_RELAY_URL", "http://127.0.0.1:0")];
    let server = PushServer {
        server: TestServer::start_on(&database, &settings).await,
        relay,
    };
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;

    let _replica = TestServer::start_on(&database, &[("PUSH_RELAY_URL", &server.relay.url)]).await;
    server.server.stop().await;
    wait_until("the message arrives", async || {
        server.relay.list_tokens() == [TOKEN]
    })
    .await;
}

#[tokio::test]
async fn backoff_stops_growing_at_five_minutes() {
    let server = start_with_failed_attempt().await;
    server
        .execute_sql("UPDATE notification_messages SET attempt_count = 15")
        .await;
    let capped_backoff = "notification_messages WHERE lease_id IS NULL
        AND available_at - now() BETWEEN interval '4 minutes' AND interval '5 minutes'";
    server.wait_for_row_count(capped_backoff, 1).await;
}

#[tokio::test]
async fn message_is_dropped_after_20_attempts() {
    let server = start_with_failed_attempt().await;
    let statement = "UPDATE notification_messages
                     SET attempt_count = 20, lease_id = NULL, available_at = now()";
    server.execute_sql(statement).await;
    server.wait_for_empty_outbox().await;
    assert!(server.relay.list_tokens().is_empty());
}

#[tokio::test]
async fn result_expires_after_three_hours() {
    let server = start_with_failed_attempt().await;
    server.advance_outbox_time(3 * 3600 + 1).await;
    server.wait_for_row_count("notification_events", 0).await;
    assert!(server.relay.list_tokens().is_empty());
}

#[tokio::test]
async fn dead_tokens_are_removed() {
    let server = PushServer::start_in_play().await;
    for (token, error) in [
        ("apns", "Unregistered"),
        ("fcm", "Requested entity was not found."),
    ] {
        server.subscribe(token, &["finals"]).await;
        server
            .relay
            .configure(|relay| _ = relay.errors.insert(token, error));
    }
    server.finish_match(1, 0).await;
    server.wait_for_row_count("installations", 1).await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
    assert_eq!(server.relay.get_request_count(), 1);
}

#[tokio::test]
async fn only_the_token_that_failed_is_retried() {
    let server = PushServer::start_in_play().await;
    server.subscribe("failing", &["finals"]).await;
    server
        .relay
        .configure(|relay| _ = relay.errors.insert("failing", "InternalServerError"));
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;
    server.relay.configure(|relay| relay.errors.clear());
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN, "failing"]);
}

#[tokio::test]
async fn failure_without_a_token_retries_the_whole_notification() {
    let server = PushServer::start_in_play().await;
    server
        .relay
        .configure(|relay| _ = relay.errors.insert("", "fcm service send message error"));
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;
    server.relay.configure(|relay| relay.errors.clear());
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn outbox_age_gauge_rises_during_an_outage_and_returns_to_zero() {
    let (database, relay) = (TestDatabase::create().await, TestRelay::start().await);
    let settings = [
        ("PUSH_RELAY_URL", relay.url.as_str()),
        ("METRICS_ADDRESS", "127.0.0.1:0"),
    ];
    let server = ServerProcess::start_on(&database, &settings).await;
    let read_age_seconds = async || -> Option<f64> {
        let metrics = server.scrape_metrics().await;
        let value = metrics
            .lines()
            .find_map(|line| line.strip_prefix("quince_outbox_age_seconds "));
        value?.parse().ok()
    };
    server.publish_closed_matchday().await;
    server
        .register_installation(&build_installation(TOKEN, &["finals"]))
        .await;

    relay.configure(|relay| relay.is_down = true);
    server
        .put_result(MATCHDAY_ID, 1, &build_score("finished", 1, 0))
        .await
        .expect_status(200);
    wait_until("the age is above 0", async || {
        read_age_seconds().await > Some(0.0)
    })
    .await;

    relay.configure(|relay| relay.is_down = false);
    wait_until("the age is 0", async || {
        read_age_seconds().await == Some(0.0)
    })
    .await;
}
