use super::*;

async fn start_with_file(file: &Value) -> TestServer {
    let server = TestServer::start().await;
    import_file(&server, file, "").await;
    server
}

fn build_corrected_file() -> Value {
    let mut file = read_final_file();
    file["partidos"][0]["marcador"] = json!("1 - 1");
    file["partidos"][0]["signo"] = json!("X");
    file["escrutinio"][1]["premio"] = json!("5");
    file
}

#[tokio::test]
async fn repeated_import_keeps_the_revision() {
    let server = start_with_file(&read_final_file()).await;

    let report = import_file(&server, &read_final_file(), "").await;

    assert_eq!(report["outcome"], "unchanged");
    assert_eq!(server.get_matchday(ID).await["revision"], 1);
}

#[tokio::test]
async fn later_stage_keeps_the_kickoffs_that_it_omits() {
    let server = start_with_file(&read_on_sale_file()).await;

    import_file(&server, &read_final_file(), "").await;

    assert_eq!(
        server.get_matchday(ID).await["matches"][2]["kickoff"],
        "2015-10-03T14:15:00Z"
    );
}

#[tokio::test]
async fn earlier_stage_removes_no_result_or_prize_even_with_overwrite() {
    let server = start_with_file(&read_on_sale_file()).await;
    import_file(&server, &read_final_file(), "").await;
    let before = server.get_matchday(ID).await;

    import_file(&server, &build_partial_file(6), "?overwrite=true").await;

    assert_eq!(server.get_matchday(ID).await, before);
}

#[tokio::test]
async fn differing_result_and_prize_are_reported_and_kept() {
    let server = start_with_file(&read_final_file()).await;

    let report = import_file(&server, &build_corrected_file(), "").await;

    let expected = [
        "match 1: stored 2-1 (1), file 1-1 (X)",
        "prize: stored c14 with 3 winners of 8123456 cents, file c14 with 3 winners of 500 cents",
    ];
    assert_eq!(report["differences"], json!(expected));
    assert_eq!(server.get_matchday(ID).await["revision"], 1);
}

#[tokio::test]
async fn overwrite_changes_a_result_and_a_prize() {
    let server = start_with_file(&read_final_file()).await;

    import_file(&server, &build_corrected_file(), "?overwrite=true").await;

    let matchday = server.get_matchday(ID).await;
    assert_eq!(matchday["matches"][0]["resultSign"], "X");
    assert_eq!(matchday["prizes"][1]["prizePerWinnerCents"], 500);
}

#[tokio::test]
async fn unknown_amount_is_filled_without_overwrite() {
    let mut winners_only = read_final_file();
    winners_only["escrutinio"][1]["premio"] = json!(null);
    let server = start_with_file(&winners_only).await;

    import_file(&server, &read_final_file(), "").await;

    assert_eq!(
        server.get_matchday(ID).await["prizes"][1]["prizePerWinnerCents"],
        8_123_456
    );
}

#[tokio::test]
async fn postponed_match_takes_the_drawn_sign_and_not_the_invented_score() {
    let server = start_with_file(&read_on_sale_file()).await;
    server
        .put_result(ID, 1, &json!({ "state": "postponed" }))
        .await
        .expect_status(200);

    import_file(&server, &read_final_file(), "").await;

    let game = &server.get_matchday(ID).await["matches"][0];
    assert_eq!(
        json!([game["state"], game["resultSign"], game["homeGoals"]]),
        json!(["postponed", "1", null])
    );
}

#[tokio::test]
async fn other_teams_replace_a_fixture_that_has_not_begun() {
    let server = start_with_file(&read_on_sale_file()).await;
    let mut file = read_on_sale_file();
    file["partidos"][0]["local"] = json!("Lugo (m)");

    import_file(&server, &file, "").await;

    let game = &server.get_matchday(ID).await["matches"][0];
    assert_eq!(game["homeTeam"], "Lugo");
    assert!(game["replacedAt"].is_string());
}

#[tokio::test]
async fn other_teams_are_a_difference_once_the_match_has_a_result() {
    let server = start_with_file(&read_final_file()).await;
    let mut file = read_final_file();
    file["partidos"][0]["local"] = json!("Lugo (m)");

    let report = import_file(&server, &file, "").await;

    assert_eq!(
        report["differences"],
        json!(["match 1: stored Alavés v Betis, file Lugo v Betis"])
    );
    assert_eq!(report["outcome"], "unchanged");
}

#[tokio::test]
async fn bet_price_defaults_to_75_and_then_to_the_stored_one() {
    let server = start_with_file(&read_on_sale_file()).await;
    assert_eq!(server.get_matchday(ID).await["betPriceCents"], 75);

    import_file(&server, &read_on_sale_file(), "?betPriceCents=100").await;
    import_file(&server, &read_final_file(), "").await;

    assert_eq!(server.get_matchday(ID).await["betPriceCents"], 100);
}
