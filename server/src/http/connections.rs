//! Accepts connections. `axum::serve` is not used because it has no timeout for request headers.

use std::io;
use std::net::SocketAddr;
use std::pin::pin;

use axum::Router;
use axum::extract::ConnectInfo;
use axum::serve::Listener;
use futures_util::future::{Either, ok};
use hyper::Request;
use hyper::body::Incoming;
use hyper::server::conn::http1;
use hyper::service::service_fn;
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpSocket, TcpStream};
use tower::ServiceExt;

use super::router::build_router;
use crate::live;
use crate::state::AppState;

/// Every phone reconnects at about the same time after a restart.
const LISTEN_BACKLOG: u32 = 4096;

pub fn bind_listener(address: SocketAddr) -> io::Result<TcpListener> {
    let socket = match address {
        SocketAddr::V4(_) => TcpSocket::new_v4()?,
        SocketAddr::V6(_) => TcpSocket::new_v6()?,
    };
    socket.set_reuseaddr(true)?;
    // Accepted connections inherit it.
    socket.set_nodelay(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}

/// Runs until shutdown. The connections continue in `state.tasks` until their requests end.
pub async fn accept_connections(state: AppState, mut listener: TcpListener) {
    let router = build_router(&state);
    while let Some((stream, peer)) = state
        .shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        state.tasks.spawn(serve_connection(
            state.clone(),
            router.clone(),
            stream,
            peer,
        ));
    }
}

async fn serve_connection(state: AppState, router: Router, stream: TcpStream, peer: SocketAddr) {
    let service = service_fn(|mut request: Request<Incoming>| {
        if let Some(response) = live::serve_current_directly(&state, &request) {
            return Either::Left(ok(response));
        }
        request.extensions_mut().insert(ConnectInfo(peer));
        Either::Right(router.clone().oneshot(request))
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(state.config.idle_timeout)
            .serve_connection(TokioIo::new(stream), service)
            .with_upgrades()
    );
    // A child token has a lock of its own, which connections therefore do not contend for.
    let shutdown = state.shutdown.child_token();
    let outcome = match shutdown.run_until_cancelled(connection.as_mut()).await {
        Some(outcome) => outcome,
        None => {
            connection.as_mut().graceful_shutdown();
            connection.await
        }
    };
    if let Err(error) = outcome {
        tracing::debug!(%error, "the connection failed");
    }
}
