//! Push notifications, through a transactional outbox. docs/notifications.md describes the path:
//! a matchday write records an event, `expansion` turns it into one message per recipient, and
//! `sender` hands the messages to the relay.

mod changes;
mod content;
mod events;
mod expansion;
mod installation;
mod numbers;
mod outbox;
mod relay;
mod routes;
mod sender;
mod text;
mod worker;

pub use events::record_events;
pub use routes::build_router;
pub use worker::start_jobs;
