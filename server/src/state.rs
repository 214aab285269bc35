use std::ops::Deref;
use std::sync::Arc;

use anyhow::Context;
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::database;
use crate::insights::InsightsCache;
use crate::live::{MatchdayCache, Sockets};

/// What handlers and jobs share. A clone costs one reference count.
#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub config: Config,
    pub pool: PgPool,
    pub mailer: AsyncSmtpTransport<Tokio1Executor>,
    pub cache: MatchdayCache,
    pub insights: InsightsCache,
    pub sockets: Sockets,
    /// Cancelled when the server begins to stop.
    pub shutdown: CancellationToken,
    /// The background tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config, cache: MatchdayCache) -> anyhow::Result<Self> {
        let mailer = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self(Arc::new(Resources {
            pool: database::create_pool(&config, config.database_pool_size),
            mailer,
            cache,
            insights: InsightsCache::default(),
            sockets: Sockets::new(config.max_socket_count),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
