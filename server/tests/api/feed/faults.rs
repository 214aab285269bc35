use std::time::Duration;

use axum::http::StatusCode;
use quince_server::feed::load_feed_age;

use super::*;

#[tokio::test]
async fn a_failing_or_malformed_feed_changes_nothing() {
    let (server, provider) = start_in_play().await;
    let before = server.get_matchday(MATCHDAY_ID).await;
    let valid_body = json!({ "scores": [build_entry("live", 1, 0, 1)] }).to_string();

    for (status, body) in [
        (StatusCode::BAD_GATEWAY, valid_body.clone()),
        (StatusCode::OK, "<html>".to_owned()),
        (StatusCode::OK, valid_body.replace("observedAt", "time")),
        (StatusCode::OK, valid_body.replace("Goals", "Score")),
        (StatusCode::OK, valid_body.replace("2026-", "2926-")),
        (StatusCode::OK, valid_body.clone() + &" ".repeat(1 << 20)),
    ] {
        provider.set_response(status, &body);

        assert!(
            provider.poll_from(&server).await.is_err(),
            "{status} {}",
            body.trim()
        );
        assert_eq!(server.get_matchday(MATCHDAY_ID).await, before);
    }
}

#[tokio::test]
async fn an_invalid_entry_rolls_back_the_entries_before_it() {
    let (server, provider) = start_in_play().await;
    let mut invalid_entry = build_entry("live", -1, 0, 1);
    invalid_entry["externalEventId"] = "event-1-2".into();
    provider.set_entries(&[build_entry("live", 1, 0, 1), invalid_entry]);

    let error = provider.poll_from(&server).await.unwrap_err();

    assert!(
        format!("{error:#}").contains("\"event-1-2\": homeGoals"),
        "{error:#}"
    );
    assert_eq!(
        server
            .database
            .count_rows("matches WHERE state = 'live'")
            .await,
        0
    );
}

#[tokio::test]
async fn an_error_does_not_reveal_the_feed_url() {
    let (server, provider) = start_in_play().await;
    provider.set_response(StatusCode::FORBIDDEN, "");

    let message = format!("{:#}", provider.poll_from(&server).await.unwrap_err());

    assert!(
        message.contains("403") && !message.contains("secret"),
        "{message}"
    );
}

#[tokio::test]
async fn a_slow_feed_times_out_and_releases_the_lock_to_another_replica() {
    let (server, provider) = start_in_play().await;
    let replica = TestServer::start_on(&server.database, &[]).await;
    provider.set_entries(&[build_entry("live", 1, 0, 1)]);
    let gate = provider.response_gate.write().await;

    assert!(
        provider
            .poll_with_timeout(&server, Duration::from_millis(100))
            .await
            .is_err()
    );
    assert_eq!(get_score(&server).await, json!(["scheduled", null, null]));

    drop(gate);
    provider.poll_from(&replica).await.unwrap();
    assert_eq!(get_score(&replica).await, json!(["live", 1, 0]));
}

#[tokio::test]
async fn one_replica_polls_at_a_time() {
    let (server, provider) = start_in_play().await;
    let replica = TestServer::start_on(&server.database, &[]).await;
    let gate = provider.response_gate.write().await;

    let poll_meanwhile = async {
        wait_until("the first poll reaches the feed", async || {
            provider.get_request_count() == 1
        })
        .await;
        provider.poll_from(&replica).await.unwrap();
        drop(gate);
    };
    tokio::join!(provider.poll_from(&server), poll_meanwhile)
        .0
        .unwrap();

    assert_eq!(provider.get_request_count(), 1);
}

#[tokio::test]
async fn an_admin_can_write_while_the_feed_is_slow() {
    let (server, provider) = start_in_play().await;
    let gate = provider.response_gate.write().await;

    let write_meanwhile = async {
        wait_until("the poll reaches the feed", async || {
            provider.get_request_count() == 1
        })
        .await;
        enter_score(&server, "live", 1, 0).await;
        drop(gate);
    };
    tokio::join!(provider.poll_from(&server), write_meanwhile)
        .0
        .unwrap();

    assert_eq!(get_score(&server).await, json!(["live", 1, 0]));
}

#[tokio::test]
async fn only_a_successful_poll_resets_the_feed_age() {
    let (server, provider) = start_in_play().await;
    let statement = "UPDATE score_feed_state SET checked_at = now() - interval '1 hour'";
    sqlx::query(statement)
        .execute(&server.database.pool)
        .await
        .unwrap();

    provider.set_response(StatusCode::BAD_GATEWAY, "");
    provider.poll_from(&server).await.unwrap_err();
    assert!(load_feed_age(server.state()).await.unwrap() >= 3600.0);

    provider
        .deliver_entry(&server, build_entry("live", 0, 0, 1))
        .await;
    assert!(load_feed_age(server.state()).await.unwrap() < 3600.0);
}
