use std::process::Output;

use crate::harness::*;

async fn run_command(database: &TestDatabase, arguments: &[&str]) -> Output {
    create_command(database, &[])
        .args(arguments)
        .output()
        .await
        .unwrap()
}

async fn create_client(server: &TestServer, key_name: &str) -> ApiClient {
    let output = run_command(&server.database, &["admin-key", "create", key_name]).await;
    ApiClient::new(
        server.address,
        str::from_utf8(&output.stdout).unwrap().trim_end(),
    )
}

#[tokio::test]
async fn created_key_works_until_it_is_revoked() {
    let server = TestServer::start().await;
    let client = create_client(&server, "weekend").await;
    let body = build_matchday(1, add_hours_to_now(1));
    client.put_matchday(&body).await.expect_status(200);

    run_command(&server.database, &["admin-key", "revoke", "weekend"]).await;

    client
        .put_matchday(&body)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn key_list_shows_names_and_states() {
    let database = TestDatabase::create().await;
    run_command(&database, &["admin-key", "create", "weekend"]).await;
    run_command(&database, &["admin-key", "revoke", "test"]).await;

    let output = run_command(&database, &["admin-key", "list"]).await;

    let lines = str::from_utf8(&output.stdout).unwrap().lines();
    let rows: Vec<_> = lines
        .map(|line| line.rsplit_once('\t').unwrap().0)
        .collect();
    assert_eq!(rows, ["test\trevoked", "weekend\tactive"]);
}

#[tokio::test]
async fn second_active_key_with_the_same_name_is_refused() {
    let database = TestDatabase::create().await;

    let output = run_command(&database, &["admin-key", "create", "test"]).await;

    assert!(!output.status.success());
    assert!(output.stdout.is_empty());
}

#[tokio::test]
async fn missing_or_invalid_setting_stops_start_up_with_its_name() {
    let database = TestDatabase::create().await;
    let cases = [
        ("DATABASE_URL", ""),
        ("SMTP_URL", "ftp://127.0.0.1"),
        ("MAIL_FROM", "nobody"),
        ("SIGN_IN_HMAC_KEY", "short-secret"),
        ("LISTEN_ADDRESS", "8080"),
        ("DATABASE_POOL_SIZE", "0"),
        ("TRUSTED_PROXY", "proxy"),
    ];

    for (name, value) in cases {
        let output = create_command(&database, &[(name, value)])
            .arg("serve")
            .output()
            .await
            .unwrap();

        assert!(!output.status.success());
        assert!(
            str::from_utf8(&output.stderr).unwrap().contains(name),
            "{name}"
        );
    }
}
