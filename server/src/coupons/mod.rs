//! Each account's coupons, and the protocol by which phones synchronise them.
//! docs/accounts.md states the rules.

mod content;
mod cursor;
mod download;
mod routes;
mod store;
mod types;
mod write;

pub use routes::build_router;
pub use store::record_restored_revisions;
