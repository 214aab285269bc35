//! The jackpot and the closing reminder.

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Europe::Madrid;
use serde_json::json;

use super::setup::*;
use crate::harness::*;

const REMINDERS: &str = "notification_events WHERE subject = 'closing'";

async fn publish_jackpot(server: &PushServer, closes_at: DateTime<Utc>, cents: i64) {
    let mut matchday = build_matchday(1, closes_at);
    matchday["jackpotCents"] = json!(cents);
    server.put_matchday(&matchday).await.expect_status(200);
    server.wait_for_empty_outbox().await;
}

/// Returns the text of the reminder for that closing time.
async fn publish_closing_in(server: &PushServer, number: u32, minutes: i64) -> String {
    let closes_at = Utc::now() + TimeDelta::minutes(minutes);
    server
        .put_matchday(&build_matchday(number, closes_at))
        .await
        .expect_status(200);
    format!(
        "Sales close at {}, Madrid time.",
        closes_at.with_timezone(&Madrid).format("%H:%M")
    )
}

async fn wait_for_reminders(server: &PushServer, reminder_count: i64) {
    server.wait_for_row_count(REMINDERS, reminder_count).await;
    server.wait_for_empty_outbox().await;
}

#[tokio::test]
async fn jackpot_is_announced_once_it_is_above_zero() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["jackpot"]).await;
    publish_jackpot(&server, add_hours_to_now(24), 0).await;
    publish_jackpot(&server, add_hours_to_now(24), 240_000_000).await;
    publish_jackpot(&server, add_hours_to_now(25), 240_000_000).await;
    assert_eq!(
        server.relay.list_bodies(TOKEN),
        ["The jackpot is €2,400,000."]
    );
}

#[tokio::test]
async fn changed_jackpot_sends_a_correction() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["jackpot"]).await;
    publish_jackpot(&server, add_hours_to_now(24), 240_000_000).await;
    publish_jackpot(&server, add_hours_to_now(24), 250_000_000).await;
    let expected = ["Matchday 1 jackpot", "Correction: matchday 1 jackpot"];
    assert_eq!(server.relay.list_titles(TOKEN), expected);
}

#[tokio::test]
async fn jackpot_of_a_closed_matchday_is_not_announced() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["jackpot"]).await;
    publish_jackpot(&server, add_hours_to_now(-1), 240_000_000).await;
    assert_eq!(server.relay.get_request_count(), 0);
}

#[tokio::test]
async fn reminder_is_sent_only_within_an_hour_of_closing() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["closingReminder"]).await;
    publish_closing_in(&server, 1, 70).await;
    publish_closing_in(&server, 2, 59).await;
    wait_for_reminders(&server, 1).await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        ["Matchday 2 closes within the hour"]
    );
}

#[tokio::test]
async fn reminder_follows_a_moved_closing_time() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["closingReminder"]).await;
    let first_text = publish_closing_in(&server, 1, 30).await;
    wait_for_reminders(&server, 1).await;
    let second_text = publish_closing_in(&server, 1, 50).await;
    wait_for_reminders(&server, 2).await;
    assert_eq!(server.relay.list_bodies(TOKEN), [first_text, second_text]);
}

#[tokio::test]
async fn unsent_reminder_is_dropped_when_the_closing_time_moves() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, &["closingReminder"]).await;
    server.relay.configure(|relay| relay.is_down = true);
    publish_closing_in(&server, 1, 30).await;
    server.wait_for_failed_attempt().await;
    publish_closing_in(&server, 1, 24 * 60).await;
    server.wait_for_empty_outbox().await;
    assert!(server.relay.list_tokens().is_empty());
}

#[tokio::test]
async fn two_replicas_send_one_reminder() {
    let server = PushServer::start().await;
    let settings = [("PUSH_RELAY_URL", server.relay.url.as_str())];
    let _replica = TestServer::start_on(&server.database, &settings).await;
    server.subscribe(TOKEN, &["closingReminder"]).await;
    publish_closing_in(&server, 1, 30).await;
    wait_for_reminders(&server, 1).await;
    // The second matchday's reminder shows that a timer has run again.
    publish_closing_in(&server, 2, 30).await;
    wait_for_reminders(&server, 2).await;
    assert_eq!(server.relay.list_titles(TOKEN).len(), 2);
}
