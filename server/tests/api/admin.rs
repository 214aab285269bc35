use reqwest::Method;
use serde_json::Value;

use crate::harness::*;

#[tokio::test]
async fn every_admin_route_refuses_a_missing_or_unknown_key() {
    let server = TestServer::start().await;
    let document = server.get("/openapi.json").await.expect_status(200);
    let paths = document["paths"].as_object().unwrap();
    let admin_paths: Vec<_> = paths
        .iter()
        .filter(|(path, _)| path.starts_with("/v1/admin/"))
        .collect();
    assert!(!admin_paths.is_empty());

    for (template, operations) in admin_paths {
        let path = template
            .replace("{id}", MATCHDAY_ID)
            .replace("{position}", "1");
        for method in operations.as_object().unwrap().keys() {
            let method: Method = method.to_uppercase().parse().unwrap();
            let build_request = || server.build_request(method.clone(), &path);

            for request in [build_request(), build_request().bearer_auth("unknown")] {
                send_request(request)
                    .await
                    .assert_problem(401, "unauthorized");
            }
        }
    }
}

#[tokio::test]
async fn each_accepted_write_leaves_an_audit_row_with_its_key_and_body() {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;
    server
        .put_result(MATCHDAY_ID, 4, &build_score("live", 2, 0))
        .await
        .expect_status(200);
    server
        .put_prizes(MATCHDAY_ID, &build_prizes(None))
        .await
        .expect_status(409);

    let rows: Vec<(String, Value)> = sqlx::query_as(
        "SELECT concat_ws(' ', name, action, subject), details
         FROM audit_log JOIN admin_keys ON admin_keys.id = admin_key_id ORDER BY audit_log.id",
    )
    .fetch_all(&server.database.pool)
    .await
    .unwrap();

    let summaries: Vec<_> = rows.iter().map(|row| row.0.as_str()).collect();
    assert_eq!(
        summaries,
        ["test put_matchday 2026-27-1", "test put_result 2026-27-1-4"]
    );
    assert_eq!(rows[1].1["homeGoals"], 2);
}
