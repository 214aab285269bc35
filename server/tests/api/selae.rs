mod closing_time;
mod formats;
mod merging;

use serde_json::{Value, json};

use crate::harness::*;

const IMPORT_PATH: &str = "/v1/admin/imports/selae";
const ID: &str = "2015-16-7";
const FINAL_FILE: &str = include_str!("../fixtures/selae_final.json");
const ON_SALE_FILE: &str = include_str!("../fixtures/selae_on_sale.json");

fn read_final_file() -> Value {
    serde_json::from_str(FINAL_FILE).unwrap()
}

fn read_on_sale_file() -> Value {
    serde_json::from_str(ON_SALE_FILE).unwrap()
}

/// The file while in play: the first `result_count` matches have a result and no kick-off.
fn build_partial_file(result_count: usize) -> Value {
    let mut file = read_on_sale_file();
    for index in 0..result_count {
        file["partidos"][index] = read_final_file()["partidos"][index].clone();
    }
    file
}

/// Returns the report of the file's first matchday.
async fn import_file(server: &ApiClient, file: &Value, query: &str) -> Value {
    let response = server
        .upload_file(&format!("{IMPORT_PATH}{query}"), file.to_string())
        .await;
    response.expect_status(200)["matchdays"][0].clone()
}

#[tokio::test]
async fn dry_run_reports_the_changes_and_writes_nothing() {
    let server = TestServer::start().await;
    import_file(&server, &read_on_sale_file(), "").await;
    let before = server.get_matchday(ID).await;

    let report = import_file(&server, &build_partial_file(1), "?dryRun=true").await;

    assert_eq!(report["outcome"], "updated");
    assert_eq!(report["changes"], json!(["match 1 result: 2-1 (1)"]));
    assert_eq!(server.get_matchday(ID).await, before);
    assert_eq!(
        server
            .database
            .count_rows("matches WHERE state <> 'scheduled'")
            .await,
        0
    );
    assert_eq!(server.database.count_rows("audit_log").await, 1);
}

#[tokio::test]
async fn misspelt_option_is_refused() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(&format!("{IMPORT_PATH}?dryrun=true"), FINAL_FILE)
        .await;

    response.assert_invalid_field("dryrun");
}

#[tokio::test]
async fn failure_in_the_last_matchday_rolls_back_the_first() {
    let server = TestServer::start().await;
    let mut undecided_with_prizes = read_on_sale_file();
    undecided_with_prizes["jornada"] = json!("8");
    undecided_with_prizes["escrutinio"] = read_final_file()["escrutinio"].clone();

    let file = json!([read_final_file(), undecided_with_prizes]);
    let response = server.upload_file(IMPORT_PATH, file.to_string()).await;

    response.assert_problem(409, "results_incomplete");
    assert!(
        response.body["detail"]
            .as_str()
            .unwrap()
            .starts_with("matchday 2015-16-8")
    );
    assert_eq!(server.database.count_rows("matchdays").await, 0);
}

#[tokio::test]
async fn imports_in_opposite_orders_and_result_writes_do_not_deadlock() {
    let server = TestServer::start().await;
    let build_file = |numbers: Vec<u32>, jackpot: u32| -> Value {
        let draws = numbers.into_iter().map(|number| {
            let mut draw = read_on_sale_file();
            draw["jornada"] = json!(number);
            draw["premio_bote"] = json!(jackpot);
            draw
        });
        draws.collect()
    };
    import_file(&server, &build_file((1..=8).collect(), 0), "").await;

    for goals in 1..=3 {
        let ascending = build_file((1..=8).collect(), 1);
        let descending = build_file((1..=8).rev().collect(), 2);
        let score = build_score("live", goals, 0);
        let (_, _, response) = tokio::join!(
            import_file(&server, &ascending, ""),
            import_file(&server, &descending, ""),
            server.put_result(ID, 1, &score),
        );
        response.expect_status(200);
    }

    assert_eq!(server.get_matchday(ID).await["matches"][0]["homeGoals"], 3);
}
