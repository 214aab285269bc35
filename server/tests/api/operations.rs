//! Runs the commands of docs/operations.md as they are printed there.

use std::path::Path;

use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use crate::harness::*;

const MANUAL: &str = include_str!("../../../docs/operations.md");
const ID: &str = "2015-16-7";

/// A shell with the variables and the programs that the manual assumes.
struct Terminal {
    directory: TempDir,
    variables: Vec<(&'static str, String)>,
}

impl Terminal {
    fn open(server: &TestServer) -> Self {
        let programs = [
            env!("CARGO_BIN_EXE_quince-server").into(),
            find_postgres_program("pg_dump"),
        ];
        let [server_directory, postgres_directory] = programs
            .each_ref()
            .map(|path| Path::parent(path).unwrap().display());
        let path = format!(
            "{server_directory}:{postgres_directory}:{}",
            std::env::var("PATH").unwrap()
        );
        Self {
            directory: TempDir::new().unwrap(),
            variables: vec![
                ("PATH", path),
                ("API", format!("http://{}", server.address)),
                ("KEY", server.admin_key.clone()),
                ("DATABASE_URL", server.database.url.to_string()),
            ],
        }
    }

    /// Runs the first code block under `heading`.
    async fn run_section(&self, heading: &str) {
        let script = [extract_script("Before you start"), extract_script(heading)].join("\n");
        let output = Command::new("sh")
            .args(["-ec", &script])
            .env_clear()
            .envs(self.variables.clone())
            .current_dir(&self.directory)
            .output()
            .await
            .unwrap();
        assert!(output.status.success(), "{heading}: {output:?}");
    }
}

fn extract_script(heading: &str) -> &'static str {
    let (_, section) = MANUAL.split_once(&format!("# {heading}\n")).expect(heading);
    let (_, block) = section.split_once("```sh\n").unwrap();
    block.split_once("```").unwrap().0
}

#[tokio::test]
async fn documented_week_leads_from_publication_to_prizes() {
    let server = TestServer::start().await;
    let terminal = Terminal::open(&server);
    std::fs::write(
        terminal.directory.path().join("selae.json"),
        include_str!("../fixtures/selae_final.json"),
    )
    .unwrap();
    let steps = [
        ("Publish the matchday", "/jackpotCents", json!(120_000_000)),
        ("Enter a live score", "/status", json!("live")),
        ("Enter a final result", "/matches/0/resultSign", json!("X")),
        ("Correct a result", "/matches/0/resultSign", json!("1")),
        ("Postpone a match", "/matches/1/state", json!("postponed")),
        ("Enter the drawn sign", "/matches/1/resultSign", json!("X")),
        ("Preview an import", "/status", json!("live")),
        ("Import SELAE's file", "/status", json!("scrutinised")),
        (
            "Enter or correct prizes",
            "/prizes/5/prizePerWinnerCents",
            json!(150),
        ),
    ];

    for (heading, pointer, expected) in steps {
        terminal.run_section(heading).await;

        assert_eq!(
            server.get_matchday(ID).await.pointer(pointer),
            Some(&expected),
            "{heading}"
        );
    }
}

#[tokio::test]
async fn documented_restore_gives_the_dumped_matchday_under_a_new_sync_epoch() {
    let server = TestServer::start().await;
    let terminal = Terminal::open(&server);
    let mut dumped = server.publish_closed_matchday().await;
    terminal.run_section("Back up").await;
    server
        .put_result(MATCHDAY_ID, 1, &build_score("live", 1, 0))
        .await
        .expect_status(200);
    let database = server.database.clone();
    server.stop().await;

    terminal.run_section("Restore").await;

    let restored_server = TestServer::start_on(&database, &[]).await;
    let mut restored = restored_server.get_matchday(MATCHDAY_ID).await;
    assert_ne!(restored["syncEpoch"].take(), dumped["syncEpoch"].take());
    assert_eq!(restored, dumped);
    restored_server
        .put_result(MATCHDAY_ID, 1, &build_score("live", 2, 0))
        .await
        .expect_status(200);
}
