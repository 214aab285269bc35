//! Client of the gorush relay's `POST /api/push`.

use std::collections::HashMap;
use std::time::Duration;

use chrono::Utc;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::installation::Platform;
use super::outbox::{Event, Recipient};
use super::text::render_text;

/// Must stay below the outbox's lease and the shutdown timeout, or messages are sent twice.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
const MAX_TOKENS_PER_NOTIFICATION: usize = 500;
const PUSH_PATH: &str = "/api/push";
const GORUSH_IOS: u8 = 1;
const GORUSH_ANDROID: u8 = 2;
const ANDROID_CHANNEL_ID: &str = "matchdays";
/// The texts with which APNs and FCM report that the app was uninstalled.
const DEAD_TOKEN_ERRORS: [&str; 2] = ["Unregistered", "Requested entity was not found"];

pub struct Relay {
    client: reqwest::Client,
    push_url: Url,
    ios_bundle_id: String,
}

/// The recipients that the relay could not reach.
#[derive(Default)]
pub struct Failures<'a> {
    pub dead: Vec<&'a Recipient>,
    pub retryable: Vec<&'a Recipient>,
}

#[derive(Deserialize)]
struct PushResponse {
    /// The number of tokens that the relay accepted.
    counts: usize,
    logs: Vec<LogEntry>,
}

#[derive(Deserialize)]
struct LogEntry {
    r#type: String,
    notif_id: Option<String>,
    token: String,
    error: String,
}

impl Relay {
    /// `relay_url` is the relay's address, with or without the push route's path.
    pub fn new(relay_url: &Url, ios_bundle_id: &str) -> reqwest::Result<Self> {
        let base_path = relay_url
            .path()
            .trim_end_matches('/')
            .trim_end_matches(PUSH_PATH);
        let mut push_url = relay_url.clone();
        push_url.set_path(&format!("{base_path}{PUSH_PATH}"));
        Ok(Self {
            client: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            push_url,
            ios_bundle_id: ios_bundle_id.to_owned(),
        })
    }

    /// Sends `event` to `recipients` in one request. An error means that all must be retried.
    pub async fn send<'a>(
        &self,
        event: &Event,
        recipients: &'a [Recipient],
    ) -> reqwest::Result<Failures<'a>> {
        let groups = group_recipients(recipients);
        let notifications: Vec<Value> = groups
            .iter()
            .enumerate()
            .map(|(index, group)| self.build_notification(index, event, group))
            .collect();
        let response: PushResponse = self
            .client
            .post(self.push_url.clone())
            .json(&json!({ "notifications": notifications }))
            .send()
            .await?
            .error_for_status()?
            .json()
            .await?;
        if response.counts < recipients.len() {
            tracing::error!(
                accepted_count = response.counts,
                sent_count = recipients.len(),
                "the push relay ignored tokens; check its ios.enabled and android.enabled"
            );
        }
        Ok(classify_failures(&groups, &response.logs))
    }

    fn build_notification(&self, index: usize, event: &Event, group: &[&Recipient]) -> Value {
        let Recipient {
            platform, language, ..
        } = *group[0];
        let text = render_text(&event.content, event.matchday_number, language);
        let tokens: Vec<&str> = group
            .iter()
            .map(|item| item.device_token.as_str())
            .collect();
        // On the device, a correction replaces the message that it corrects.
        let collapse_id = format!("{}:{}", event.matchday_id, event.subject);
        let mut notification = json!({
            "notif_id": index.to_string(),
            "tokens": tokens,
            "title": text.title,
            "message": text.body,
            "priority": "high",
            "sound": "default",
            "data": { "matchdayId": event.matchday_id },
        });
        match platform {
            Platform::Ios => {
                notification["platform"] = json!(GORUSH_IOS);
                notification["topic"] = json!(self.ios_bundle_id);
                notification["push_type"] = json!("alert");
                notification["collapse_id"] = json!(collapse_id);
                notification["expiration"] = json!(event.expires_at.timestamp());
            }
            // No `topic`: on Android it would broadcast to an FCM topic.
            Platform::Android => {
                let ttl_seconds = (event.expires_at - Utc::now()).num_seconds().max(0);
                notification["platform"] = json!(GORUSH_ANDROID);
                notification["android"] = json!({
                    "ttl": format!("{ttl_seconds}s"),
                    "notification": { "tag": collapse_id, "channel_id": ANDROID_CHANNEL_ID },
                });
            }
        }
        notification
    }
}

/// Each group is non-empty, shares a platform and a language, and fits one notification.
fn group_recipients(recipients: &[Recipient]) -> Vec<Vec<&Recipient>> {
    let mut recipients_by_variant: HashMap<_, Vec<&Recipient>> = HashMap::new();
    for recipient in recipients {
        let variant = (recipient.platform, recipient.language);
        recipients_by_variant
            .entry(variant)
            .or_default()
            .push(recipient);
    }
    recipients_by_variant
        .values()
        .flat_map(|group| group.chunks(MAX_TOKENS_PER_NOTIFICATION))
        .map(<[_]>::to_vec)
        .collect()
}

/// The relay answers 200 even when every send fails, and lists the failures in `logs`.
fn classify_failures<'a>(groups: &[Vec<&'a Recipient>], logs: &[LogEntry]) -> Failures<'a> {
    let recipients_by_token: HashMap<&str, &Recipient> = groups
        .iter()
        .flatten()
        .map(|recipient| (recipient.device_token.as_str(), *recipient))
        .collect();
    let mut failures = Failures::default();
    let mut unmatched_count = 0;
    let mut last_retryable_error = None;
    for entry in logs.iter().filter(|entry| entry.r#type == "failed-push") {
        if let Some(recipient) = recipients_by_token.get(entry.token.as_str()) {
            if DEAD_TOKEN_ERRORS
                .iter()
                .any(|text| entry.error.contains(text))
            {
                failures.dead.push(recipient);
            } else {
                failures.retryable.push(recipient);
                last_retryable_error = Some(entry.error.replace(&entry.token, "<token>"));
            }
        } else if let Some(group) = find_failed_group(groups, entry) {
            failures.retryable.extend(group);
            last_retryable_error = Some(entry.error.clone());
        } else {
            unmatched_count += 1;
        }
    }
    if let Some(error) = last_retryable_error {
        let failed_count = failures.retryable.len();
        tracing::warn!(
            failed_count,
            ?error,
            "the push relay could not deliver messages"
        );
    }
    if unmatched_count > 0 {
        tracing::error!(
            unmatched_count,
            "the push relay reported failures for unknown tokens; set its log.hide_token to false"
        );
    }
    failures
}

/// An entry without a token reports that a whole notification failed.
fn find_failed_group<'a, 'b>(
    groups: &'b [Vec<&'a Recipient>],
    entry: &LogEntry,
) -> Option<&'b Vec<&'a Recipient>> {
    if !entry.token.is_empty() {
        return None;
    }
    groups.get(entry.notif_id.as_ref()?.parse::<usize>().ok()?)
}
