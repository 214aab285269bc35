use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn concurrent_writers_on_two_replicas_get_distinct_revisions_and_lose_nothing() {
    let first = start_with_closed_matchday().await;
    let second = TestServer::start_on(&first.database, &[]).await;
    let score = build_score("finished", 1, 0);

    let writes = (1..=15).zip([&first, &second].into_iter().cycle());
    let responses =
        join_all(writes.map(|(position, server)| server.put_result(MATCHDAY_ID, position, &score)))
            .await;

    let mut matchdays: Vec<Value> = responses
        .into_iter()
        .map(|response| response.expect_status(200))
        .collect();
    matchdays.sort_by_key(|matchday| matchday["revision"].as_i64());
    let revisions = matchdays
        .iter()
        .map(|matchday| matchday["revision"].as_i64().unwrap());
    assert_eq!(revisions.collect::<Vec<_>>(), (2..=16).collect::<Vec<_>>());
    assert_eq!(matchdays[14]["status"], "finished");
}

#[tokio::test]
async fn same_result_from_concurrent_writers_is_one_revision_and_one_message() {
    let server = start_with_closed_matchday().await;
    let mut socket = server.open_socket().await.unwrap();
    let score = build_score("finished", 1, 0);

    join_all((0..8).map(|_| server.put_result(MATCHDAY_ID, 1, &score))).await;
    set_result(&server, 2, build_score("live", 0, 0)).await;

    assert_eq!(socket.receive_matchday().await["revision"], 2);
    let next = socket.receive_matchday().await;
    assert_eq!(next["revision"], 3);
    assert_eq!(next["matches"][1]["state"], "live");
}

#[tokio::test]
async fn concurrent_first_publications_create_one_matchday() {
    let server = TestServer::start().await;
    let body = build_matchday(1, add_hours_to_now(24));

    let responses = join_all((0..8).map(|_| server.put_matchday(&body))).await;

    for response in responses {
        assert_eq!(response.expect_status(200)["revision"], 1);
    }
}
