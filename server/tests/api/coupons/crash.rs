use std::collections::HashMap;

use futures_util::StreamExt;
use futures_util::stream::{self, FuturesUnordered};
use serde_json::Value;

use super::concurrency::LOCK_FIRST_MATCHDAY;
use super::*;

const WRITE_COUNT: usize = 1000;
const ACCOUNT_COUNT: usize = 50;
const ACKNOWLEDGED_COUNT_AT_KILL: usize = 200;

struct Write {
    token: String,
    id: Uuid,
    body: Value,
}

impl Write {
    fn new(token: &str, matchday_id: &str) -> Self {
        Self {
            token: token.to_owned(),
            id: Uuid::new_v4(),
            body: build_coupon(json!({ "matchdayId": matchday_id })),
        }
    }

    /// Returns the id and the revision, or `None` without a complete 200 response.
    async fn send(&self, client: &ApiClient) -> Option<(Uuid, i64)> {
        let response = client
            .build_coupon_put(&self.token, self.id, &self.body)
            .send()
            .await
            .ok()?;
        let coupon: Value = response.error_for_status().ok()?.json().await.ok()?;
        Some((self.id, coupon["revision"].as_i64()?))
    }
}

/// The first write has an account and a matchday of its own, so a lock can stall it alone.
async fn prepare_writes(database: &TestDatabase) -> Vec<Write> {
    let mut tokens = Vec::new();
    for index in 0..ACCOUNT_COUNT {
        tokens.push(
            database
                .create_session(&format!("player{index}@example.com"))
                .await,
        );
    }
    let mut writes = vec![Write::new(
        &database.create_session(EMAIL).await,
        MATCHDAY_ID,
    )];
    let other_tokens = tokens.iter().cycle().take(WRITE_COUNT - 1);
    writes.extend(other_tokens.map(|token| Write::new(token, "2026-27-2")));
    writes
}

async fn load_revisions(database: &TestDatabase) -> HashMap<Uuid, i64> {
    let rows = sqlx::query_as("SELECT id, revision FROM coupons").fetch_all(&database.pool);
    rows.await.unwrap().into_iter().collect()
}

#[tokio::test]
async fn kill_during_concurrent_writes_loses_and_duplicates_nothing() {
    // Both processes hold a socket for each write, and the common soft limit is 1,024 files.
    rlimit::increase_nofile_limit(4 * WRITE_COUNT as u64).unwrap();
    let database = TestDatabase::create().await;
    let mut server = ServerProcess::start_on(&database, &[]).await;
    server.publish_open_matchday().await;
    server
        .put_matchday(&build_matchday(2, add_hours_to_now(48)))
        .await
        .expect_status(200);
    let writes = prepare_writes(&database).await;

    // The lock keeps at least one write unfinished at the kill, however fast the machine is.
    let lock = database.hold_locks(LOCK_FIRST_MATCHDAY).await;
    let client = server.clone();
    let mut responses: FuturesUnordered<_> =
        writes.iter().map(|write| write.send(&client)).collect();
    let mut acknowledged = Vec::new();
    while let Some(response) = responses.next().await {
        acknowledged.extend(response);
        if response.is_some() && acknowledged.len() == ACKNOWLEDGED_COUNT_AT_KILL {
            server.kill().await;
        }
    }
    lock.commit().await.unwrap();

    assert!((ACKNOWLEDGED_COUNT_AT_KILL..WRITE_COUNT).contains(&acknowledged.len()));
    let stored_at_kill = load_revisions(&database).await;
    for (id, revision) in &acknowledged {
        assert_eq!(stored_at_kill.get(id), Some(revision), "coupon {id}");
    }

    let server = ServerProcess::start_on(&database, &[]).await;
    let retries = stream::iter(&writes).map(|write| write.send(&server));
    let retried: HashMap<_, _> = retries
        .buffer_unordered(20)
        .map(Option::unwrap)
        .collect()
        .await;

    assert_eq!(load_revisions(&database).await, retried);
    assert_eq!(database.count_rows("coupons").await, WRITE_COUNT as i64);
    assert!(
        stored_at_kill
            .iter()
            .all(|(id, revision)| retried[id] == *revision)
    );
}
