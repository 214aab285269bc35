//! The tasks of one replica that expand events and send messages.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::watch;
use tokio_cron_scheduler::JobScheduler;

use super::relay::Relay;
use super::{events, expansion, sender};
use crate::jobs::schedule_job;
use crate::state::AppState;

/// Concurrent requests to the relay. A sender holds no database connection during its request.
const SENDER_COUNT: usize = 3;
/// Picks up reminders, retries and ended leases. A matchday write does not wait for it.
const TIMER_INTERVAL: Duration = Duration::from_secs(1);
const CLEANUP_INTERVAL_WITHOUT_RELAY: Duration = Duration::from_secs(3600);

pub async fn start_jobs(state: &AppState, scheduler: &JobScheduler) -> anyhow::Result<()> {
    let Some(relay_url) = &state.config.push_relay_url else {
        tracing::info!("PUSH_RELAY_URL is not set, so this replica sends no notifications");
        let delete_stale_messages = async |state: AppState| -> anyhow::Result<()> {
            Ok(expansion::delete_stale_messages(&state.pool).await?)
        };
        let interval = CLEANUP_INTERVAL_WITHOUT_RELAY;
        return schedule_job(
            scheduler,
            state,
            "outbox_cleanup",
            interval,
            delete_stale_messages,
        )
        .await;
    };

    let relay = Arc::new(Relay::new(relay_url, &state.config.push_ios_topic)?);
    let due_signal = watch::Sender::new(());
    for _ in 0..SENDER_COUNT {
        state.tasks.spawn(run_sender(
            state.clone(),
            relay.clone(),
            due_signal.subscribe(),
        ));
    }
    state
        .tasks
        .spawn(expand_on_change(state.clone(), due_signal.clone()));
    schedule_job(scheduler, state, "outbox", TIMER_INTERVAL, move |state| {
        run_timer(state, due_signal.clone())
    })
    .await
}

async fn run_timer(state: AppState, due_signal: watch::Sender<()>) -> anyhow::Result<()> {
    let age_seconds = expansion::get_outbox_age_seconds(&state.pool).await?;
    metrics::gauge!("quince_outbox_age_seconds").set(age_seconds);
    if age_seconds > 0.0 {
        due_signal.send_replace(());
    }
    events::record_closing_reminders(&state.pool).await?;
    expand_events(&state, &due_signal).await?;
    Ok(())
}

async fn expand_on_change(state: AppState, due_signal: watch::Sender<()>) {
    let mut matchday_changes = state.cache.subscribe();
    while wait_for_signal(&state, &mut matchday_changes).await {
        if let Err(error) = expand_events(&state, &due_signal).await {
            tracing::error!(%error, "cannot expand notification events");
        }
    }
}

async fn expand_events(state: &AppState, due_signal: &watch::Sender<()>) -> sqlx::Result<()> {
    expansion::delete_stale_messages(&state.pool).await?;
    while !state.shutdown.is_cancelled() && expansion::expand_next_chunk(&state.pool).await? {
        due_signal.send_replace(());
    }
    Ok(())
}

/// A shutdown lets the batch in flight finish, so that a deployment repeats no message.
async fn run_sender(state: AppState, relay: Arc<Relay>, mut due_signal: watch::Receiver<()>) {
    while wait_for_signal(&state, &mut due_signal).await {
        while !state.shutdown.is_cancelled() {
            match sender::send_next_batch(&state.pool, &relay).await {
                Ok(true) => {}
                Ok(false) => break,
                Err(error) => {
                    tracing::error!(%error, "cannot send notifications");
                    break;
                }
            }
        }
    }
}

/// Returns false when the server stops.
async fn wait_for_signal(state: &AppState, signal: &mut watch::Receiver<()>) -> bool {
    let outcome = state.shutdown.run_until_cancelled(signal.changed()).await;
    matches!(outcome, Some(Ok(())))
}
