//! The public side of matchdays: each replica's in-memory copy, and the reads and WebSockets
//! that are served from it without touching PostgreSQL.

mod cache;
mod listener;
mod pages;
mod refresher;
mod routes;
mod snapshot;
mod sockets;

pub use cache::MatchdayCache;
pub use refresher::start_cache;
pub use routes::{build_router, serve_current_directly};
pub use sockets::Sockets;
