use std::collections::HashMap;
use std::sync::Arc;

use quince_server::admin::keys::create_key;
use quince_server::database::apply_migrations;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

use super::TEST_TIMEOUT;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/quince";

/// A migrated database with one admin key. It is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    /// For arranging and inspecting rows.
    pub pool: PgPool,
    pub admin_key: String,
}

impl TestDatabase {
    /// Creates it on the cluster of `DATABASE_URL`, whose own database need not exist.
    pub async fn create() -> Arc<Self> {
        let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
        Self::create_on(&url).await
    }

    pub async fn create_on(cluster_url: &str) -> Arc<Self> {
        let mut url = Url::parse(cluster_url).unwrap();
        let name = format!("quince_test_{}", Uuid::new_v4().simple());
        url.set_path(&name);
        execute_on_cluster(&url, format!("CREATE DATABASE {name}"))
            .await
            .expect("cannot create a database; start PostgreSQL or set DATABASE_URL");

        let pool = PgPoolOptions::new()
            .max_connections(3)
            .acquire_timeout(TEST_TIMEOUT)
            .connect_lazy(url.as_str())
            .unwrap();
        let mut database = Self {
            url,
            pool,
            admin_key: String::new(),
        };
        apply_migrations(&database.pool.connect_options())
            .await
            .unwrap();
        database.admin_key = create_key(&database.pool, "test").await.unwrap();
        Arc::new(database)
    }

    /// The environment of a server on this database, with `overrides` applied.
    pub fn build_settings(&self, overrides: &[(&str, &str)]) -> HashMap<String, String> {
        let defaults = [
            ("DATABASE_URL", self.url.as_str()),
            ("DATABASE_POOL_SIZE", "4"),
            ("DATABASE_TIMEOUT_SECONDS", "30"),
            ("LISTEN_ADDRESS", "127.0.0.1:0"),
            // Port 0 refuses connections, so no mail leaves a test that sets no SMTP_URL.
            ("SMTP_URL", "smtp://127.0.0.1:0"),
            ("MAIL_FROM", "Quince <quince@example.com>"),
            ("SIGN_IN_HMAC_KEY", "a-test-key-of-at-least-32-characters"),
        ];
        let settings = defaults.iter().chain(overrides);
        settings
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect()
    }

    /// `from_clause` is a table name, with an optional `WHERE`.
    pub async fn count_rows(&self, from_clause: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {from_clause}")))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", &self.url.path()[1..]);
        // The test's runtime cannot be blocked on, so another thread runs the statement.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                if let Err(error) = runtime.block_on(execute_on_cluster(&self.url, statement)) {
                    eprintln!("cannot drop {}: {error}", self.url.path());
                }
            });
        });
    }
}

async fn execute_on_cluster(url: &Url, statement: String) -> sqlx::Result<()> {
    let mut url = url.clone();
    url.set_path("postgres");
    let mut connection = PgConnection::connect(url.as_str()).await?;
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    connection.close().await
}
