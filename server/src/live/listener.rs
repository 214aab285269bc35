use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::PgListener;

use super::cache::RefreshRequest;
use crate::matchdays::CHANGE_CHANNEL;
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_millis(500);

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}

/// Turns each notification into a refresh request, until the task is cancelled.
pub async fn forward_notifications(state: &AppState, pool: &PgPool, mut listener: PgListener) {
    loop {
        while let Ok(Some(_)) = listener.try_recv().await {
            state.cache.request_refresh(RefreshRequest::Changed(None));
        }
        tracing::warn!("the matchday listener lost its connection");
        drop(listener);
        listener = loop {
            match connect_listener(pool).await {
                Ok(listener) => break listener,
                Err(_) => tokio::time::sleep(RECONNECT_DELAY).await,
            }
        };
        tracing::info!("the matchday listener reconnected");
        // Requested after LISTEN, so that no write falls between the load and the first notification.
        state.cache.request_refresh(RefreshRequest::All);
    }
}
