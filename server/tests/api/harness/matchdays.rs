use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use super::{ApiClient, TestResponse};

/// The id of `build_matchday(1, …)`.
pub const MATCHDAY_ID: &str = "2026-27-1";

/// The admin body of matchday `2026-27-{number}`. Match N is `Home N` against `Away N`, kicks off
/// at `closes_at`, and has the feed id `event-{number}-{N}`.
pub fn build_matchday(number: u32, closes_at: DateTime<Utc>) -> Value {
    let matches: Vec<Value> = (1..=15)
        .map(|position| {
            json!({
                "position": position,
                "homeTeam": format!("Home {position}"),
                "awayTeam": format!("Away {position}"),
                "kickoff": closes_at,
                "externalEventId": format!("event-{number}-{position}"),
            })
        })
        .collect();
    json!({
        "season": "2026-27",
        "number": number,
        "closesAt": closes_at,
        "jackpotCents": 0,
        "betPriceCents": 75,
        "matches": matches,
    })
}

/// Negative `hours` give a past time.
pub fn add_hours_to_now(hours: i64) -> DateTime<Utc> {
    Utc::now() + TimeDelta::hours(hours)
}

pub fn build_score(state: &str, home_goals: i32, away_goals: i32) -> Value {
    json!({ "state": state, "homeGoals": home_goals, "awayGoals": away_goals })
}

/// All six categories, each with 10 winners of `prize_per_winner_cents`.
pub fn build_prizes(prize_per_winner_cents: Option<i64>) -> Value {
    let prizes = ["special", "c14", "c13", "c12", "c11", "c10"].map(|category| {
        json!({ "category": category, "winners": 10, "prizePerWinnerCents": prize_per_winner_cents })
    });
    json!({ "prizes": prizes })
}

impl ApiClient {
    pub async fn put_matchday(&self, body: &Value) -> TestResponse {
        let season = body["season"].as_str().unwrap();
        self.put_as_admin(
            &format!("/v1/admin/matchdays/{season}-{}", body["number"]),
            body,
        )
        .await
    }

    pub async fn put_result(&self, id: &str, position: u32, body: &Value) -> TestResponse {
        self.put_as_admin(
            &format!("/v1/admin/matchdays/{id}/matches/{position}/result"),
            body,
        )
        .await
    }

    pub async fn put_prizes(&self, id: &str, body: &Value) -> TestResponse {
        self.put_as_admin(&format!("/v1/admin/matchdays/{id}/prizes"), body)
            .await
    }

    pub async fn get_matchday(&self, id: &str) -> Value {
        self.get(&format!("/v1/matchdays/{id}"))
            .await
            .expect_status(200)
    }

    /// Publishes `MATCHDAY_ID`, closing in a day.
    pub async fn publish_open_matchday(&self) -> Value {
        self.put_matchday(&build_matchday(1, add_hours_to_now(24)))
            .await
            .expect_status(200)
    }

    /// Publishes `MATCHDAY_ID`, closed an hour ago.
    pub async fn publish_closed_matchday(&self) -> Value {
        self.put_matchday(&build_matchday(1, add_hours_to_now(-1)))
            .await
            .expect_status(200)
    }

    /// Finishes every match 1-0.
    pub async fn finish_all_matches(&self, id: &str) {
        for position in 1..=15 {
            self.put_result(id, position, &build_score("finished", 1, 0))
                .await
                .expect_status(200);
        }
    }
}
