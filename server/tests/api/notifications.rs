//! Installations, and the path from a matchday write to the relay.

mod audience;
mod delivery;
mod installations;
mod matchday_news;
mod payload;
mod prizes;
mod relay;
mod results;
mod setup;
mod transactions;
