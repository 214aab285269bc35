mod faults;
mod provider;

use std::sync::Arc;

use serde_json::{Value, json};

use self::provider::FeedProvider;
use crate::harness::*;

/// An entry for match 1, observed at `minute` past the hour.
fn build_entry(state: &str, home_goals: i32, away_goals: i32, minute: u32) -> Value {
    let mut entry = build_score(state, home_goals, away_goals);
    entry["externalEventId"] = "event-1-1".into();
    entry["observedAt"] = format!("2026-01-10T15:{minute:02}:00+01:00").into();
    entry
}

async fn start_in_play() -> (TestServer, Arc<FeedProvider>) {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;
    (server, FeedProvider::start().await)
}

async fn get_score(client: &ApiClient) -> Value {
    let game = &client.get_matchday(MATCHDAY_ID).await["matches"][0];
    json!([game["state"], game["homeGoals"], game["awayGoals"]])
}

async fn enter_score(client: &ApiClient, state: &str, home_goals: i32, away_goals: i32) {
    let score = build_score(state, home_goals, away_goals);
    client
        .put_result(MATCHDAY_ID, 1, &score)
        .await
        .expect_status(200);
}

/// The revision, the matches and the number of notification events.
async fn get_effects(server: &TestServer) -> (Value, Value, i64) {
    let mut matchday = server.get_matchday(MATCHDAY_ID).await;
    let event_count = server.database.count_rows("notification_events").await;
    (
        matchday["revision"].take(),
        matchday["matches"].take(),
        event_count,
    )
}

#[tokio::test]
async fn the_scheduled_job_applies_scores_by_external_event_id() {
    let provider = FeedProvider::start().await;
    let mut unknown_entry = build_entry("live", 5, 5, 2);
    unknown_entry["externalEventId"] = "another-event".into();
    provider.set_entries(&[build_entry("live", 1, 0, 1), unknown_entry]);
    let settings = [
        ("SCORE_FEED_URL", provider.url.as_str()),
        ("SCORE_FEED_INTERVAL_SECONDS", "1"),
    ];
    let server = TestServer::start_with(&settings).await;

    server.publish_closed_matchday().await;

    wait_until("the score arrives", async || {
        get_score(&server).await == json!(["live", 1, 0])
    })
    .await;
}

#[tokio::test]
async fn a_stale_score_between_two_equal_ones_gives_one_result_and_one_notification() {
    let (server, provider) = start_in_play().await;

    provider
        .deliver_entry(&server, build_entry("finished", 2, 1, 50))
        .await;
    provider
        .deliver_entry(&server, build_entry("finished", 2, 0, 49))
        .await;
    provider
        .deliver_entry(&server, build_entry("finished", 2, 1, 51))
        .await;

    assert_eq!(get_score(&server).await, json!(["finished", 2, 1]));
    let (revision, _, event_count) = get_effects(&server).await;
    assert_eq!((revision, event_count), (json!(2), 1));
}

#[tokio::test]
async fn the_feed_does_not_undo_an_admins_correction() {
    let (server, provider) = start_in_play().await;
    provider
        .deliver_entry(&server, build_entry("finished", 2, 1, 50))
        .await;
    enter_score(&server, "finished", 2, 2).await;

    provider
        .deliver_entry(&server, build_entry("finished", 2, 1, 55))
        .await;

    assert_eq!(get_score(&server).await, json!(["finished", 2, 2]));
}

#[tokio::test]
async fn the_same_score_by_feed_and_by_admin_has_the_same_effects() {
    let provider = FeedProvider::start().await;
    let feed_server = TestServer::start().await;
    let admin_server = TestServer::start().await;
    let matchday = build_matchday(1, add_hours_to_now(-1));
    for server in [&feed_server, &admin_server] {
        server.put_matchday(&matchday).await.expect_status(200);
    }

    provider
        .deliver_entry(&feed_server, build_entry("finished", 2, 1, 50))
        .await;
    enter_score(&admin_server, "finished", 2, 1).await;

    assert_eq!(
        get_effects(&feed_server).await,
        get_effects(&admin_server).await
    );
}

#[tokio::test]
async fn the_feed_follows_an_admins_live_score() {
    let (server, provider) = start_in_play().await;
    enter_score(&server, "live", 1, 0).await;

    provider
        .deliver_entry(&server, build_entry("live", 1, 1, 30))
        .await;

    assert_eq!(get_score(&server).await, json!(["live", 1, 1]));
}

#[tokio::test]
async fn the_feed_corrects_its_own_result_after_the_last_match() {
    let (server, provider) = start_in_play().await;
    for position in 2..=15 {
        server
            .put_result(MATCHDAY_ID, position, &build_score("finished", 0, 0))
            .await
            .expect_status(200);
    }
    provider
        .deliver_entry(&server, build_entry("finished", 2, 1, 50))
        .await;

    provider
        .deliver_entry(&server, build_entry("finished", 1, 1, 52))
        .await;

    assert_eq!(get_score(&server).await, json!(["finished", 1, 1]));
}

#[tokio::test]
async fn the_newest_of_several_entries_for_one_match_applies() {
    let (server, provider) = start_in_play().await;
    provider.set_entries(&[build_entry("live", 2, 0, 20), build_entry("live", 1, 0, 10)]);

    provider.poll_from(&server).await.unwrap();

    assert_eq!(get_score(&server).await, json!(["live", 2, 0]));
}

#[tokio::test]
async fn the_feed_is_not_polled_before_the_first_kickoff() {
    let (server, provider) = (TestServer::start().await, FeedProvider::start().await);
    server.publish_open_matchday().await;

    provider.poll_from(&server).await.unwrap();

    assert_eq!(provider.get_request_count(), 0);
}

#[tokio::test]
async fn the_feed_is_not_polled_after_admins_enter_every_result() {
    let (server, provider) = start_in_play().await;
    server.finish_all_matches(MATCHDAY_ID).await;

    provider.poll_from(&server).await.unwrap();

    assert_eq!(provider.get_request_count(), 0);
}
