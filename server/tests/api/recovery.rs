use tokio::task::block_in_place;

use crate::harness::*;

#[tokio::test(flavor = "multi_thread", worker_threads = 2)]
async fn postgresql_restart_keeps_reads_refuses_writes_and_leaves_no_replica_stale() {
    let cluster = TestCluster::create();
    let database = TestDatabase::create_on(&cluster.url).await;
    let settings = [("DATABASE_TIMEOUT_SECONDS", "3")];
    let first = TestServer::start_on(&database, &settings).await;
    let published = first.publish_closed_matchday().await;
    let second = TestServer::start_on(&database, &settings).await;
    let mut socket = second.open_socket().await.unwrap();
    let score = build_score("live", 1, 0);

    block_in_place(|| cluster.stop());

    for replica in [&first, &second] {
        assert_eq!(replica.get_matchday(MATCHDAY_ID).await, published);
        replica.get("/healthz").await.expect_status(200);
    }
    let (write, readiness) = tokio::join!(
        first.put_result(MATCHDAY_ID, 1, &score),
        second.get("/readyz")
    );
    write.assert_problem(503, "unavailable");
    readiness.assert_problem(503, "unavailable");

    block_in_place(|| cluster.start());

    wait_until("a write succeeds", async || {
        first.put_result(MATCHDAY_ID, 1, &score).await.status == 200
    })
    .await;
    assert_eq!(socket.receive_matchday().await["revision"], 2);
    for replica in [&first, &second] {
        assert_eq!(
            replica.get_matchday(MATCHDAY_ID).await["matches"][0]["homeGoals"],
            1
        );
        replica.get("/readyz").await.expect_status(200);
    }
}
