//! SQL for the version of the inputs, the aliases and the staff's percentages.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool, PgTransaction};
use uuid::Uuid;

use super::aliases::{TeamAlias, normalize_name};
use crate::matchdays::Match;

pub struct StaffPercentages {
    pub percentages: [i16; 3],
    pub match_replaced_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
}

/// Begins a write to any input. It waits for the previous writer, so its reads are current.
pub async fn begin_write(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("UPDATE insight_inputs SET version = gen_random_uuid()")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

pub async fn load_version(executor: impl PgExecutor<'_>) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("SELECT version FROM insight_inputs")
        .fetch_one(executor)
        .await
}

pub async fn load_aliases(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<TeamAlias>> {
    sqlx::query_as!(
        TeamAlias,
        "SELECT alias, team FROM team_aliases ORDER BY normalized_alias"
    )
    .fetch_all(executor)
    .await
}

pub async fn save_alias(connection: &mut PgConnection, alias: &TeamAlias) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO team_aliases (normalized_alias, alias, team) VALUES ($1, $2, $3)
         ON CONFLICT (normalized_alias) DO UPDATE SET alias = $2, team = $3",
        normalize_name(&alias.alias),
        alias.alias,
        alias.team,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the removed alias, if there was one.
pub async fn delete_alias(
    connection: &mut PgConnection,
    alias: &str,
) -> sqlx::Result<Option<TeamAlias>> {
    sqlx::query_as!(
        TeamAlias,
        "DELETE FROM team_aliases WHERE normalized_alias = $1 RETURNING alias, team",
        normalize_name(alias),
    )
    .fetch_optional(connection)
    .await
}

/// The keys are match ids.
pub async fn load_staff_percentages(
    connection: &mut PgConnection,
) -> sqlx::Result<HashMap<String, StaffPercentages>> {
    sqlx::query!("SELECT match_id, match_replaced_at, pct_home, pct_draw, pct_away, updated_at FROM staff_percentages")
        .map(|row| {
            let entry = StaffPercentages {
                percentages: [row.pct_home, row.pct_draw, row.pct_away],
                match_replaced_at: row.match_replaced_at,
                updated_at: row.updated_at,
            };
            (row.match_id, entry)
        })
        .fetch_all(connection)
        .await
        .map(HashMap::from_iter)
}

pub async fn save_staff_percentages(
    connection: &mut PgConnection,
    game: &Match,
    [home, draw, away]: [i16; 3],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO staff_percentages (match_id, match_replaced_at, pct_home, pct_draw, pct_away)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (match_id) DO UPDATE
         SET match_replaced_at = $2, pct_home = $3, pct_draw = $4, pct_away = $5, updated_at = now()",
        game.id,
        game.replaced_at,
        home,
        draw,
        away,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_staff_percentages(
    connection: &mut PgConnection,
    match_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM staff_percentages WHERE match_id = $1",
        match_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
