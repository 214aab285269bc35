use std::ops::Deref;

use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::relay::TestRelay;
use crate::harness::*;

pub const TOKEN: &str = "device-token";
pub const ALL_TOPICS: &[&str] = &["jackpot", "finals", "scrutiny", "prizes", "closingReminder"];

/// An English iOS installation with the preferences named in `enabled` on.
pub fn build_installation(token: &str, enabled: &[&str]) -> Value {
    let mut body = json!({
        "deviceToken": token,
        "platform": "ios",
        "language": "en",
        "couponMatchdayIds": [],
    });
    for name in ALL_TOPICS.iter().chain(&["onlyMine"]) {
        body["preferences"][name] = json!(enabled.contains(name));
    }
    body
}

impl ApiClient {
    pub fn build_installation_request(&self, id: Uuid, body: &Value) -> RequestBuilder {
        self.build_request(Method::PUT, &format!("/v1/installations/{id}"))
            .json(body)
    }

    pub async fn put_installation(&self, id: Uuid, body: &Value) -> TestResponse {
        send_request(self.build_installation_request(id, body)).await
    }

    /// Returns the id of the new installation.
    pub async fn register_installation(&self, body: &Value) -> Uuid {
        let id = Uuid::new_v4();
        self.put_installation(id, body).await.expect_status(204);
        id
    }
}

/// A replica with a relay. It dereferences to the replica.
pub struct PushServer {
    pub server: TestServer,
    pub relay: TestRelay,
}

impl PushServer {
    pub async fn start() -> Self {
        let relay = TestRelay::start().await;
        let server = TestServer::start_with(&[("PUSH_RELAY_URL", &relay.url)]).await;
        Self { server, relay }
    }

    /// Starts with `MATCHDAY_ID` closed, and the installation `TOKEN` subscribed to final results.
    pub async fn start_in_play() -> Self {
        let server = Self::start().await;
        server.publish_closed_matchday().await;
        server.subscribe(TOKEN, &["finals"]).await;
        server
    }

    pub async fn subscribe(&self, token: &str, enabled: &[&str]) -> Uuid {
        self.register_installation(&build_installation(token, enabled))
            .await
    }

    /// Inserts installations subscribed to final results, past the limit on creations.
    pub async fn insert_installations(&self, installation_count: usize) {
        self.execute_sql(&format!(
            "INSERT INTO installations (secret_hash, device_token, platform, language, topics)
             SELECT sha256(n::text::bytea), 'token-' || n, (ARRAY['ios', 'android'])[n % 2 + 1],
                    'es', '{{finals}}'
             FROM generate_series(1, {installation_count}) n"
        ))
        .await;
    }

    /// Finishes match 1 of `MATCHDAY_ID`.
    pub async fn finish_match(&self, home_goals: i32, away_goals: i32) {
        self.put_result(
            MATCHDAY_ID,
            1,
            &build_score("finished", home_goals, away_goals),
        )
        .await
        .expect_status(200);
    }

    /// Afterwards, the relay has received all that the recorded events will ever send.
    pub async fn wait_for_empty_outbox(&self) {
        let pending_events = "notification_events WHERE expansion_cursor IS NOT NULL
                              OR id IN (SELECT event_id FROM notification_messages)";
        self.wait_for_row_count(pending_events, 0).await;
    }

    pub async fn wait_for_failed_attempt(&self) {
        let condition = "notification_messages WHERE attempt_count > 0 AND lease_id IS NULL";
        self.wait_for_row_count(condition, 1).await;
    }

    pub async fn wait_for_row_count(&self, from_clause: &str, row_count: i64) {
        wait_until(&format!("{from_clause} has {row_count} rows"), async || {
            self.database.count_rows(from_clause).await == row_count
        })
        .await;
    }

    /// Has the effect of `seconds` passing, on every backoff, lease and expiry.
    pub async fn advance_outbox_time(&self, seconds: u32) {
        let interval = format!("interval '{seconds} seconds'");
        self.execute_sql(&format!(
            "UPDATE notification_events SET expires_at = expires_at - {interval};
             UPDATE notification_messages SET available_at = available_at - {interval}"
        ))
        .await;
    }

    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.database.pool)
            .await
            .unwrap();
    }
}

impl Deref for PushServer {
    type Target = TestServer;

    fn deref(&self) -> &TestServer {
        &self.server
    }
}
