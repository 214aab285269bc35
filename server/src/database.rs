use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

use crate::config::Config;

/// SQLx pings a connection when it returns to the pool. Within this time a second ping would only
/// add a round trip to every request of a busy server.
const MAX_IDLE_TIME_WITHOUT_PING: Duration = Duration::from_millis(100);

/// Safe to run from several replicas at once: SQLx holds an advisory lock meanwhile.
pub async fn apply_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = options
        .connect()
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply migrations")?;
    Ok(connection.close().await?)
}

pub fn create_pool(config: &Config, connection_count: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(connection_count)
        .acquire_timeout(config.database_timeout)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_IDLE_TIME_WITHOUT_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database.clone())
}
