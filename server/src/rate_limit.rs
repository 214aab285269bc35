use tokio_cron_scheduler::JobScheduler;

use crate::state::AppState;

pub async fn start_jobs(_state: &AppState, _scheduler: &JobScheduler) -> anyhow::Result<()> {
    Ok(())
}
