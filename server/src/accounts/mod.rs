//! Sign-in by e-mail code, sessions and account deletion. docs/accounts.md states the rules.

mod codes;
mod deletion_page;
mod email_address;
mod language;
mod mail;
mod routes;
mod sessions;
mod store;

use std::time::Duration;

use tokio_cron_scheduler::JobScheduler;
use utoipa_axum::router::OpenApiRouter;

pub use language::Language;
pub use sessions::Session;

use crate::jobs::schedule_job;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(3600);

pub fn build_router() -> OpenApiRouter<AppState> {
    routes::build_router().merge(deletion_page::build_router())
}

pub async fn start_jobs(state: &AppState, scheduler: &JobScheduler) -> anyhow::Result<()> {
    let name = "credential cleanup";
    schedule_job(
        scheduler,
        state,
        name,
        CLEANUP_INTERVAL,
        delete_expired_credentials,
    )
    .await
}

pub async fn delete_expired_credentials(state: AppState) -> anyhow::Result<()> {
    codes::delete_expired_codes(&state.pool).await?;
    sessions::delete_expired_sessions(&state.pool).await?;
    Ok(())
}
