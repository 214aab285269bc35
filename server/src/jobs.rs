use std::sync::Arc;
use std::time::Duration;

use tokio::sync::Semaphore;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;

/// Calls `run` every `interval` (whole seconds), and logs its error. A tick is skipped while the
/// previous run lasts. Every replica runs every job, so `run` must claim its work in PostgreSQL.
pub async fn schedule_job<Run, Output>(
    scheduler: &JobScheduler,
    state: &AppState,
    name: &'static str,
    interval: Duration,
    run: Run,
) -> anyhow::Result<()>
where
    Run: Fn(AppState) -> Output + Send + Sync + 'static,
    Output: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let state = state.clone();
    let run_permit = Arc::new(Semaphore::new(1));
    let job = Job::new_repeated_async(interval, move |_, _| {
        if !state.shutdown.is_cancelled()
            && let Ok(permit) = run_permit.clone().try_acquire_owned()
        {
            let output = run(state.clone());
            state.tasks.spawn(async move {
                if let Err(error) = output.await {
                    tracing::error!(job = name, error = format!("{error:#}"), "the job failed");
                }
                drop(permit);
            });
        }
        Box::pin(async {})
    })?;
    scheduler.add(job).await?;
    Ok(())
}
