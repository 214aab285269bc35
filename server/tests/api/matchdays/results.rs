use super::*;

#[tokio::test]
async fn finished_match_takes_its_sign_from_the_goals() {
    let server = start_with_closed_matchday().await;

    for (home_goals, away_goals, expected) in [(2, 1, "1"), (0, 0, "X"), (3, 4, "2")] {
        let game = set_result(&server, 1, build_score("finished", home_goals, away_goals)).await;

        assert_eq!(game["resultSign"], expected);
    }
}

#[tokio::test]
async fn match_in_play_has_no_sign_or_pleno() {
    let server = start_with_closed_matchday().await;

    let game = set_result(&server, 15, build_score("halftime", 2, 0)).await;

    assert!(game["resultSign"].is_null() && game["resultPleno"].is_null());
}

#[tokio::test]
async fn correction_from_three_goals_to_two_turns_the_pleno_from_m_to_2() {
    let server = start_with_closed_matchday().await;

    let first = set_result(&server, 15, build_score("finished", 3, 0)).await;
    let corrected = set_result(&server, 15, build_score("finished", 2, 0)).await;

    assert_eq!(first["resultPleno"], json!({ "home": "M", "away": "0" }));
    assert_eq!(
        corrected["resultPleno"],
        json!({ "home": "2", "away": "0" })
    );
}

#[tokio::test]
async fn fixed_sign_wins_over_the_goals_until_it_is_omitted() {
    let server = start_with_closed_matchday().await;
    let mut result = build_score("finished", 2, 0);
    result["resultSign"] = json!("2");

    let fixed = set_result(&server, 1, result).await;
    let cleared = set_result(&server, 1, build_score("finished", 2, 0)).await;

    assert_eq!([&fixed["resultSign"], &cleared["resultSign"]], ["2", "1"]);
}

#[tokio::test]
async fn void_match_keeps_the_matchday_live_until_its_sign_is_drawn() {
    let server = start_with_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;

    set_result(&server, 7, build_score("void", 1, 0)).await;
    assert_eq!(get_status(&server).await, "live");

    set_result(&server, 7, json!({ "state": "void", "resultSign": "X" })).await;
    assert_eq!(get_status(&server).await, "finished");
}

#[tokio::test]
async fn result_before_the_closing_time_is_refused() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;

    for result in [
        build_score("live", 0, 0),
        json!({ "state": "void", "resultSign": "1" }),
    ] {
        server
            .put_result(MATCHDAY_ID, 1, &result)
            .await
            .assert_problem(409, "matchday_open");
    }
}

#[tokio::test]
async fn postponement_before_the_closing_time_keeps_the_matchday_on_sale() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;

    set_result(&server, 1, json!({ "state": "postponed" })).await;

    assert_eq!(get_status(&server).await, "open");
}

#[tokio::test]
async fn result_of_an_unknown_matchday_gets_404_and_creates_nothing() {
    let server = TestServer::start().await;

    let response = server
        .put_result("2026-27-9", 1, &build_score("live", 0, 0))
        .await;

    response.assert_problem(404, "not_found");
    assert_eq!(server.database.count_rows("matchdays").await, 0);
}

#[tokio::test]
async fn invalid_result_is_refused_by_its_field_and_changes_nothing() {
    let server = start_with_closed_matchday().await;
    let pleno = json!({ "home": "1", "away": "0" });
    let cases = [
        (1, build_score("finished", -1, 0), "homeGoals"),
        (1, json!({ "state": "live", "homeGoals": 1 }), "awayGoals"),
        (1, json!({ "state": "finished" }), "homeGoals"),
        (
            15,
            json!({ "state": "finished", "resultSign": "1" }),
            "homeGoals",
        ),
        (1, build_score("scheduled", 0, 0), "homeGoals"),
        (
            1,
            json!({ "state": "live", "resultSign": "1" }),
            "resultSign",
        ),
        (
            1,
            json!({ "state": "void", "resultPleno": pleno }),
            "resultPleno",
        ),
        (1, json!({ "state": "void", "sign": "1" }), "sign"),
        (1, json!({ "state": "over" }), "state"),
        (16, build_score("live", 0, 0), "position"),
        (70_000, build_score("live", 0, 0), "position"),
    ];

    for (position, result, field) in cases {
        server
            .put_result(MATCHDAY_ID, position, &result)
            .await
            .assert_invalid_field(field);
    }
    assert_eq!(server.get_matchday(MATCHDAY_ID).await["revision"], 1);
}
