//! Form, head-to-head, league position and percentages. Only the inputs are stored: each replica
//! keeps them in memory and derives a matchday's insights on its first read after a change.

mod alias_routes;
pub mod aliases;
mod builder;
mod cache;
pub mod elo;
pub mod league;
pub mod league_match;
pub mod league_store;
pub mod pleno;
pub mod probabilities;
mod routes;
pub mod store;
mod table;
mod types;

use std::time::Duration;

use tokio_cron_scheduler::JobScheduler;
use utoipa_axum::router::OpenApiRouter;

pub use self::cache::InsightsCache;
use crate::jobs::schedule_job;
use crate::state::AppState;

/// How often a replica looks for inputs that another replica wrote.
const REFRESH_INTERVAL: Duration = Duration::from_secs(1);

pub fn build_router() -> OpenApiRouter<AppState> {
    routes::build_router().merge(alias_routes::build_router())
}

pub async fn start_jobs(state: &AppState, scheduler: &JobScheduler) -> anyhow::Result<()> {
    state.insights.refresh(&state.pool).await?;
    schedule_job(
        scheduler,
        state,
        "refresh_insights",
        REFRESH_INTERVAL,
        async |state: AppState| Ok(state.insights.refresh(&state.pool).await?),
    )
    .await
}
