//! Which result changes are announced.

use serde_json::json;

use super::setup::*;
use crate::harness::*;

const FINAL_1_0: &str = "Full time: Home 1 1-0 Away 1";
const CORRECTION_1_0: &str = "Correction: Home 1 1-0 Away 1";
const CORRECTION_1_1: &str = "Correction: Home 1 1-1 Away 1";

/// Waits for the messages of each result of match 1 before it enters the next.
async fn enter_results(server: &PushServer, results: &[serde_json::Value]) {
    for result in results {
        server
            .put_result(MATCHDAY_ID, 1, result)
            .await
            .expect_status(200);
        server.wait_for_empty_outbox().await;
    }
}

#[tokio::test]
async fn same_result_sent_twice_notifies_once() {
    let server = PushServer::start_in_play().await;
    enter_results(
        &server,
        &[build_score("finished", 1, 0), build_score("finished", 1, 0)],
    )
    .await;
    assert_eq!(server.relay.list_titles(TOKEN), [FINAL_1_0]);
}

#[tokio::test]
async fn concurrent_identical_results_notify_once() {
    let server = PushServer::start_in_play().await;
    futures_util::future::join_all((0..8).map(|_| server.finish_match(1, 0))).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_titles(TOKEN), [FINAL_1_0]);
}

#[tokio::test]
async fn result_corrected_from_1_0_to_1_1_sends_one_correction() {
    let server = PushServer::start_in_play().await;
    enter_results(
        &server,
        &[build_score("finished", 1, 0), build_score("finished", 1, 1)],
    )
    .await;
    assert_eq!(server.relay.list_titles(TOKEN), [FINAL_1_0, CORRECTION_1_1]);
}

#[tokio::test]
async fn result_corrected_back_to_its_first_value_is_sent_again() {
    let server = PushServer::start_in_play().await;
    let results = [0, 1, 0].map(|away_goals| build_score("finished", 1, away_goals));
    enter_results(&server, &results).await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        [FINAL_1_0, CORRECTION_1_1, CORRECTION_1_0]
    );
}

#[tokio::test]
async fn live_score_and_postponement_send_nothing() {
    let server = PushServer::start_in_play().await;
    enter_results(
        &server,
        &[build_score("live", 1, 0), json!({ "state": "postponed" })],
    )
    .await;
    assert_eq!(server.relay.get_request_count(), 0);
}

#[tokio::test]
async fn drawn_sign_of_a_postponed_match_is_announced() {
    let server = PushServer::start_in_play().await;
    enter_results(
        &server,
        &[json!({ "state": "postponed", "resultSign": "X" })],
    )
    .await;
    assert_eq!(server.relay.list_titles(TOKEN), ["Result: Home 1 – Away 1"]);
    assert_eq!(
        server.relay.list_bodies(TOKEN),
        ["Matchday 1 · Match 1 · Sign X"]
    );
}

#[tokio::test]
async fn score_added_to_an_announced_sign_sends_no_correction() {
    let server = PushServer::start_in_play().await;
    let sign_only = json!({ "state": "finished", "resultSign": "1" });
    enter_results(&server, &[sign_only, build_score("finished", 2, 0)]).await;
    assert_eq!(server.relay.list_titles(TOKEN).len(), 1);
}

#[tokio::test]
async fn withdrawn_result_sends_a_correction() {
    let server = PushServer::start_in_play().await;
    enter_results(
        &server,
        &[build_score("finished", 1, 0), build_score("live", 1, 0)],
    )
    .await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        [FINAL_1_0, "Correction: Home 1 – Away 1"]
    );
    assert_eq!(
        server.relay.list_bodies(TOKEN)[1],
        "Matchday 1 · Match 1 · No final result yet"
    );
}

#[tokio::test]
async fn match_15_announces_the_pleno() {
    let server = PushServer::start_in_play().await;
    server
        .put_result(MATCHDAY_ID, 15, &build_score("finished", 4, 1))
        .await
        .expect_status(200);
    server.wait_for_empty_outbox().await;
    assert_eq!(
        server.relay.list_bodies(TOKEN),
        ["Matchday 1 · Match 15 · Pleno al 15: M-1"]
    );
}

#[tokio::test]
async fn matchday_closed_over_14_days_ago_sends_nothing() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, ALL_TOPICS).await;
    let matchday = build_matchday(1, add_hours_to_now(-14 * 24 - 1));
    server.put_matchday(&matchday).await.expect_status(200);
    server.finish_all_matches(MATCHDAY_ID).await;
    server
        .put_prizes(MATCHDAY_ID, &build_prizes(Some(100)))
        .await
        .expect_status(200);
    assert_eq!(server.database.count_rows("notification_events").await, 0);
}

#[tokio::test]
async fn importing_a_past_season_sends_nothing() {
    let server = PushServer::start().await;
    server.subscribe(TOKEN, ALL_TOPICS).await;
    let file = include_str!("../../fixtures/selae_final.json");
    server
        .upload_file("/v1/admin/imports/selae", file)
        .await
        .expect_status(200);
    assert_eq!(server.database.count_rows("prizes").await, 6);
    assert_eq!(server.database.count_rows("notification_events").await, 0);
}
