use sqlx::PgConnection;
use tokio_cron_scheduler::JobScheduler;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiResult;
use crate::matchdays::Matchday;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn start_jobs(_state: &AppState, _scheduler: &JobScheduler) -> anyhow::Result<()> {
    Ok(())
}

/// Runs in the transaction of every visible change of a matchday.
pub async fn record_events(
    _connection: &mut PgConnection,
    _before: Option<&Matchday>,
    _after: &Matchday,
) -> ApiResult<()> {
    Ok(())
}
