//! Hands claimed messages to the relay and records the outcome.

use std::time::Duration;

use metrics::counter;
use sqlx::PgPool;
use uuid::Uuid;

use super::outbox::{self, Event, Recipient};
use super::relay::{Failures, Relay};

const SETTLE_ATTEMPT_COUNT: u32 = 5;
const SETTLE_RETRY_DELAY: Duration = Duration::from_secs(1);

/// Sends one batch of the oldest event that has unclaimed messages. Returns false if none has.
pub async fn send_next_batch(pool: &PgPool, relay: &Relay) -> sqlx::Result<bool> {
    for event in outbox::list_due_events(pool).await? {
        let (lease_id, recipients) = outbox::claim_messages(pool, event.id).await?;
        if !recipients.is_empty() {
            send_batch(pool, relay, &event, lease_id, recipients).await?;
            return Ok(true);
        }
    }
    Ok(false)
}

async fn send_batch(
    pool: &PgPool,
    relay: &Relay,
    event: &Event,
    lease_id: Uuid,
    mut recipients: Vec<Recipient>,
) -> sqlx::Result<()> {
    let claimed_count = recipients.len();
    recipients.retain(|recipient| recipient.is_deliverable);
    count_messages("dropped", claimed_count - recipients.len());
    if recipients.is_empty() {
        return settle_with_retries(pool, lease_id, &[]).await;
    }

    let failures = relay
        .send(event, &recipients)
        .await
        .unwrap_or_else(|error| {
            // The URL is omitted because it may hold credentials.
            let error = anyhow::Error::from(error.without_url());
            tracing::warn!(
                event_id = event.id,
                "the push relay request failed: {error:#}"
            );
            Failures {
                dead: Vec::new(),
                retryable: recipients.iter().collect(),
            }
        });
    let retry_ids: Vec<i64> = failures
        .retryable
        .iter()
        .map(|item| item.installation_id)
        .collect();
    count_messages("failed", retry_ids.len());
    count_messages("dead_token", failures.dead.len());
    count_messages(
        "sent",
        recipients
            .len()
            .saturating_sub(retry_ids.len() + failures.dead.len()),
    );

    settle_with_retries(pool, lease_id, &retry_ids).await?;
    for recipient in failures.dead {
        outbox::delete_dead_installation(pool, recipient).await?;
    }
    Ok(())
}

/// An unsettled lease repeats its messages when it ends, so a busy pool must not cause one.
async fn settle_with_retries(pool: &PgPool, lease_id: Uuid, retry_ids: &[i64]) -> sqlx::Result<()> {
    for _ in 1..SETTLE_ATTEMPT_COUNT {
        if outbox::settle_lease(pool, lease_id, retry_ids)
            .await
            .is_ok()
        {
            return Ok(());
        }
        tokio::time::sleep(SETTLE_RETRY_DELAY).await;
    }
    outbox::settle_lease(pool, lease_id, retry_ids).await
}

fn count_messages(outcome: &'static str, message_count: usize) {
    counter!("quince_push_messages_total", "outcome" => outcome).increment(message_count as u64);
}
