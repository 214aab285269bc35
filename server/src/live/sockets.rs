use std::sync::Arc;
use std::time::Duration;

use axum::extract::ws::{CloseFrame, Message, Utf8Bytes, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use bytes::Bytes;
use tokio::sync::{Semaphore, broadcast};
use tokio::time::{sleep, timeout};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A client that falls this many messages behind is dropped; it refetches when it reconnects.
const MAX_BACKLOG: usize = 64;
/// Below the 60 s after which common proxies close an idle connection.
const PING_INTERVAL: Duration = Duration::from_secs(45);
/// Clients send only control frames, which have at most 125 bytes of payload.
const MAX_INCOMING_SIZE: usize = 256;

/// The WebSocket clients of one replica.
pub struct Sockets {
    messages: broadcast::Sender<Utf8Bytes>,
    permits: Arc<Semaphore>,
}

impl Sockets {
    pub fn new(max_count: usize) -> Self {
        Self {
            messages: broadcast::Sender::new(MAX_BACKLOG),
            permits: Arc::new(Semaphore::new(max_count)),
        }
    }

    pub(super) fn broadcast_json(&self, json: Bytes) {
        let text = Utf8Bytes::try_from(json).expect("JSON is UTF-8");
        // An error means only that nobody is connected.
        self.messages.send(text).ok();
    }
}

pub fn accept_socket(state: AppState, upgrade: WebSocketUpgrade) -> ApiResult<Response> {
    let permit = state
        .sockets
        .permits
        .clone()
        .try_acquire_owned()
        .map_err(|_| {
            let max_count = state.config.max_socket_count;
            ApiError::unavailable(format!(
                "the replica is at its limit of {max_count} WebSockets"
            ))
        })?;
    // Subscribed before the handshake ends, so that a client misses nothing after it.
    let messages = state.sockets.messages.subscribe();
    let task_token = state.tasks.token();
    Ok(upgrade
        .read_buffer_size(MAX_INCOMING_SIZE)
        .max_message_size(MAX_INCOMING_SIZE)
        .max_frame_size(MAX_INCOMING_SIZE)
        .on_upgrade(move |mut socket| async move {
            forward_messages(&state, &mut socket, messages).await;
            drop((permit, task_token));
        }))
}

async fn forward_messages(
    state: &AppState,
    socket: &mut WebSocket,
    mut messages: broadcast::Receiver<Utf8Bytes>,
) {
    loop {
        let message = tokio::select! {
            received = messages.recv() => match received {
                Ok(text) => Message::Text(text),
                Err(_) => return,
            },
            incoming = socket.recv() => match incoming {
                Some(Ok(_)) => continue,
                _ => return,
            },
            () = sleep(PING_INTERVAL) => Message::Ping(Bytes::new()),
            () = state.shutdown.cancelled() => Message::Close(Some(CloseFrame {
                code: close_code::RESTART,
                reason: Utf8Bytes::default(),
            })),
        };
        let is_last = matches!(message, Message::Close(_));
        let outcome = timeout(state.config.socket_send_timeout, socket.send(message)).await;
        if is_last || !matches!(outcome, Ok(Ok(()))) {
            return;
        }
    }
}
