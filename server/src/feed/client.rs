//! Downloads and checks the document at `SCORE_FEED_URL`.

use std::collections::HashMap;
use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use url::Url;

use crate::http::parse_json;
use crate::matchdays::MatchState;
use crate::timestamp::Timestamp;

const MAX_BODY_SIZE: usize = 1 << 20;
/// An entry dated further ahead would make every later entry of its match look stale.
const MAX_CLOCK_OFFSET: TimeDelta = TimeDelta::days(1);

#[derive(Deserialize)]
struct FeedDocument {
    scores: Vec<FeedEntry>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct FeedEntry {
    external_event_id: String,
    pub state: MatchState,
    pub home_goals: Option<i16>,
    pub away_goals: Option<i16>,
    pub observed_at: Timestamp,
}

#[derive(Clone)]
pub struct FeedClient {
    http: reqwest::Client,
    url: Url,
}

impl FeedClient {
    /// `timeout` covers the whole request, the body included.
    pub fn new(url: Url, timeout: Duration) -> reqwest::Result<Self> {
        Ok(Self {
            http: reqwest::Client::builder().timeout(timeout).build()?,
            url,
        })
    }

    /// Returns the newest entry of each event, by `externalEventId`.
    pub(super) async fn fetch_entries(&self) -> anyhow::Result<HashMap<String, FeedEntry>> {
        let body = self
            .download_body()
            .await
            .context("cannot download the score feed")?;
        let FeedDocument { mut scores } =
            parse_json(&body).context("the score feed is malformed")?;
        scores.sort_by_key(|entry| entry.observed_at.0);
        Ok(scores
            .into_iter()
            .map(|entry| (entry.external_event_id.clone(), entry))
            .collect())
    }

    async fn download_body(&self) -> anyhow::Result<Vec<u8>> {
        // Errors are logged without the URL, which may hold the provider's key.
        let response = self.http.get(self.url.clone()).send().await;
        let mut response = response
            .and_then(reqwest::Response::error_for_status)
            .map_err(reqwest::Error::without_url)?;
        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            body.extend_from_slice(&chunk);
            ensure!(
                body.len() <= MAX_BODY_SIZE,
                "the body exceeds {MAX_BODY_SIZE} bytes"
            );
        }
        Ok(body)
    }
}

impl FeedEntry {
    pub(super) fn validate(&self) -> anyhow::Result<()> {
        let is_playing = matches!(self.state, MatchState::Live | MatchState::Halftime);
        ensure!(
            !is_playing || self.home_goals.is_some(),
            "homeGoals is required for a match in play"
        );
        ensure!(
            self.observed_at.0 - Utc::now() <= MAX_CLOCK_OFFSET,
            "observedAt is more than a day ahead"
        );
        Ok(())
    }
}
