use std::ops::Deref;
use std::process::{ExitStatus, Stdio};
use std::sync::Arc;

use reqwest::Method;
use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::{ApiClient, TestDatabase};

/// The server's binary, with the settings of `database` as its whole environment.
pub fn create_command(database: &TestDatabase, overrides: &[(&str, &str)]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_quince-server"));
    command
        .env_clear()
        .envs(database.build_settings(overrides))
        .kill_on_drop(true);
    command
}

/// A replica in a process of its own, for tests of signals, logs and metrics.
/// It dereferences to its client.
pub struct ServerProcess {
    client: ApiClient,
    child: Child,
    log_file: NamedTempFile,
    pub database: Arc<TestDatabase>,
}

impl ServerProcess {
    pub async fn start_on(database: &Arc<TestDatabase>, overrides: &[(&str, &str)]) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut child = create_command(database, overrides)
            .arg("serve")
            .stdout(Stdio::piped())
            .stderr(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let Some(line) = lines.next_line().await.unwrap() else {
            panic!(
                "the server exited: {}",
                std::fs::read_to_string(&log_file).unwrap()
            );
        };
        let address = line
            .trim_start_matches("listening on http://")
            .parse()
            .unwrap();
        Self {
            client: ApiClient::new(address, &database.admin_key),
            child,
            log_file,
            database: database.clone(),
        }
    }

    /// The log so far, one JSON object a line.
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Fails if any line is not a JSON object of its own.
    pub fn parse_log(&self) -> Vec<Value> {
        self.read_log()
            .lines()
            .map(|line| serde_json::from_str(line).unwrap())
            .collect()
    }

    /// Needs `METRICS_ADDRESS`.
    pub async fn scrape_metrics(&self) -> String {
        let log = self.parse_log();
        let address = log
            .iter()
            .find_map(|entry| entry["fields"]["metrics_address"].as_str())
            .unwrap();
        let client = ApiClient::new(address.parse().unwrap(), "");
        let response = client
            .build_request(Method::GET, "/metrics")
            .send()
            .await
            .unwrap();
        response.text().await.unwrap()
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM and waits for the exit.
    pub async fn terminate(&mut self) -> ExitStatus {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        self.child.wait().await.unwrap()
    }
}

impl Deref for ServerProcess {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
