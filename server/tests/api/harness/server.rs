use std::ops::Deref;
use std::sync::Arc;

use quince_server::config::Config;
use quince_server::server::Server;
use quince_server::state::AppState;

use super::{ApiClient, TestDatabase};

/// A replica in the test's own process. It dereferences to its client.
pub struct TestServer {
    client: ApiClient,
    server: Server,
    pub database: Arc<TestDatabase>,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `overrides` are settings by the names of their environment variables.
    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        Self::start_on(&TestDatabase::create().await, overrides).await
    }

    /// Starts a replica on an existing database.
    pub async fn start_on(database: &Arc<TestDatabase>, overrides: &[(&str, &str)]) -> Self {
        let settings = database.build_settings(overrides);
        let config = Config::from_lookup(&|name| settings.get(name).cloned()).unwrap();
        let server = Server::start(config).await.unwrap();
        Self {
            client: ApiClient::new(server.address, &database.admin_key),
            server,
            database: database.clone(),
        }
    }

    /// For running a job's function without waiting for its timer.
    pub fn state(&self) -> &AppState {
        &self.server.state
    }

    pub async fn stop(self) {
        self.server.stop().await.unwrap();
    }
}

impl Deref for TestServer {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
