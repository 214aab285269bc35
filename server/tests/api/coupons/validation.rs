use reqwest::Method;
use serde_json::Value;

use super::*;

/// 14 picks: `leading_picks`, then home wins.
fn build_picks(leading_picks: &[&'static str]) -> Vec<&'static str> {
    let mut picks = leading_picks.to_vec();
    picks.resize(14, "1");
    picks
}

async fn put_new_coupon(overrides: Value) -> TestResponse {
    let (server, token) = start_server().await;
    server
        .put_coupon(&token, Uuid::new_v4(), &build_coupon(overrides))
        .await
}

#[tokio::test]
async fn bet_count_and_cost_are_computed_on_the_server() {
    let picks = build_picks(&["1X", "X2", "1X2"]);
    let overrides = json!({ "mode": "multiple", "picks": picks, "betCount": 1, "costCents": 1 });

    let coupon = put_new_coupon(overrides).await.expect_status(200);

    assert_eq!(
        (&coupon["betCount"], &coupon["costCents"]),
        (&json!(12), &json!(900))
    );
}

#[tokio::test]
async fn picks_above_the_bet_limit_are_refused() {
    let response =
        put_new_coupon(json!({ "mode": "multiple", "picks": build_picks(&["1X2"; 8]) })).await;

    response.assert_problem(400, "bet_limit_exceeded");
    assert_eq!(
        response.body["detail"],
        "picks make 6561 bets; the limit is 5000"
    );
}

#[tokio::test]
async fn bet_limit_applies_to_the_columns_when_there_are_some() {
    let columns = vec!["X".repeat(14); 5000];
    let overrides = json!({ "mode": "multiple", "picks": vec!["1X2"; 14], "columns": columns });

    assert_eq!(
        put_new_coupon(overrides).await.expect_status(200)["betCount"],
        5000
    );
}

#[tokio::test]
async fn columns_above_the_bet_limit_are_refused() {
    let overrides = json!({ "mode": "multiple", "columns": vec!["1".repeat(14); 5001] });

    put_new_coupon(overrides)
        .await
        .assert_problem(400, "bet_limit_exceeded");
}

#[tokio::test]
async fn multiple_with_one_bet_is_saved_as_single() {
    let coupon = put_new_coupon(json!({ "mode": "multiple" }))
        .await
        .expect_status(200);

    assert_eq!(coupon["mode"], "single");
}

#[tokio::test]
async fn invalid_field_is_named_and_nothing_is_stored() {
    let (server, token) = start_server().await;
    let cases = [
        ("picks", json!({ "picks": vec!["1"; 13] })),
        ("picks[1]", json!({ "picks": build_picks(&["1", ""]) })),
        ("picks[0]", json!({ "picks": build_picks(&["11"]) })),
        ("picks[0]", json!({ "picks": build_picks(&["\0"]) })),
        ("mode", json!({ "picks": build_picks(&["1X"]) })),
        (
            "pleno.home",
            json!({ "pleno": { "home": "3", "away": "0" } }),
        ),
        ("columns", json!({ "columns": [] })),
        ("columns[0]", json!({ "columns": ["1".repeat(13)] })),
        ("columns[0]", json!({ "columns": ["ñ".repeat(7)] })),
        (
            "columns[1]",
            json!({ "columns": ["1".repeat(14), "2".repeat(14)] }),
        ),
        ("name", json!({ "name": "a".repeat(61) })),
        ("name", json!({ "name": "a\0" })),
        ("matchdayId", json!({ "matchdayId": "2026-27-1\0" })),
        ("updatedAt", json!({ "updatedAt": "2026-11-21T14:00:00" })),
        (
            "createdAt",
            json!({ "createdAt": "2999-12-31T23:00:00-05:00" }),
        ),
        ("baseRevision", json!({ "baseRevision": -1 })),
    ];

    for (field, overrides) in cases {
        let response = server
            .put_coupon(&token, Uuid::new_v4(), &build_coupon(overrides))
            .await;
        response.assert_invalid_field(field);
    }

    assert_eq!(server.database.count_rows("coupons").await, 0);
}

#[tokio::test]
async fn name_with_markup_quotes_and_line_breaks_is_stored_as_sent() {
    let (server, token) = start_server().await;
    let name = "<b>\"Peña\"</b>';--\r\n\\u0000 ⚽";

    server.create_coupon(&token, json!({ "name": name })).await;

    let page = server.list_coupons(&token, "").await.expect_status(200);
    assert_eq!(page["coupons"][0]["name"], name);
}

#[tokio::test]
async fn malformed_nested_and_oversized_bodies_get_4xx_on_every_route() {
    let (server, token) = start_server().await;
    let nested_value = format!("{}{}", "[".repeat(50_000), "]".repeat(50_000));
    let bodies = [
        (400, "{\"email\":".to_owned()),
        (400, "\0".to_owned()),
        (400, nested_value.clone()),
        (400, format!("{{\"unknown\":{nested_value}}}")),
        (413, " ".repeat((256 << 10) + 1)),
    ];
    let routes = [
        (Method::PUT, format!("/v1/coupons/{}", Uuid::new_v4())),
        (Method::POST, "/v1/auth/codes".to_owned()),
        (Method::POST, "/v1/auth/sessions".to_owned()),
        (Method::POST, "/v1/auth/sessions/refresh".to_owned()),
    ];

    for (method, path) in routes {
        for (expected_status, body) in &bodies {
            let request = server
                .build_request(method.clone(), &path)
                .bearer_auth(&token);
            let request = request.header("connection", "close").body(body.clone());
            assert_eq!(
                send_request(request).await.status,
                *expected_status,
                "{path}"
            );
        }
    }
}

#[tokio::test]
async fn invalid_path_or_query_parameter_is_named() {
    let (server, token) = start_server().await;
    let id = Uuid::new_v4();
    let cases = [
        ("id", Method::GET, "/v1/coupons/%00".to_owned()),
        ("cursor", Method::GET, "/v1/coupons?cursor=%00".to_owned()),
        ("limit", Method::GET, "/v1/coupons?limit=501".to_owned()),
        (
            "deletedAt",
            Method::DELETE,
            format!("/v1/coupons/{id}?baseRevision=1"),
        ),
        (
            "baseRevision",
            Method::DELETE,
            format!("/v1/coupons/{id}?deletedAt={EDIT_TIME}"),
        ),
    ];

    for (field, method, path) in cases {
        server
            .send_with_token(method, &path, &token)
            .await
            .assert_invalid_field(field);
    }
}
