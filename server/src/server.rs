use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use tokio_cron_scheduler::JobScheduler;

use crate::config::Config;
use crate::live::{self, MatchdayCache};
use crate::state::AppState;
use crate::{accounts, database, feed, http, insights, notifications, rate_limit};

/// Below the 30 s after which orchestrators commonly kill a process.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// One running replica.
pub struct Server {
    pub address: SocketAddr,
    pub state: AppState,
    scheduler: JobScheduler,
}

impl Server {
    /// Returns once the replica has loaded its cache and accepts requests.
    pub async fn start(config: Config) -> anyhow::Result<Self> {
        let (cache, refresh_requests) = MatchdayCache::new();
        let state = AppState::new(config, cache)?;
        database::apply_migrations(&state.config.database).await?;
        live::start_cache(&state, refresh_requests).await?;

        let listener = http::bind_listener(state.config.listen_address)
            .context("cannot bind LISTEN_ADDRESS")?;
        let address = listener.local_addr()?;
        let scheduler = start_jobs(&state).await?;
        state
            .tasks
            .spawn(http::accept_connections(state.clone(), listener));
        tracing::info!(%address, "the server started");
        Ok(Self {
            address,
            state,
            scheduler,
        })
    }

    /// Stops accepting, closes the WebSockets, and waits for requests and jobs in progress.
    pub async fn stop(mut self) -> anyhow::Result<()> {
        tracing::info!("the server is stopping");
        self.state.shutdown.cancel();
        self.scheduler.shutdown().await?;
        self.state.tasks.close();
        let drain = async {
            self.state.tasks.wait().await;
            self.state.pool.close().await;
        };
        tokio::time::timeout(SHUTDOWN_TIMEOUT, drain)
            .await
            .context("requests or jobs were still running at the shutdown timeout")
    }
}

async fn start_jobs(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    accounts::start_jobs(state, &scheduler).await?;
    rate_limit::start_jobs(state, &scheduler).await?;
    notifications::start_jobs(state, &scheduler).await?;
    insights::start_jobs(state, &scheduler).await?;
    feed::start_jobs(state, &scheduler).await?;
    scheduler.start().await?;
    Ok(scheduler)
}
