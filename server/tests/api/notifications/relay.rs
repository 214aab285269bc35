//! A relay that answers as gorush does with `core.sync: true`.

use std::collections::HashMap;

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use axum::{Json, Router};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::sync::watch;

use crate::harness::wait_until;

#[derive(Default)]
pub struct RelayState {
    /// Answers 503.
    pub is_down: bool,
    /// Holds each request until this is false again.
    pub is_paused: bool,
    /// Errors by device token. The empty token fails whole notifications, as an FCM outage does.
    pub errors: HashMap<&'static str, &'static str>,
    pub request_count: usize,
    /// Each delivered token with its notification, in order.
    deliveries: Vec<(String, Value)>,
}

pub struct TestRelay {
    pub url: String,
    state: watch::Sender<RelayState>,
}

impl TestRelay {
    pub async fn start() -> Self {
        let state = watch::Sender::new(RelayState::default());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let router = Router::new()
            .route("/api/push", post(handle_push))
            .with_state(state.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, state }
    }

    pub fn configure(&self, change: impl FnOnce(&mut RelayState)) {
        self.state.send_modify(change);
    }

    pub fn get_request_count(&self) -> usize {
        self.state.borrow().request_count
    }

    pub async fn wait_for_requests(&self, request_count: usize) {
        wait_until("the relay receives the requests", async || {
            self.get_request_count() >= request_count
        })
        .await;
    }

    pub fn list_tokens(&self) -> Vec<String> {
        let state = self.state.borrow();
        state
            .deliveries
            .iter()
            .map(|(token, _)| token.clone())
            .collect()
    }

    pub fn list_notifications(&self, token: &str) -> Vec<Value> {
        let state = self.state.borrow();
        let deliveries = state
            .deliveries
            .iter()
            .filter(|(recipient, _)| recipient == token);
        deliveries
            .map(|(_, notification)| notification.clone())
            .collect()
    }

    pub fn list_titles(&self, token: &str) -> Vec<String> {
        self.list_field(token, "title")
    }

    pub fn list_bodies(&self, token: &str) -> Vec<String> {
        self.list_field(token, "message")
    }

    fn list_field(&self, token: &str, name: &str) -> Vec<String> {
        let notifications = self.list_notifications(token);
        notifications
            .iter()
            .map(|item| item[name].as_str().unwrap().to_owned())
            .collect()
    }
}

async fn handle_push(
    State(state): State<watch::Sender<RelayState>>,
    Json(body): Json<Value>,
) -> Result<Json<Value>, StatusCode> {
    let is_down = state.borrow().is_down;
    state.send_modify(|state| state.request_count += 1);
    state
        .subscribe()
        .wait_for(|state| !state.is_paused)
        .await
        .unwrap();
    let notifications = body["notifications"].as_array().unwrap();
    if is_down {
        return Err(StatusCode::SERVICE_UNAVAILABLE);
    }
    if notifications.is_empty() || notifications.len() > 100 {
        return Err(StatusCode::BAD_REQUEST);
    }

    let mut logs = Vec::new();
    let mut token_count = 0;
    state.send_modify(|state| {
        for notification in notifications {
            let mut notification = notification.clone();
            let tokens: Vec<String> = serde_json::from_value(notification["tokens"].take()).unwrap();
            token_count += tokens.len();
            let mut log_failure = |token: &str, error: &str| {
                let id = &notification["notif_id"];
                logs.push(json!({ "notif_id": id, "type": "failed-push", "token": token, "error": error }));
            };
            if let Some(error) = state.errors.get("") {
                log_failure("", error);
                continue;
            }
            for token in &tokens {
                match state.errors.get(token.as_str()) {
                    _ if tokens.len() > 500 => log_failure(token, "up to 500 tokens"),
                    Some(error) => log_failure(token, error),
                    None => state.deliveries.push((token.clone(), notification.clone())),
                }
            }
        }
    });
    Ok(Json(
        json!({ "success": "ok", "counts": token_count, "logs": logs }),
    ))
}
