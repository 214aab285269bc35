use super::*;

async fn start_with_prizes() -> TestServer {
    let server = start_with_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;
    server
        .put_prizes(MATCHDAY_ID, &build_prizes(Some(500)))
        .await
        .expect_status(200);
    server
}

#[tokio::test]
async fn prizes_are_refused_while_a_row_is_undecided() {
    let server = start_with_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;
    set_result(&server, 9, json!({ "state": "postponed" })).await;

    let response = server
        .put_prizes(MATCHDAY_ID, &build_prizes(Some(500)))
        .await;

    response.assert_problem(409, "results_incomplete");
    assert_eq!(response.body["field"], "prizes");
}

#[tokio::test]
async fn prizes_are_ordered_by_category_and_keep_zero_apart_from_unknown() {
    let server = start_with_prizes().await;
    let mut body = build_prizes(None);
    body["prizes"][5]["prizePerWinnerCents"] = json!(0);
    let expected = body["prizes"].clone();
    body["prizes"].as_array_mut().unwrap().reverse();

    server
        .put_prizes(MATCHDAY_ID, &body)
        .await
        .expect_status(200);

    assert_eq!(server.get_matchday(MATCHDAY_ID).await["prizes"], expected);
}

#[tokio::test]
async fn result_can_be_corrected_after_prizes() {
    let server = start_with_prizes().await;

    let game = set_result(&server, 1, build_score("finished", 1, 1)).await;

    assert_eq!(game["resultSign"], "X");
    assert_eq!(get_status(&server).await, "scrutinised");
}

#[tokio::test]
async fn empty_list_withdraws_the_prizes() {
    let server = start_with_prizes().await;

    server
        .put_prizes(MATCHDAY_ID, &json!({ "prizes": [] }))
        .await
        .expect_status(200);

    assert_eq!(get_status(&server).await, "finished");
}

#[tokio::test]
async fn invalid_prizes_are_refused_by_their_field() {
    let server = start_with_prizes().await;
    let cases = [
        ("category", json!("c14"), "prizes"),
        ("winners", json!(-1), "prizes[2].winners"),
        (
            "prizePerWinnerCents",
            json!(71.02),
            "prizes[2].prizePerWinnerCents",
        ),
    ];

    for (name, value, field) in cases {
        let mut body = build_prizes(Some(1));
        body["prizes"][2][name] = value;

        server
            .put_prizes(MATCHDAY_ID, &body)
            .await
            .assert_invalid_field(field);
    }
}
