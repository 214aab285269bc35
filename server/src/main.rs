use anyhow::Context;
use clap::{Parser, Subcommand};
use quince_server::admin::keys;
use quince_server::config::{self, Config};
use quince_server::server::Server;
use quince_server::{database, http, monitoring, sync_epoch};
use sqlx::PgPool;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Quince server. Settings come from the environment; see docs/server.md.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply migrations and serve the API
    Serve,
    /// Manage the keys of the admin routes
    #[command(subcommand)]
    AdminKey(AdminKeyCommand),
    /// Change the sync epoch, so that phones synchronise again after a database restore
    RotateSyncEpoch,
    /// Print the OpenAPI document
    ExportOpenapi,
}

#[derive(Subcommand)]
enum AdminKeyCommand {
    /// Print a new key; it cannot be shown again
    Create { name: String },
    /// List the keys by name
    List,
    /// Revoke the active key with this name
    Revoke { name: String },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve => serve().await?,
        Command::AdminKey(command) => run_admin_key_command(command).await?,
        Command::RotateSyncEpoch => {
            println!(
                "{}",
                sync_epoch::rotate_epoch(&open_database().await?).await?
            );
        }
        Command::ExportOpenapi => println!("{}", http::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn serve() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    // JSON lines keep quotes and line breaks in users' text from forging a log entry.
    tracing_subscriber::fmt()
        .json()
        .with_writer(std::io::stderr)
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into()),
        )
        .init();

    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    if let Some(address) = config.metrics_address {
        monitoring::start_metrics_server(address).await?;
    }
    let server = Server::start(config).await?;
    println!("listening on http://{}", server.address);
    tokio::select! {
        _ = terminate.recv() => {}
        _ = interrupt.recv() => {}
    }
    server.stop().await
}

async fn run_admin_key_command(command: AdminKeyCommand) -> anyhow::Result<()> {
    let pool = open_database().await?;
    match command {
        AdminKeyCommand::Create { name } => println!("{}", keys::create_key(&pool, &name).await?),
        AdminKeyCommand::Revoke { name } => keys::revoke_key(&pool, &name).await?,
        AdminKeyCommand::List => {
            for key in keys::list_keys(&pool).await? {
                let state = key.revoked_at.map_or("active", |_| "revoked");
                println!("{}\t{state}\t{}", key.name, key.created_at.format("%F"));
            }
        }
    }
    Ok(())
}

async fn open_database() -> anyhow::Result<PgPool> {
    let options = config::read_database_url()?;
    database::apply_migrations(&options).await?;
    PgPool::connect_with(options)
        .await
        .context("cannot connect to DATABASE_URL")
}
