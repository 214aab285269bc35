mod accounts;
mod client;
mod cluster;
mod coupons;
mod database;
mod matchdays;
mod process;
mod server;
mod smtp;
mod socket;

use std::time::Duration;

pub use accounts::*;
pub use client::{ApiClient, TestResponse, send_request};
pub use cluster::{TestCluster, find_postgres_program};
pub use coupons::*;
pub use database::TestDatabase;
pub use matchdays::*;
pub use process::{ServerProcess, create_command};
pub use server::TestServer;
pub use smtp::{ReceivedMail, SmtpInbox};
pub use socket::TestSocket;

/// Generous, because it is reached only by a test that fails.
pub const TEST_TIMEOUT: Duration = Duration::from_secs(60);

/// Polls `condition` until it holds, and panics with `description` at the timeout.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(25)).await;
        }
    };
    let outcome = tokio::time::timeout(TEST_TIMEOUT, poll).await;
    assert!(outcome.is_ok(), "timed out waiting until {description}");
}
