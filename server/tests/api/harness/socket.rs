use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, TEST_TIMEOUT};

/// A client of `/v1/live`. It reads, and so answers pings, only while a method is awaited.
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl ApiClient {
    pub async fn open_socket(&self) -> Result<TestSocket, Error> {
        let (stream, _) = connect_async(format!("ws://{}/v1/live", self.address)).await?;
        Ok(TestSocket(stream))
    }
}

impl TestSocket {
    /// The next message other than a ping.
    pub async fn receive_message(&mut self) -> Message {
        let receive = async {
            loop {
                match self.0.next().await.expect("the socket is closed").unwrap() {
                    Message::Ping(_) => {}
                    message => return message,
                }
            }
        };
        tokio::time::timeout(TEST_TIMEOUT, receive)
            .await
            .expect("timed out waiting for a message")
    }

    pub async fn receive_matchday(&mut self) -> Value {
        serde_json::from_slice(&self.receive_message().await.into_data()).unwrap()
    }
}
