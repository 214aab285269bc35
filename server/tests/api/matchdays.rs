use crate::harness::*;

#[tokio::test]
async fn prizes_make_a_finished_matchday_scrutinised() {
    let server = TestServer::start().await;
    server.publish_closed_matchday().await;
    server.finish_all_matches(MATCHDAY_ID).await;

    server
        .put_prizes(MATCHDAY_ID, &build_prizes(Some(500)))
        .await
        .expect_status(200);

    assert_eq!(
        server.get_matchday(MATCHDAY_ID).await["status"],
        "scrutinised"
    );
}
