use std::pin::pin;
use std::sync::Arc;

use axum::extract::ws::{CloseFrame, Message, Utf8Bytes, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use bytes::Bytes;
use tokio::sync::{Semaphore, broadcast};
use tokio::time::{Instant, sleep, timeout};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A client that falls this many messages behind is dropped; it refetches when it reconnects.
const MAX_BACKLOG: usize = 64;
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
            let gauge = metrics::gauge!("quince_sockets");
            gauge.increment(1);
            let reason = forward_messages(&state, &mut socket, messages).await;
            gauge.decrement(1);
            metrics::counter!("quince_sockets_closed_total", "reason" => reason).increment(1);
            drop((permit, task_token));
        }))
}

/// Returns the reason why the connection ended.
async fn forward_messages(
    state: &AppState,
    socket: &mut WebSocket,
    mut messages: broadcast::Receiver<Utf8Bytes>,
) -> &'static str {
    let ping_interval = state.config.socket_ping_interval;
    let mut ping_timer = pin!(sleep(ping_interval));
    let mut shutdown = pin!(state.shutdown.child_token().cancelled_owned());
    let mut is_awaiting_pong = false;
    loop {
        let message = tokio::select! {
            biased;
            received = messages.recv() => match received {
                Ok(text) => Message::Text(text),
                Err(_) => return "slow",
            },
            incoming = socket.recv() => match incoming {
                Some(Ok(message)) => {
                    is_awaiting_pong &= !matches!(message, Message::Pong(_));
                    continue;
                }
                _ => return "client",
            },
            // Kernel buffers hide a client that stopped reading for megabytes; a missing pong shows it.
            () = &mut ping_timer => {
                if is_awaiting_pong {
                    return "slow";
                }
                is_awaiting_pong = true;
                ping_timer.as_mut().reset(Instant::now() + ping_interval);
                Message::Ping(Bytes::new())
            }
            () = &mut shutdown => Message::Close(Some(CloseFrame {
                code: close_code::RESTART,
                reason: Utf8Bytes::default(),
            })),
        };
        let is_closing = matches!(message, Message::Close(_));
        match timeout(ping_interval, socket.send(message)).await {
            _ if is_closing => return "shutdown",
            Ok(Ok(())) => {}
            Ok(Err(_)) => return "client",
            Err(_) => return "slow",
        }
    }
}
