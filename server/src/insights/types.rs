//! The body of `GET /v1/matchdays/{id}/insights`.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchdayInsights {
    pub matchday_id: String,
    /// Ordered by position. A match without data has no entry.
    pub insights: Vec<MatchInsight>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchInsight {
    pub match_id: String,
    pub position: i16,
    /// The three percentages sum to 100. They and `source` are null together.
    #[schema(required)]
    pub pct_home: Option<i16>,
    #[schema(required)]
    pub pct_draw: Option<i16>,
    #[schema(required)]
    pub pct_away: Option<i16>,
    #[schema(required)]
    pub source: Option<InsightSource>,
    /// When the source of the percentages last changed; without a source, the teams' results.
    pub updated_at: DateTime<Utc>,
    /// Up to five of `W`, `D` and `L`, oldest first.
    #[schema(example = "WWDLW")]
    pub home_form: String,
    pub away_form: String,
    /// The matches of `homeForm`, newest first.
    pub home_results: Vec<PastMatch>,
    pub away_results: Vec<PastMatch>,
    /// Position, points and division are null together, until the team has played that season.
    #[schema(required)]
    pub home_position: Option<usize>,
    #[schema(required)]
    pub away_position: Option<usize>,
    #[schema(required)]
    pub home_points: Option<i32>,
    #[schema(required)]
    pub away_points: Option<i32>,
    #[schema(required, example = "SP1")]
    pub home_division: Option<String>,
    #[schema(required)]
    pub away_division: Option<String>,
    /// Up to five earlier league meetings, newest first.
    pub head_to_head: Vec<PastMatch>,
    /// Set at position 15 when the match has percentages.
    #[schema(required)]
    pub pleno: Option<PlenoLikelihood>,
}

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum InsightSource {
    Staff,
    Odds,
    Model,
}

/// The two teams of the insight are spelled as on the matchday.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PastMatch {
    pub date: NaiveDate,
    pub home_team: String,
    pub away_team: String,
    pub home_goals: i16,
    pub away_goals: i16,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PlenoLikelihood {
    pub home: GoalPercentages,
    pub away: GoalPercentages,
}

/// The four percentages sum to 100.
#[derive(Debug, Serialize, ToSchema)]
pub struct GoalPercentages {
    #[serde(rename = "0")]
    pub zero: i16,
    #[serde(rename = "1")]
    pub one: i16,
    #[serde(rename = "2")]
    pub two: i16,
    #[serde(rename = "M")]
    pub three_or_more: i16,
}
