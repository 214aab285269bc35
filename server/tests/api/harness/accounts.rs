use quince_server::token::{generate_token, hash_token};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgTransaction};

use super::{ApiClient, TestDatabase, TestResponse, send_request, wait_until};

pub const EMAIL: &str = "player@example.com";
pub const OTHER_EMAIL: &str = "other@example.com";

impl TestDatabase {
    /// Stores a session without the e-mail step, and returns its session token.
    pub async fn create_session(&self, email: &str) -> String {
        let token = generate_token();
        sqlx::query(
            "WITH account AS (
                 INSERT INTO accounts (email) VALUES ($1)
                 ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id
             ), session AS (
                 INSERT INTO sessions (account_id, refresh_token_hash, expires_at)
                 SELECT id, $2, now() + interval '30 days' FROM account RETURNING id
             )
             INSERT INTO session_tokens (token_hash, session_id) SELECT $3, id FROM session",
        )
        .bind(email)
        .bind(hash_token(&generate_token()))
        .bind(hash_token(&token))
        .execute(&self.pool)
        .await
        .unwrap();
        token
    }

    /// Simulates that `interval` ("10 minutes") passes for codes, sessions and rate limits.
    pub async fn advance_expiry_clock(&self, interval: &str) {
        for table in ["sign_in_codes", "sessions", "rate_limits"] {
            let statement = format!("UPDATE {table} SET expires_at = expires_at - $1::interval");
            sqlx::query(AssertSqlSafe(statement))
                .bind(interval)
                .execute(&self.pool)
                .await
                .unwrap();
        }
    }

    /// Runs `statement` in a transaction that holds its locks until the caller ends it.
    pub async fn hold_locks(&self, statement: &'static str) -> PgTransaction<'static> {
        let mut transaction = self.pool.begin().await.unwrap();
        sqlx::raw_sql(statement)
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction
    }

    pub async fn wait_for_blocked_queries(&self, query_count: i64) {
        let blocked_queries =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(
            &format!("{query_count} queries wait for a lock"),
            async || self.count_rows(blocked_queries).await >= query_count,
        )
        .await;
    }
}

impl ApiClient {
    pub async fn post_json(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn send_with_token(&self, method: Method, path: &str, token: &str) -> TestResponse {
        send_request(self.build_request(method, path).bearer_auth(token)).await
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.post_json("/v1/auth/codes", &json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.post_json(
            "/v1/auth/sessions",
            &json!({ "email": email, "code": code }),
        )
        .await
    }

    pub async fn refresh_session(&self, refresh_token: &str) -> TestResponse {
        let body = json!({ "refreshToken": refresh_token });
        self.post_json("/v1/auth/sessions/refresh", &body).await
    }

    pub async fn sign_out(&self, token: &str) -> TestResponse {
        self.send_with_token(Method::DELETE, "/v1/auth/sessions/current", token)
            .await
    }

    pub async fn delete_account(&self, token: &str) -> TestResponse {
        self.send_with_token(Method::DELETE, "/v1/account", token)
            .await
    }
}
