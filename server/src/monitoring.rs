//! Prometheus metrics. Without `METRICS_ADDRESS` no recorder is installed and the macros do nothing.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::http::StatusCode;
use axum::routing::get;
use metrics::SharedString;
use metrics_exporter_prometheus::PrometheusBuilder;
use tokio::net::TcpListener;

const DURATION_BUCKETS_SECONDS: [f64; 9] = [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.5, 1.0, 5.0];
/// Histogram samples stay in memory until an upkeep or a scrape drains them.
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

/// Installs the process's recorder and serves `/metrics` until the process ends.
pub async fn start_metrics_server(address: SocketAddr) -> anyhow::Result<()> {
    let recorder = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;
    let listener = TcpListener::bind(address)
        .await
        .context("cannot bind METRICS_ADDRESS")?;
    tracing::info!(metrics_address = %listener.local_addr()?, "the metrics server started");

    let scraped = recorder.clone();
    let router = Router::new().route("/metrics", get(async move || scraped.render()));
    tokio::spawn(axum::serve(listener, router).into_future());
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            recorder.run_upkeep();
        }
    });
    Ok(())
}

pub fn count_request(route: impl Into<SharedString>, status: StatusCode) {
    let status = status.as_str().to_owned();
    metrics::counter!("quince_http_requests_total", "route" => route.into(), "status" => status)
        .increment(1);
}
