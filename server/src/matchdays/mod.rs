//! Matchdays with their matches, results and prizes. Every change goes through [`write_matchday`].

mod admin_routes;
mod fixtures;
mod id;
mod prizes;
mod results;
mod status;
mod store;
mod types;
mod write;

pub use admin_routes::{MatchPath, MatchdayPath, build_router};
pub use fixtures::{FixtureInput, MatchdayInput, apply_fixtures, normalize_team, validate_team};
pub use id::{MatchdayId, validate_season};
pub use prizes::{PrizeInput, set_prizes};
pub use results::{ResultInput, ResultOrigin, apply_result, resolve_result};
pub use store::{load_matchday, load_matchdays, load_revisions};
pub use types::*;
pub use write::{CHANGE_CHANNEL, WriteOutcome, notify_replicas, write_matchday};
