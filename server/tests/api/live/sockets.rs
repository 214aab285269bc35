use tokio_tungstenite::tungstenite::protocol::frame::coding::CloseCode;
use tokio_tungstenite::tungstenite::{Error, Message};

use crate::harness::*;

#[tokio::test]
async fn goal_on_one_replica_reaches_a_socket_of_another_whole() {
    let first = TestServer::start().await;
    first.publish_closed_matchday().await;
    let second = TestServer::start_on(&first.database, &[]).await;
    let mut socket = second.open_socket().await.unwrap();

    let response = first
        .put_result(MATCHDAY_ID, 3, &build_score("live", 1, 0))
        .await;

    assert_eq!(socket.receive_matchday().await, response.expect_status(200));
}

#[tokio::test]
async fn socket_past_the_cap_gets_503_until_another_closes() {
    let server = TestServer::start_with(&[("MAX_SOCKETS", "1")]).await;
    let socket = server.open_socket().await.unwrap();

    let refusal = server.open_socket().await.err();
    assert!(matches!(refusal, Some(Error::Http(response)) if response.status() == 503));

    drop(socket);
    wait_until("a socket is accepted", async || {
        server.open_socket().await.is_ok()
    })
    .await;
}

#[tokio::test]
async fn client_that_stops_reading_is_dropped_and_another_gets_every_goal() {
    let settings = [("MAX_SOCKETS", "2"), ("SOCKET_PING_INTERVAL_SECONDS", "2")];
    let server = TestServer::start_with(&settings).await;
    server.publish_closed_matchday().await;
    let _stalled = server.open_socket().await.unwrap();
    let mut reading = server.open_socket().await.unwrap();
    let mut goal_count = 0;

    // The cap admits a third socket only once the stalled one is gone.
    wait_until("the stalled client is dropped", async || {
        let is_dropped = server.open_socket().await.is_ok();
        goal_count += 1;
        let score = build_score("live", goal_count % 2, 0);
        let (_, matchday) = tokio::join!(
            server.put_result(MATCHDAY_ID, 1, &score),
            reading.receive_matchday()
        );
        assert_eq!(matchday["revision"], goal_count + 1);
        is_dropped
    })
    .await;
}

#[tokio::test]
async fn shutdown_closes_sockets_with_the_restart_code() {
    let server = TestServer::start().await;
    let mut socket = server.open_socket().await.unwrap();

    server.stop().await;

    let message = socket.receive_message().await;
    assert!(matches!(message, Message::Close(Some(frame)) if frame.code == CloseCode::Restart));
}
