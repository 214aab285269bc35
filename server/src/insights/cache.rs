//! A replica's copy of the inputs, and the responses derived from it.

use std::collections::HashMap;
use std::sync::{Arc, PoisonError, RwLock};

use anyhow::Context;
use arc_swap::ArcSwap;
use sqlx::{PgPool, PgTransaction};
use tokio::sync::Mutex;
use uuid::Uuid;

use super::aliases::TeamAliases;
use super::builder::build_insights;
use super::elo::EloParameters;
use super::league::League;
use super::store::StaffPercentages;
use super::{league_store, store};
use crate::error::ApiResult;
use crate::http::CachedBody;
use crate::matchdays::Matchday;

/// A matchday's sync epoch and revision.
type MatchdayVersion = (Uuid, i64);

struct Snapshot {
    version: Uuid,
    league: League,
    staff_percentages: HashMap<String, StaffPercentages>,
    /// Keyed by matchday id.
    bodies: RwLock<HashMap<String, (MatchdayVersion, Arc<CachedBody>)>>,
}

pub struct InsightsCache {
    snapshot: ArcSwap<Snapshot>,
    /// Keeps a slow load from replacing the result of a later one.
    refresh_lock: Mutex<()>,
}

impl Default for InsightsCache {
    fn default() -> Self {
        let snapshot = Snapshot {
            version: Uuid::nil(),
            league: League::new(Vec::new(), TeamAliases::new(&[]), EloParameters::FITTED),
            staff_percentages: HashMap::new(),
            bodies: RwLock::default(),
        };
        Self {
            snapshot: ArcSwap::from_pointee(snapshot),
            refresh_lock: Mutex::default(),
        }
    }
}

impl InsightsCache {
    pub(super) fn get_body(&self, matchday: &Matchday) -> Arc<CachedBody> {
        let snapshot = self.snapshot.load();
        let version = (matchday.sync_epoch, matchday.revision);
        if let Some((cached_version, body)) = snapshot
            .bodies
            .read()
            .unwrap_or_else(PoisonError::into_inner)
            .get(&matchday.id)
            && *cached_version == version
        {
            return body.clone();
        }
        let insights = build_insights(matchday, &snapshot.league, &snapshot.staff_percentages);
        let body = Arc::new(CachedBody::new(&insights));
        let mut bodies = snapshot
            .bodies
            .write()
            .unwrap_or_else(PoisonError::into_inner);
        bodies.insert(matchday.id.clone(), (version, body.clone()));
        body
    }

    /// Loads the inputs again if their version has changed.
    pub(super) async fn refresh(&self, pool: &PgPool) -> ApiResult<()> {
        let _guard = self.refresh_lock.lock().await;
        if store::load_version(pool).await? == self.snapshot.load().version {
            return Ok(());
        }
        let mut transaction = pool
            .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
            .await?;
        let version = store::load_version(&mut *transaction).await?;
        let aliases = TeamAliases::new(&store::load_aliases(&mut *transaction).await?);
        let staff_percentages = store::load_staff_percentages(&mut transaction).await?;
        let matches = league_store::load_matches(&mut transaction, None).await?;
        transaction.commit().await?;

        let league =
            tokio::task::spawn_blocking(|| League::new(matches, aliases, EloParameters::FITTED))
                .await
                .context("cannot index the league matches")?;
        self.snapshot.store(Arc::new(Snapshot {
            version,
            league,
            staff_percentages,
            bodies: RwLock::default(),
        }));
        Ok(())
    }

    /// Commits a write of `store::begin_write` and loads it, so that the writer reads what it wrote.
    pub async fn commit_and_refresh(
        &self,
        transaction: PgTransaction<'_>,
        pool: &PgPool,
    ) -> sqlx::Result<()> {
        transaction.commit().await?;
        // The write stands either way, and the periodic refresh tries again.
        if let Err(error) = self.refresh(pool).await {
            tracing::warn!(%error, "cannot refresh the insights after a write");
        }
        Ok(())
    }
}
