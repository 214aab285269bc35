use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};
use std::time::Duration;

use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use quince_server::feed::{FeedClient, poll_feed};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::sync::RwLock;

use crate::harness::*;

/// A score feed on a loopback port. It stops with the test's runtime.
pub struct FeedProvider {
    pub url: String,
    response: Mutex<(StatusCode, String)>,
    request_count: AtomicUsize,
    /// Responses wait while a test holds the write lock.
    pub response_gate: RwLock<()>,
}

impl FeedProvider {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let provider = Arc::new(Self {
            url: format!(
                "http://{}/scores?key=secret",
                listener.local_addr().unwrap()
            ),
            response: Mutex::default(),
            request_count: AtomicUsize::new(0),
            response_gate: RwLock::default(),
        });
        provider.set_entries(&[]);
        let router = Router::new()
            .route("/scores", get(send_response))
            .with_state(provider.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        provider
    }

    pub fn set_response(&self, status: StatusCode, body: &str) {
        *self.response.lock().unwrap() = (status, body.to_owned());
    }

    pub fn set_entries(&self, entries: &[Value]) {
        self.set_response(StatusCode::OK, &json!({ "scores": entries }).to_string());
    }

    pub fn get_request_count(&self) -> usize {
        self.request_count.load(Ordering::SeqCst)
    }

    pub async fn poll_with_timeout(
        &self,
        server: &TestServer,
        timeout: Duration,
    ) -> anyhow::Result<()> {
        poll_feed(
            server.state(),
            &FeedClient::new(self.url.parse()?, timeout)?,
        )
        .await
    }

    pub async fn poll_from(&self, server: &TestServer) -> anyhow::Result<()> {
        self.poll_with_timeout(server, TEST_TIMEOUT).await
    }

    /// Publishes `entry` alone and has `server` poll it.
    pub async fn deliver_entry(&self, server: &TestServer, entry: Value) {
        self.set_entries(&[entry]);
        self.poll_from(server).await.unwrap();
    }
}

async fn send_response(State(provider): State<Arc<FeedProvider>>) -> (StatusCode, String) {
    provider.request_count.fetch_add(1, Ordering::SeqCst);
    let _gate = provider.response_gate.read().await;
    provider.response.lock().unwrap().clone()
}
