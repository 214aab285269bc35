//! The notification as the relay receives it.

use serde_json::{Value, json};

use super::setup::*;
use crate::harness::*;

/// Finishes match 1 with 2-1, for one installation that has `value` in `field`.
async fn receive_result(field: &str, value: &str, home_team: &str) -> Value {
    let server = PushServer::start().await;
    let mut installation = build_installation(TOKEN, &["finals"]);
    installation[field] = json!(value);
    server.register_installation(&installation).await;
    let mut matchday = build_matchday(1, add_hours_to_now(-1));
    matchday["matches"][0]["homeTeam"] = json!(home_team);
    server.put_matchday(&matchday).await.expect_status(200);
    server.finish_match(2, 1).await;
    server.wait_for_empty_outbox().await;
    server.relay.list_notifications(TOKEN).remove(0)
}

#[tokio::test]
async fn ios_notification_has_the_bundle_id_a_collapse_id_and_an_expiration() {
    let notification = receive_result("platform", "ios", "Sevilla").await;
    assert_eq!(notification["platform"], 1);
    assert_eq!(notification["topic"], "app.quince.mobile");
    assert_eq!(notification["collapse_id"], "2026-27-1:match-1");
    assert!(notification["expiration"].as_i64().unwrap() > chrono::Utc::now().timestamp());
    assert_eq!(notification["data"], json!({ "matchdayId": MATCHDAY_ID }));
}

#[tokio::test]
async fn android_notification_has_no_topic() {
    let notification = receive_result("platform", "android", "Sevilla").await;
    assert_eq!(notification["platform"], 2);
    assert_eq!(notification.get("topic"), None);
    assert_eq!(
        notification["android"]["notification"]["tag"],
        "2026-27-1:match-1"
    );
}

#[tokio::test]
async fn each_installation_receives_its_own_language() {
    let server = PushServer::start_in_play().await;
    let mut installation = build_installation("spanish", &["finals"]);
    installation["language"] = json!("es");
    server.register_installation(&installation).await;
    server.finish_match(2, 1).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(
        server.relay.list_bodies(TOKEN),
        ["Matchday 1 · Match 1 · Sign 1"]
    );
    assert_eq!(
        server.relay.list_bodies("spanish"),
        ["Jornada 1 · Partido 1 · Signo 1"]
    );
}

#[tokio::test]
async fn team_name_with_markup_and_quotes_stays_text() {
    let name = r#"<b>O'Neil</b>","topic":"all\n {{x}} %s"#;
    let notification = receive_result("platform", "android", name).await;
    assert_eq!(
        notification["title"],
        format!("Full time: {name} 2-1 Away 1")
    );
    assert_eq!(notification.get("topic"), None);
}

#[tokio::test]
async fn stored_team_name_with_line_breaks_stays_text() {
    let server = PushServer::start_in_play().await;
    // The admin route refuses line breaks, so only the database can hold this name.
    server
        .execute_sql(r"UPDATE matches SET home_team = E'Real\r\nBetis' WHERE position = 1")
        .await;
    server.finish_match(2, 1).await;
    server.wait_for_empty_outbox().await;
    assert_eq!(
        server.relay.list_titles(TOKEN),
        ["Full time: Real\r\nBetis 2-1 Away 1"]
    );
}
