//! Settings from the environment. docs/server.md lists them.

use std::fmt::Display;
use std::net::SocketAddr;
use std::num::{NonZeroU16, NonZeroU32};
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_HMAC_KEY_LENGTH: usize = 32;

/// Holds secrets, so it does not implement `Debug`.
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    /// How long a request waits for a connection before it gets 503.
    pub database_timeout: Duration,
    pub listen_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    pub cors_origins: Vec<HeaderValue>,
    /// Peers whose `X-Forwarded-For` header is trusted.
    pub trusted_proxies: Vec<IpNet>,
    pub request_timeout: Duration,
    /// How long a connection may take to send its next request's headers.
    pub idle_timeout: Duration,
    pub max_socket_count: usize,
    /// Also the time within which a WebSocket client must take a message or answer a ping.
    pub socket_ping_interval: Duration,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub sign_in_hmac_key: String,
    pub sign_in_codes_per_ip_per_hour: u32,
    pub push_relay_url: Option<Url>,
    /// The iOS app's bundle identifier.
    pub push_ios_topic: String,
    pub score_feed_url: Option<Url>,
    pub score_feed_interval: Duration,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        Self::from_lookup(&read_variable)
    }

    /// Fails with the name of the first missing or invalid setting.
    pub fn from_lookup(lookup: &dyn Fn(&str) -> Option<String>) -> anyhow::Result<Self> {
        let settings = Settings(lookup);
        let config = Self {
            database: settings.require("DATABASE_URL")?,
            database_pool_size: settings.get_count("DATABASE_POOL_SIZE", 10)?,
            database_timeout: settings.get_seconds("DATABASE_TIMEOUT_SECONDS", 3)?,
            listen_address: settings
                .get("LISTEN_ADDRESS")?
                .unwrap_or(SocketAddr::from(([127, 0, 0, 1], 8080))),
            metrics_address: settings.get("METRICS_ADDRESS")?,
            cors_origins: settings.get_list("CORS_ORIGINS")?,
            trusted_proxies: settings.get_list("TRUSTED_PROXY")?,
            request_timeout: settings.get_seconds("REQUEST_TIMEOUT_SECONDS", 30)?,
            max_socket_count: settings.get_count("MAX_SOCKETS", 20_000)? as usize,
            socket_ping_interval: settings.get_seconds("SOCKET_PING_INTERVAL_SECONDS", 45)?,
            idle_timeout: settings.get_seconds("IDLE_TIMEOUT_SECONDS", 75)?,
            smtp_url: settings.require("SMTP_URL")?,
            mail_from: settings.require("MAIL_FROM")?,
            sign_in_hmac_key: settings.require("SIGN_IN_HMAC_KEY")?,
            sign_in_codes_per_ip_per_hour: settings
                .get_count("SIGN_IN_CODES_PER_IP_PER_HOUR", 30)?,
            push_relay_url: settings.get("PUSH_RELAY_URL")?,
            push_ios_topic: settings
                .get("PUSH_IOS_TOPIC")?
                .unwrap_or_else(|| "app.quince.mobile".to_owned()),
            score_feed_url: settings.get("SCORE_FEED_URL")?,
            score_feed_interval: settings.get_seconds("SCORE_FEED_INTERVAL_SECONDS", 15)?,
        };
        ensure!(
            config.sign_in_hmac_key.chars().count() >= MIN_HMAC_KEY_LENGTH,
            "SIGN_IN_HMAC_KEY must have at least {MIN_HMAC_KEY_LENGTH} characters"
        );
        Ok(config)
    }
}

/// The only setting that the commands other than `serve` need.
pub fn read_database_url() -> anyhow::Result<PgConnectOptions> {
    Settings(&read_variable).require("DATABASE_URL")
}

fn read_variable(name: &str) -> Option<String> {
    std::env::var(name).ok()
}

struct Settings<'a>(&'a dyn Fn(&str) -> Option<String>);

impl Settings<'_> {
    /// An empty value counts as unset.
    fn get<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        (self.0)(name)
            .filter(|value| !value.is_empty())
            .map(|value| parse_value(name, &value))
            .transpose()
    }

    fn require<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.get(name)?
            .with_context(|| format!("{name} is not set"))
    }

    fn get_count(&self, name: &str, default: u32) -> anyhow::Result<u32> {
        Ok(self.get(name)?.map_or(default, NonZeroU32::get))
    }

    fn get_seconds(&self, name: &str, default: u16) -> anyhow::Result<Duration> {
        let seconds = self.get(name)?.map_or(default, NonZeroU16::get);
        Ok(Duration::from_secs(seconds.into()))
    }

    fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        self.get::<String>(name)?
            .iter()
            .flat_map(|list| list.split(','))
            .map(|item| parse_value(name, item.trim()))
            .collect()
    }
}

/// The error omits the value, which may be a secret.
fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}
