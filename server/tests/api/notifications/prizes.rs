//! The scrutiny, the prizes and their corrections.

use serde_json::{Value, json};

use super::setup::*;
use crate::harness::*;

const SCRUTINY: &str = "Matchday 1 scrutiny";
const PRIZES: &str = "Matchday 1 prizes";

/// Starts with a finished matchday and the installations `scrutiny`, `prizes` and `both`.
async fn start_finished() -> PushServer {
    let server = PushServer::start().await;
    server.publish_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;
    server.subscribe("scrutiny", &["scrutiny"]).await;
    server.subscribe("prizes", &["prizes"]).await;
    server.subscribe("both", &["scrutiny", "prizes"]).await;
    server
}

async fn publish_prizes(server: &PushServer, prizes: &Value) {
    server
        .put_prizes(MATCHDAY_ID, prizes)
        .await
        .expect_status(200);
    server.wait_for_empty_outbox().await;
}

#[tokio::test]
async fn winners_and_amounts_together_send_one_message_to_either_toggle() {
    let server = start_finished().await;
    publish_prizes(&server, &build_prizes(Some(2138))).await;
    for token in ["scrutiny", "prizes", "both"] {
        assert_eq!(server.relay.list_titles(token), [PRIZES], "token {token}");
    }
}

#[tokio::test]
async fn winners_then_amounts_send_one_message_to_each_toggle() {
    let server = start_finished().await;
    publish_prizes(&server, &build_prizes(None)).await;
    publish_prizes(&server, &build_prizes(Some(2138))).await;
    assert_eq!(server.relay.list_titles("scrutiny"), [SCRUTINY]);
    assert_eq!(server.relay.list_titles("prizes"), [PRIZES]);
    assert_eq!(server.relay.list_titles("both"), [SCRUTINY, PRIZES]);
}

#[tokio::test]
async fn changed_amount_sends_one_correction() {
    let server = start_finished().await;
    for cents in [2138, 2140, 2140] {
        publish_prizes(&server, &build_prizes(Some(cents))).await;
    }
    assert_eq!(
        server.relay.list_titles("both"),
        [PRIZES, "Correction: matchday 1 prizes"]
    );
}

#[tokio::test]
async fn changed_winner_count_corrects_the_scrutiny() {
    let server = start_finished().await;
    let mut prizes = build_prizes(None);
    publish_prizes(&server, &prizes).await;
    prizes["prizes"][5]["winners"] = json!(11);
    publish_prizes(&server, &prizes).await;
    let expected = [SCRUTINY, "Correction: matchday 1 scrutiny"];
    assert_eq!(server.relay.list_titles("scrutiny"), expected);
}

#[tokio::test]
async fn amounts_do_not_supersede_an_unsent_scrutiny() {
    let server = start_finished().await;
    server.relay.configure(|relay| relay.is_down = true);
    for prizes in [build_prizes(None), build_prizes(Some(2138))] {
        server
            .put_prizes(MATCHDAY_ID, &prizes)
            .await
            .expect_status(200);
    }
    server.wait_for_row_count("notification_messages", 4).await;
    server.relay.configure(|relay| relay.is_down = false);
    server.wait_for_empty_outbox().await;
    assert_eq!(server.relay.list_titles("scrutiny"), [SCRUTINY]);
}

#[tokio::test]
async fn message_lists_the_two_highest_categories_with_winners() {
    let server = start_finished().await;
    let mut prizes = build_prizes(Some(124_707));
    prizes["prizes"][0] =
        json!({ "category": "special", "winners": 0, "prizePerWinnerCents": null });
    prizes["prizes"][1]["winners"] = json!(1);
    publish_prizes(&server, &prizes).await;
    let expected = "14 hits: 1 winner of €1,247.07\n13 hits: 10 winners of €1,247.07";
    assert_eq!(server.relay.list_bodies("prizes"), [expected]);
}
