use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

use crate::config::Config;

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
        .connect_lazy_with(config.database.clone())
}
