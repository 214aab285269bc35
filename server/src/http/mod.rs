//! What all routes share: extractors, middleware, cached bodies and the OpenAPI document.

mod cached_body;
mod connections;
mod extract;
mod middleware;
mod openapi;
mod router;

pub use cached_body::CachedBody;
pub use connections::{accept_connections, bind_listener};
pub use extract::{ImportFile, Json, Path, Query, parse_json};
pub use router::build_openapi;
