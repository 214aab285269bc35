use std::sync::Arc;

use arc_swap::{ArcSwap, Guard};
use sqlx::PgTransaction;
use tokio::sync::{mpsc, oneshot, watch};

use super::snapshot::{Entry, Snapshot};
use crate::error::{ApiError, ApiResult};

pub enum RefreshRequest {
    /// Load the matchdays whose revision changed. The sender, if any, is dropped afterwards.
    Changed(Option<oneshot::Sender<()>>),
    /// Load everything: the database may have been replaced while the listener was disconnected.
    All,
}

/// Readers load the snapshot without a lock; only the refresher task replaces it.
pub struct MatchdayCache {
    snapshot: ArcSwap<Snapshot>,
    requests: mpsc::UnboundedSender<RefreshRequest>,
    changes: watch::Sender<()>,
}

impl MatchdayCache {
    /// The receiver goes to `start_cache`.
    pub fn new() -> (Self, mpsc::UnboundedReceiver<RefreshRequest>) {
        let (requests, receiver) = mpsc::unbounded_channel();
        let snapshot = ArcSwap::from_pointee(Snapshot::new(Vec::new()));
        let changes = watch::Sender::new(());
        (
            Self {
                snapshot,
                requests,
                changes,
            },
            receiver,
        )
    }

    /// Signals each new snapshot.
    pub fn subscribe(&self) -> watch::Receiver<()> {
        self.changes.subscribe()
    }

    /// Commits a write and waits for this replica's cache, so that the writer reads what it wrote.
    pub async fn commit_and_refresh(&self, transaction: PgTransaction<'_>) -> sqlx::Result<()> {
        transaction.commit().await?;
        let (sender, completion) = oneshot::channel();
        self.request_refresh(RefreshRequest::Changed(Some(sender)));
        completion.await.ok();
        Ok(())
    }

    pub fn require_entry(&self, id: &str) -> ApiResult<Arc<Entry>> {
        let entry = self.snapshot.load().find_entry(id).cloned();
        entry.ok_or_else(|| ApiError::not_found(format!("matchday {id} does not exist")))
    }

    pub(super) fn request_refresh(&self, request: RefreshRequest) {
        // The receiver is gone only during shutdown.
        self.requests.send(request).ok();
    }

    pub(super) fn load_snapshot(&self) -> Guard<Arc<Snapshot>> {
        self.snapshot.load()
    }

    pub(super) fn store_snapshot(&self, snapshot: Snapshot) {
        self.snapshot.store(Arc::new(snapshot));
        self.changes.send_replace(());
    }
}
