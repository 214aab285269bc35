use super::*;

#[tokio::test]
async fn matches_are_stored_by_position_without_the_mens_suffix() {
    let server = TestServer::start().await;
    let mut body = build_matchday(1, add_hours_to_now(24));
    body["matches"][0]["homeTeam"] = json!("Eibar (m)");
    body["matches"][0]["awayTeam"] = json!("Eibar (f)");
    body["matches"].as_array_mut().unwrap().reverse();

    server.put_matchday(&body).await.expect_status(200);

    let game = &server.get_matchday(MATCHDAY_ID).await["matches"][0];
    assert_eq!(
        [&game["homeTeam"], &game["awayTeam"]],
        ["Eibar", "Eibar (f)"]
    );
}

#[tokio::test]
async fn repeated_put_with_nanoseconds_changes_nothing() {
    let server = TestServer::start().await;
    let body = build_matchday(1, "2999-01-01T12:00:00.123456789Z".parse().unwrap());

    let first = server.put_matchday(&body).await.expect_status(200);
    let second = server.put_matchday(&body).await.expect_status(200);

    assert_eq!(second, first);
    assert_eq!(server.get_matchday(MATCHDAY_ID).await, first);
}

#[tokio::test]
async fn put_keeps_results_and_prizes() {
    let server = start_with_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;
    let before = server
        .put_prizes(MATCHDAY_ID, &build_prizes(Some(500)))
        .await
        .expect_status(200);

    let after = server.publish_closed_matchday().await;

    assert_eq!(after["prizes"], before["prizes"]);
    assert_eq!(after["matches"][0]["resultSign"], "1");
}

#[tokio::test]
async fn replaced_fixture_alone_gets_replaced_at() {
    let server = TestServer::start().await;
    server.publish_open_matchday().await;
    let mut body = build_matchday(1, add_hours_to_now(25));
    body["matches"][4]["awayTeam"] = json!("Reserve");

    let matchday = server.put_matchday(&body).await.expect_status(200);

    let matches = matchday["matches"].as_array().unwrap();
    let replaced = matches.iter().filter(|game| game["replacedAt"].is_string());
    assert_eq!(
        replaced.map(|game| &game["position"]).collect::<Vec<_>>(),
        [5]
    );
}

#[tokio::test]
async fn matchday_with_a_score_cannot_go_on_sale_again() {
    let server = start_with_closed_matchday().await;
    set_result(&server, 1, build_score("live", 1, 0)).await;

    let response = server
        .put_matchday(&build_matchday(1, add_hours_to_now(1)))
        .await;

    response.assert_problem(409, "matchday_open");
}

#[tokio::test]
async fn invalid_matchday_is_refused_by_its_field_and_changes_nothing() {
    let server = TestServer::start().await;
    let before = server.publish_open_matchday().await;
    let mut valid = build_matchday(1, add_hours_to_now(48));
    valid["opensAt"] = json!(null);
    let cases = [
        (
            "/matches",
            json!(valid["matches"].as_array().unwrap()[..14]),
            "matches",
        ),
        ("/matches/3/position", json!(1), "matches[3].position"),
        ("/matches/3/position", json!(16), "matches[3].position"),
        (
            "/matches/3",
            json!({ "position": 4, "homeTeam": "A" }),
            "matches[3].awayTeam",
        ),
        ("/matches/3/homeTeam", json!(" "), "matches[3].homeTeam"),
        ("/matches/3/homeTeam", json!("A\0B"), "matches[3].homeTeam"),
        ("/matches/3/homeTeam", json!("A\nB"), "matches[3].homeTeam"),
        (
            "/matches/3/homeTeam",
            json!("A".repeat(61)),
            "matches[3].homeTeam",
        ),
        (
            "/matches/3/externalEventId",
            json!("event-1-1"),
            "matches[3].externalEventId",
        ),
        (
            "/matches/3/kickoff",
            json!("2026-11-21T14:00:00"),
            "matches[3].kickoff",
        ),
        ("/closesAt", json!("2026-11-21T14:00:00"), "closesAt"),
        ("/opensAt", json!(add_hours_to_now(49)), "opensAt"),
        ("/jackpotCents", json!(-1), "jackpotCents"),
        ("/betPriceCents", json!(0.75), "betPriceCents"),
        ("/season", json!("2026-28"), "season"),
        ("/number", json!(2), "id"),
    ];

    for (pointer, value, field) in cases {
        let mut body = valid.clone();
        *body.pointer_mut(pointer).unwrap() = value;

        let response = server
            .put_as_admin("/v1/admin/matchdays/2026-27-1", &body)
            .await;

        response.assert_invalid_field(field);
    }
    assert_eq!(server.get_matchday(MATCHDAY_ID).await, before);
}
