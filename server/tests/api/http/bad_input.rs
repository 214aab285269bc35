use reqwest::Method;
use serde_json::json;

use crate::harness::*;

const MATCHDAY_PATH: &str = "/v1/admin/matchdays/2026-27-1";

#[tokio::test]
async fn oversized_body_gets_413_that_names_the_limit() {
    let server = TestServer::start().await;
    let cases = [
        (Method::PUT, MATCHDAY_PATH, 256 << 10, "256 KiB"),
        (Method::POST, "/v1/admin/imports/selae", 10 << 20, "10 MiB"),
    ];

    for (method, path, limit, limit_name) in cases {
        let request = server
            .build_admin_request(method, path)
            .body(vec![b' '; limit + 1]);
        let response = send_request(request).await;

        response.assert_problem(413, "payload_too_large");
        assert!(
            response.body["detail"]
                .as_str()
                .unwrap()
                .contains(limit_name)
        );
    }
}

/// The routes come from the OpenAPI document, so a new one is covered without an edit here.
#[tokio::test]
async fn malformed_or_deeply_nested_body_gets_4xx_on_every_route() {
    let server = TestServer::start().await;
    let document = server.get("/openapi.json").await.expect_status(200);
    let bodies = [
        Vec::new(),
        b"{".to_vec(),
        b"null".to_vec(),
        b"{} trailing".to_vec(),
        b"\0\xff\xfe".to_vec(),
        br#"{"email":"\ud800"}"#.to_vec(),
        b"[".repeat(100_000),
        br#"{"a":"#.repeat(40_000),
        [&br#"{"jornada":"#[..], &b"[".repeat(100_000)].concat(),
    ];

    for (template, operations) in document["paths"].as_object().unwrap() {
        let id = if template.contains("matchdays") {
            MATCHDAY_ID
        } else {
            "3f0c7c1e-58a1-4b62-9d3a-6f1b2c4d5e6f"
        };
        let path = template.replace("{id}", id).replace("{position}", "1");
        let operations = operations.as_object().unwrap().iter();
        for (method, _) in operations.filter(|(_, operation)| operation["requestBody"].is_object())
        {
            for body in &bodies {
                let request =
                    server.build_admin_request(method.to_uppercase().parse().unwrap(), &path);
                let response = send_request(request.body(body.clone())).await;

                assert!(
                    (400..500).contains(&response.status),
                    "{method} {path}: {response:?}"
                );
            }
        }
    }
}

#[tokio::test]
async fn nul_in_a_path_gets_4xx() {
    let server = TestServer::start().await;

    let read = server.get("/v1/matchdays/%00").await;
    let write = server
        .put_prizes("2026-27-1%00", &json!({ "prizes": [] }))
        .await;

    read.assert_problem(404, "not_found");
    write.assert_invalid_field("id");
}

#[tokio::test]
async fn unknown_path_and_method_get_a_problem() {
    let server = TestServer::start().await;

    server
        .get("/v1/unknown")
        .await
        .assert_problem(404, "not_found");
    server
        .get(MATCHDAY_PATH)
        .await
        .assert_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn team_name_with_markup_and_quotes_stays_text() {
    let server = TestServer::start().await;
    let name = r#"<b>"Real"</b> '); DROP TABLE matches; --"#;
    let mut body = build_matchday(1, add_hours_to_now(1));
    body["matches"][0]["homeTeam"] = json!(name);

    server.put_matchday(&body).await.expect_status(200);

    assert_eq!(
        server.get_matchday(MATCHDAY_ID).await["matches"][0]["homeTeam"],
        name
    );
}
