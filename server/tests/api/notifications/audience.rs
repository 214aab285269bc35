//! Which installations receive a message.

use chrono::{TimeDelta, Utc};
use serde_json::json;

use super::setup::*;
use crate::harness::*;

#[tokio::test]
async fn installation_without_the_toggle_receives_nothing() {
    let server = PushServer::start_in_play().await;
    server
        .subscribe(
            "other",
            &["jackpot", "scrutiny", "prizes", "closingReminder"],
        )
        .await;
    server.finish_match(1, 0).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), [TOKEN]);
}

#[tokio::test]
async fn guest_with_only_mine_hears_only_about_matchdays_with_a_coupon() {
    let server = PushServer::start().await;
    let mut installation = build_installation(TOKEN, &["finals", "prizes", "onlyMine"]);
    installation["couponMatchdayIds"] = json!(["2026-27-2"]);
    server.register_installation(&installation).await;
    for number in [1, 2] {
        let id = format!("2026-27-{number}");
        server
            .put_matchday(&build_matchday(number, add_hours_to_now(-1)))
            .await
            .expect_status(200);
        server.finish_all_matches(&id).await;
        server
            .put_prizes(&id, &build_prizes(Some(100)))
            .await
            .expect_status(200);
    }
    server.wait_for_empty_outbox().await;

    let notifications = server.relay.list_notifications(TOKEN);
    let matchday_ids: Vec<_> = notifications
        .iter()
        .map(|item| &item["data"]["matchdayId"])
        .collect();
    assert_eq!(matchday_ids, ["2026-27-2"; 16]);
}

#[tokio::test]
async fn age_answer_no_receives_no_jackpot_or_closing_message() {
    let server = PushServer::start().await;
    for (token, is_adult) in [("adult", true), ("minor", false)] {
        let mut installation = build_installation(token, ALL_TOPICS);
        installation["ageConfirmed"] = json!(is_adult);
        server.register_installation(&installation).await;
    }
    let mut matchday = build_matchday(1, Utc::now() + TimeDelta::minutes(30));
    matchday["jackpotCents"] = json!(240_000_000);
    server.put_matchday(&matchday).await.expect_status(200);
    server.wait_for_row_count("notification_events", 2).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_tokens(), ["adult", "adult"]);
}

#[tokio::test]
async fn age_answer_no_still_receives_results() {
    let server = PushServer::start_in_play().await;
    let mut installation = build_installation("minor", ALL_TOPICS);
    installation["ageConfirmed"] = json!(false);
    server.register_installation(&installation).await;
    server.finish_match(1, 0).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_titles("minor").len(), 1);
}

#[tokio::test]
async fn toggle_turned_off_during_an_outage_drops_the_message() {
    let server = PushServer::start_in_play().await;
    let id = server.subscribe(TOKEN, &["finals"]).await;
    server.relay.configure(|relay| relay.is_down = true);
    server.finish_match(1, 0).await;
    server.wait_for_failed_attempt().await;
    server
        .put_installation(id, &build_installation(TOKEN, &[]))
        .await
        .expect_status(204);
    server.wait_for_empty_outbox().await;
    assert!(server.relay.list_tokens().is_empty());
}
