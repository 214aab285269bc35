use std::collections::{BTreeSet, HashMap};
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::snapshot::Entry;
use crate::error::{ApiError, ApiResult};
use crate::http::CachedBody;
use crate::matchdays::{Matchday, MatchdayId, validate_season};

const DEFAULT_LIMIT: usize = 20;
const MAX_LIMIT: usize = 100;
/// Bounds the memory that arbitrary cursors can claim: a full page is about 450 KB.
const MAX_CACHED_PAGES: usize = 128;

#[derive(PartialEq, Eq, Hash, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    #[param(example = "2026-27")]
    season: Option<String>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 100, default = 20)]
    limit: Option<usize>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchdayPage<'a> {
    /// Newest closing time first.
    #[schema(value_type = Vec<Matchday>)]
    matchdays: Vec<&'a Matchday>,
    #[schema(required)]
    next_cursor: Option<String>,
    /// Every season that has a matchday, newest first.
    seasons: Vec<&'a str>,
}

/// The pages of one snapshot that have been requested.
#[derive(Default)]
pub struct PageCache(Mutex<HashMap<PageQuery, Arc<CachedBody>>>);

impl PageCache {
    pub fn get_page(
        &self,
        newest_first: &[Arc<Entry>],
        query: PageQuery,
    ) -> ApiResult<Arc<CachedBody>> {
        if let Some(body) = self.lock().get(&query) {
            return Ok(body.clone());
        }
        let body = Arc::new(CachedBody::new(&select_page(newest_first, &query)?));
        let mut pages = self.lock();
        if pages.len() == MAX_CACHED_PAGES {
            pages.clear();
        }
        pages.insert(query, body.clone());
        Ok(body)
    }

    fn lock(&self) -> MutexGuard<'_, HashMap<PageQuery, Arc<CachedBody>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

fn select_page<'a>(
    newest_first: &'a [Arc<Entry>],
    query: &PageQuery,
) -> ApiResult<MatchdayPage<'a>> {
    let limit = query.limit.unwrap_or(DEFAULT_LIMIT);
    if !(1..=MAX_LIMIT).contains(&limit) {
        return Err(ApiError::invalid(
            "limit",
            format!("must be from 1 to {MAX_LIMIT}"),
        ));
    }
    let season = query.season.as_deref().filter(|season| !season.is_empty());
    season.map(validate_season).transpose()?;
    let cursor = query.cursor.as_deref().filter(|cursor| !cursor.is_empty());
    let cursor = cursor.map(parse_cursor).transpose()?;

    let mut remaining = newest_first
        .iter()
        .filter(|entry| cursor.is_none_or(|cursor| entry.sort_key() < cursor))
        .map(|entry| &entry.matchday)
        .filter(|matchday| season.is_none_or(|season| matchday.season == season));
    let matchdays: Vec<&Matchday> = remaining.by_ref().take(limit).collect();
    let next_cursor = remaining
        .next()
        .and(matchdays.last())
        .map(|last| format!("{}_{}", last.closes_at.timestamp_micros(), last.id));
    let seasons: BTreeSet<&str> = newest_first
        .iter()
        .map(|entry| entry.matchday.season.as_str())
        .collect();
    Ok(MatchdayPage {
        matchdays,
        next_cursor,
        seasons: seasons.into_iter().rev().collect(),
    })
}

fn parse_cursor(cursor: &str) -> ApiResult<(DateTime<Utc>, &str)> {
    cursor
        .split_once('_')
        .filter(|(_, id)| MatchdayId::parse(id).is_ok())
        .and_then(|(micros, id)| Some((DateTime::from_timestamp_micros(micros.parse().ok()?)?, id)))
        .ok_or_else(|| ApiError::invalid("cursor", "must be the nextCursor of a previous page"))
}
