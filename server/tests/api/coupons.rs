//! The contract suite (test/contract) also checks the protocol, here and in the in-memory API.

mod concurrency;
mod crash;
mod download;
mod validation;
mod writes;

use serde_json::json;
use uuid::Uuid;

use crate::harness::*;

/// Returns a server with an open matchday, and a session token.
async fn start_server() -> (TestServer, String) {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;
    let token = server.database.create_session(EMAIL).await;
    (server, token)
}
