//! The one task of a replica that replaces its snapshot, so that snapshots never go back in time.

use std::sync::Arc;
use std::time::Duration;

use chrono::Utc;
use sqlx::PgPool;
use tokio::sync::mpsc::UnboundedReceiver;

use super::cache::RefreshRequest;
use super::listener::{connect_listener, forward_notifications};
use super::snapshot::{Entry, Snapshot};
use crate::matchdays::{load_matchdays, load_revisions};
use crate::state::AppState;
use crate::{database, sync_epoch};

/// Bounds the staleness when the listener's connection dies without an error.
const POLL_INTERVAL: Duration = Duration::from_secs(30);
/// A connection that dies silently would otherwise stop the refreshes for good.
const LOAD_TIMEOUT: Duration = Duration::from_secs(30);
const RETRY_INTERVAL: Duration = Duration::from_secs(1);
/// An import of whole seasons would otherwise flood every socket; the newest matchdays are sent.
const MAX_BROADCASTS_PER_REFRESH: usize = 16;

/// Fills the cache, and spawns the tasks that keep it current.
pub async fn start_cache(
    state: &AppState,
    requests: UnboundedReceiver<RefreshRequest>,
) -> sqlx::Result<()> {
    // One connection to listen and one to load: a busy request pool must not delay a goal.
    let pool = database::create_pool(&state.config, 2);
    let listener = connect_listener(&pool).await?;
    publish_entries(state, load_entries(&pool, &[]).await?);

    let task_state = state.clone();
    state.tasks.spawn(async move {
        let state = &task_state;
        tokio::select! {
            () = state.shutdown.cancelled() => {}
            () = forward_notifications(state, &pool, listener) => {}
            () = serve_requests(state, &pool, requests) => {}
        }
    });
    Ok(())
}

async fn serve_requests(
    state: &AppState,
    pool: &PgPool,
    mut requests: UnboundedReceiver<RefreshRequest>,
) {
    let mut needs_full_load = false;
    let mut interval = POLL_INTERVAL;
    loop {
        let snapshot = state.cache.load_snapshot().clone();
        let timeout = snapshot.get_status_expiry().map_or(interval, |expiry| {
            (expiry - Utc::now())
                .to_std()
                .unwrap_or_default()
                .min(interval)
        });
        // All queued requests share one load. Dropping the batch releases the writers that wait.
        let mut batch = Vec::new();
        tokio::time::timeout(timeout, requests.recv_many(&mut batch, usize::MAX))
            .await
            .ok();
        needs_full_load |= batch
            .iter()
            .any(|request| matches!(request, RefreshRequest::All));

        let reusable = if needs_full_load {
            &[]
        } else {
            snapshot.entries()
        };
        let load = tokio::time::timeout(LOAD_TIMEOUT, load_entries(pool, reusable));
        match load
            .await
            .unwrap_or_else(|elapsed| Err(sqlx::Error::Io(elapsed.into())))
        {
            Ok(entries) => {
                publish_entries(state, entries);
                needs_full_load = false;
                interval = POLL_INTERVAL;
            }
            Err(error) => {
                tracing::warn!(%error, "cannot refresh the matchday cache");
                // Statuses still follow the clock while PostgreSQL is down.
                publish_entries(state, snapshot.entries().to_vec());
                interval = RETRY_INTERVAL;
            }
        }
    }
}

/// Returns an entry for every stored matchday, taking from `reusable` those that are unchanged.
async fn load_entries(pool: &PgPool, reusable: &[Arc<Entry>]) -> sqlx::Result<Vec<Arc<Entry>>> {
    // One database snapshot, so that an old score is never paired with a new revision.
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let epoch = sync_epoch::load_epoch(&mut *transaction).await?;
    let mut revisions = load_revisions(&mut transaction).await?;

    let mut entries = Vec::with_capacity(revisions.len());
    for entry in reusable {
        let matchday = &entry.matchday;
        if matchday.sync_epoch == epoch && revisions.get(&matchday.id) == Some(&matchday.revision) {
            revisions.remove(&matchday.id);
            entries.push(entry.clone());
        }
    }
    if !revisions.is_empty() {
        let changed_ids: Vec<String> = revisions.into_keys().collect();
        let matchdays = load_matchdays(&mut transaction, &changed_ids).await?;
        entries.extend(matchdays.into_iter().map(Entry::new));
    }
    Ok(entries)
}

/// Stores the snapshot before it broadcasts, so that a client that refetches sees the change.
fn publish_entries(state: &AppState, entries: Vec<Arc<Entry>>) {
    let now = Utc::now();
    let previous = state.cache.load_snapshot().clone();
    let entries: Vec<_> = entries
        .into_iter()
        .map(|entry| entry.update_status(now))
        .collect();
    let mut changed: Vec<_> = entries
        .iter()
        .filter(|entry| !previous.contains(entry))
        .cloned()
        .collect();
    if changed.is_empty() && entries.len() == previous.entries().len() {
        return;
    }
    state.cache.store_snapshot(Snapshot::new(entries));

    changed.sort_by_key(|entry| std::cmp::Reverse(entry.matchday.closes_at));
    for entry in changed.iter().take(MAX_BROADCASTS_PER_REFRESH) {
        state.sockets.broadcast_json(entry.body.json().clone());
    }
}
