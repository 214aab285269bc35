use super::*;

#[tokio::test]
async fn final_file_gives_teams_results_jackpot_and_prizes() {
    let server = TestServer::start().await;

    server
        .upload_file(IMPORT_PATH, FINAL_FILE)
        .await
        .expect_status(200);

    let matchday = server.get_matchday(ID).await;
    let (matches, prizes) = (&matchday["matches"], matchday["prizes"].as_array().unwrap());
    assert_eq!(matchday["status"], "scrutinised");
    assert_eq!(matchday["jackpotCents"], 120_000_000);
    assert_eq!(matches[0]["homeTeam"], "Alavés");
    assert_eq!(matches[13]["homeTeam"], "Eibar (f)");
    assert_eq!(matches[1]["resultSign"], "X");
    assert_eq!(
        matches[14]["resultPleno"],
        json!({ "home": "2", "away": "M" })
    );
    let amounts: Vec<_> = prizes
        .iter()
        .map(|prize| &prize["prizePerWinnerCents"])
        .collect();
    assert_eq!(amounts, [0, 8_123_456, 221_030, 14_800, 1705, 0]);
}

#[tokio::test]
async fn search_result_takes_kickoffs_from_fecha_completa() {
    let server = TestServer::start().await;
    let mut draw = read_on_sale_file();
    draw["partidos"][0] = json!({
        "posicion": 1, "local": "Alavés (m)", "visitante": "Betis (m)", "signo": null,
        "marcador": null, "fecha": "02-10-2015", "fecha_completa": "2015-10-02 21:00:00",
    });

    import_file(&server, &json!([draw]), "").await;

    assert_eq!(
        server.get_matchday(ID).await["matches"][0]["kickoff"],
        "2015-10-02T19:00:00Z"
    );
}

#[tokio::test]
async fn sign_wins_over_a_score_that_disagrees() {
    let server = TestServer::start().await;
    let mut file = read_final_file();
    file["partidos"][14]["signo"] = json!("1-1");

    import_file(&server, &file, "").await;

    let game = &server.get_matchday(ID).await["matches"][14];
    assert_eq!(game["resultPleno"], json!({ "home": "1", "away": "1" }));
    assert_eq!(game["awayGoals"], 3);
}

#[tokio::test]
async fn empty_answer_imports_nothing() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(IMPORT_PATH, r#""No se ha encontrado ningún registro.""#)
        .await;

    assert_eq!(response.expect_status(200)["matchdays"], json!([]));
}

#[tokio::test]
async fn file_saved_by_another_program_gives_the_same_matchday() {
    let server = TestServer::start().await;
    import_file(&server, &read_final_file(), "").await;
    let files = [
        format!("\u{feff}{}", FINAL_FILE.replace('\n', "\r\n")),
        FINAL_FILE.replace('é', "e\u{301}"),
        FINAL_FILE.replace("04 22:55", "04T22:55"),
        FINAL_FILE
            .replace(r#""2210,3""#, "2210.3")
            .replace(r#""41""#, "41"),
    ];

    for file in files {
        let report = server
            .upload_file(IMPORT_PATH, file)
            .await
            .expect_status(200);

        assert_eq!(report["matchdays"][0]["outcome"], "unchanged");
        assert_eq!(report["matchdays"][0]["differences"], json!([]));
    }
}

#[tokio::test]
async fn file_in_another_encoding_is_refused_with_the_cause() {
    let server = TestServer::start().await;
    let latin1: Vec<u8> = FINAL_FILE
        .chars()
        .map(|character| character as u8)
        .collect();

    let problem = server
        .upload_file(IMPORT_PATH, latin1)
        .await
        .expect_status(400);

    assert!(problem["detail"].as_str().unwrap().contains("not UTF-8"));
}

#[tokio::test]
async fn truncated_file_is_refused_and_changes_nothing() {
    let server = TestServer::start().await;

    let response = server
        .upload_file(IMPORT_PATH, &FINAL_FILE[..FINAL_FILE.len() - 100])
        .await;

    response.assert_problem(400, "invalid_request");
    assert_eq!(server.database.count_rows("matchdays").await, 0);
}

#[tokio::test]
async fn unreadable_value_is_refused_by_its_field() {
    let server = TestServer::start().await;
    let cases = [
        ("/game_id", json!("LAPR"), "game_id"),
        ("/temporada", json!("2015-2017"), "temporada"),
        ("/jornada", json!("0"), "jornada"),
        ("/fecha_sorteo", json!("04/10/15 22:55:00"), "fecha_sorteo"),
        ("/partidos", json!([]), "partidos"),
        ("/partidos/3/local", json!("Ge\0tafe"), "partidos[3].local"),
        ("/partidos/3/marcador", json!("1"), "partidos[3].marcador"),
        ("/partidos/3/signo", json!(null), "partidos[3].signo"),
        ("/partidos/14/signo", json!("2"), "partidos[14].signo"),
        (
            "/escrutinio/1/premio",
            json!("1.234"),
            "escrutinio[1].premio",
        ),
        ("/escrutinio/1/categoria", json!(1), "escrutinio"),
    ];

    for (pointer, value, field) in cases {
        let mut file = read_final_file();
        *file.pointer_mut(pointer).unwrap() = value;

        server
            .upload_file(IMPORT_PATH, file.to_string())
            .await
            .assert_invalid_field(field);
    }
}
