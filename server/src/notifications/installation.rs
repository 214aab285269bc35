//! An installation as the app sends it.

use serde::Deserialize;
use utoipa::ToSchema;

use super::content::Topic;
use crate::accounts::Language;
use crate::error::{ApiError, ApiResult};
use crate::matchdays::MatchdayId;

const MAX_DEVICE_TOKEN_LENGTH: usize = 1024;
const MAX_MATCHDAY_ID_COUNT: usize = 2_000;

#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Platform {
    Ios,
    Android,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InstallationInput {
    /// The APNs or FCM token. Another installation that holds it is deleted.
    pub device_token: String,
    pub platform: Platform,
    pub language: Language,
    /// The age answer. With `false`, jackpot and closing messages are not sent whatever the
    /// preferences say; when omitted, the preferences alone decide.
    pub age_confirmed: Option<bool>,
    /// The matchdays on which the user has a coupon. Stored only with `onlyMine`.
    #[schema(value_type = Vec<String>, max_items = 2000)]
    pub coupon_matchday_ids: Vec<MatchdayId>,
    pub preferences: NotificationPreferences,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    pub jackpot: bool,
    pub finals: bool,
    /// Limits every message to the matchdays of `couponMatchdayIds`.
    pub only_mine: bool,
    pub scrutiny: bool,
    pub prizes: bool,
    pub closing_reminder: bool,
}

impl InstallationInput {
    pub fn validate(&self) -> ApiResult<()> {
        // The relay puts an iOS token into the path of its request to APNs.
        let is_token_character = |byte: u8| byte.is_ascii_alphanumeric() || b":_-.".contains(&byte);
        if !(1..=MAX_DEVICE_TOKEN_LENGTH).contains(&self.device_token.len())
            || !self.device_token.bytes().all(is_token_character)
        {
            let requirement = format!(
                "must have 1 to {MAX_DEVICE_TOKEN_LENGTH} letters, digits, colons, dots, hyphens or underscores"
            );
            return Err(ApiError::invalid("deviceToken", requirement));
        }
        if self.coupon_matchday_ids.len() > MAX_MATCHDAY_ID_COUNT {
            let requirement = format!("must have at most {MAX_MATCHDAY_ID_COUNT} items");
            return Err(ApiError::invalid("couponMatchdayIds", requirement));
        }
        Ok(())
    }

    pub fn list_topics(&self) -> Vec<Topic> {
        let is_adult = self.age_confirmed != Some(false);
        let preferences = &self.preferences;
        let toggles = [
            (Topic::Jackpot, preferences.jackpot && is_adult),
            (Topic::Finals, preferences.finals),
            (Topic::Scrutiny, preferences.scrutiny),
            (Topic::Prizes, preferences.prizes),
            (
                Topic::ClosingReminder,
                preferences.closing_reminder && is_adult,
            ),
        ];
        toggles
            .into_iter()
            .filter_map(|(topic, is_enabled)| is_enabled.then_some(topic))
            .collect()
    }

    pub fn get_matchday_filter(&self) -> Option<Vec<String>> {
        let ids = self.coupon_matchday_ids.iter().map(MatchdayId::to_string);
        self.preferences.only_mine.then(|| ids.collect())
    }
}
