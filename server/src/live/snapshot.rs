use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::pages::PageCache;
use crate::http::CachedBody;
use crate::matchdays::{Matchday, MatchdayStatus};

/// A matchday with its serialised form.
pub struct Entry {
    pub matchday: Matchday,
    pub body: CachedBody,
}

impl Entry {
    pub fn new(matchday: Matchday) -> Arc<Self> {
        let body = CachedBody::new(&matchday);
        Arc::new(Self { matchday, body })
    }

    pub fn update_status(self: Arc<Self>, now: DateTime<Utc>) -> Arc<Self> {
        let status = self.matchday.derive_status(now);
        if status == self.matchday.status {
            return self;
        }
        Self::new(Matchday {
            status,
            ..self.matchday.clone()
        })
    }

    pub fn sort_key(&self) -> (DateTime<Utc>, &str) {
        (self.matchday.closes_at, &self.matchday.id)
    }
}

#[derive(Serialize, ToSchema)]
pub struct CurrentMatchdays<'a> {
    /// Those on sale or in play, plus the latest finished one, by closing time.
    #[schema(value_type = Vec<Matchday>)]
    matchdays: Vec<&'a Matchday>,
}

/// All matchdays at one instant.
pub struct Snapshot {
    /// Newest closing time first.
    entries: Vec<Arc<Entry>>,
    index_by_id: HashMap<String, usize>,
    pub current: CachedBody,
    pub pages: PageCache,
}

impl Snapshot {
    pub fn new(mut entries: Vec<Arc<Entry>>) -> Self {
        entries.sort_by(|left, right| right.sort_key().cmp(&left.sort_key()));
        let ids = entries.iter().map(|entry| entry.matchday.id.clone());
        Self {
            index_by_id: ids.zip(0..).collect(),
            current: CachedBody::new(&select_current(&entries)),
            pages: PageCache::default(),
            entries,
        }
    }

    pub fn entries(&self) -> &[Arc<Entry>] {
        &self.entries
    }

    pub fn find_entry(&self, id: &str) -> Option<&Arc<Entry>> {
        self.index_by_id.get(id).map(|&index| &self.entries[index])
    }

    pub fn contains(&self, entry: &Arc<Entry>) -> bool {
        self.find_entry(&entry.matchday.id)
            .is_some_and(|own| Arc::ptr_eq(own, entry) || own.body.json() == entry.body.json())
    }

    /// The first time at which a status changes without a write.
    pub fn get_status_expiry(&self) -> Option<DateTime<Utc>> {
        let expiries = self
            .entries
            .iter()
            .filter_map(|entry| entry.matchday.get_status_expiry());
        expiries.min()
    }
}

fn select_current(newest_first: &[Arc<Entry>]) -> CurrentMatchdays<'_> {
    let mut matchdays = Vec::new();
    let mut has_finished = false;
    for entry in newest_first {
        match entry.matchday.status {
            MatchdayStatus::Upcoming => continue,
            MatchdayStatus::Open | MatchdayStatus::Closed | MatchdayStatus::Live => {}
            MatchdayStatus::Finished | MatchdayStatus::Scrutinised if has_finished => continue,
            MatchdayStatus::Finished | MatchdayStatus::Scrutinised => has_finished = true,
        }
        matchdays.push(&entry.matchday);
    }
    matchdays.reverse();
    CurrentMatchdays { matchdays }
}
