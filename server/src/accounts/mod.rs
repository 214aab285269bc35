use tokio_cron_scheduler::JobScheduler;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn start_jobs(_state: &AppState, _scheduler: &JobScheduler) -> anyhow::Result<()> {
    Ok(())
}
