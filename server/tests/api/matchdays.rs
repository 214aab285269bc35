mod concurrency;
mod prizes;
mod publishing;
mod results;

use serde_json::{Value, json};

use crate::harness::*;

async fn start_with_closed_matchday() -> TestServer {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;
    server
}

/// Returns the match as the public route then gives it.
async fn set_result(server: &ApiClient, position: u32, result: Value) -> Value {
    server
        .put_result(MATCHDAY_ID, position, &result)
        .await
        .expect_status(200);
    server.get_matchday(MATCHDAY_ID).await["matches"][position as usize - 1].clone()
}

async fn get_status(server: &ApiClient) -> Value {
    server.get_matchday(MATCHDAY_ID).await["status"].clone()
}

#[tokio::test]
async fn status_follows_times_results_and_prizes() {
    let server = TestServer::start().await;
    let mut upcoming = build_matchday(1, add_hours_to_now(48));
    upcoming["opensAt"] = json!(add_hours_to_now(24));

    server.put_matchday(&upcoming).await.expect_status(200);
    assert_eq!(get_status(&server).await, "upcoming");
    server.publish_open_matchday().await;
    assert_eq!(get_status(&server).await, "open");
    server.publish_closed_matchday().await;
    assert_eq!(get_status(&server).await, "closed");
    set_result(&server, 1, build_score("live", 0, 0)).await;
    assert_eq!(get_status(&server).await, "live");
    server.finish_all_matches(MATCHDAY_ID).await;
    assert_eq!(get_status(&server).await, "finished");
    server
        .put_prizes(MATCHDAY_ID, &build_prizes(None))
        .await
        .expect_status(200);
    assert_eq!(get_status(&server).await, "scrutinised");
}
