use std::collections::HashMap;

use chrono::Utc;
use sqlx::PgConnection;

use super::{
    Match, MatchState, Matchday, MatchdayId, MatchdayStatus, Pleno, PlenoGoals, Prize,
    PrizeCategory, ResultSource, Sign,
};

pub async fn load_matchday(
    connection: &mut PgConnection,
    id: &str,
) -> sqlx::Result<Option<Matchday>> {
    Ok(load_matchdays(connection, &[id.to_owned()]).await?.pop())
}

/// Runs three queries, so a consistent result needs the row lock or `REPEATABLE READ`.
pub async fn load_matchdays(
    connection: &mut PgConnection,
    ids: &[String],
) -> sqlx::Result<Vec<Matchday>> {
    let rows = sqlx::query!(
        "SELECT id, season, number, revision, opens_at, closes_at, published_at, jackpot_cents,
                bet_price_cents, epoch
         FROM matchdays CROSS JOIN sync_state WHERE id = ANY($1)",
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut matches = load_matches(connection, ids).await?;
    let mut prizes = load_prizes(connection, ids).await?;

    let now = Utc::now();
    let matchdays = rows.into_iter().map(|row| {
        let mut matchday = Matchday {
            matches: matches.remove(&row.id).unwrap_or_default(),
            prizes: prizes.remove(&row.id).unwrap_or_default(),
            id: row.id,
            season: row.season,
            number: row.number,
            status: MatchdayStatus::Open,
            revision: row.revision,
            sync_epoch: row.epoch,
            opens_at: row.opens_at,
            closes_at: row.closes_at,
            published_at: row.published_at,
            jackpot_cents: row.jackpot_cents,
            bet_price_cents: row.bet_price_cents,
        };
        matchday.prizes.sort_by_key(|prize| prize.category);
        matchday.status = matchday.derive_status(now);
        matchday
    });
    Ok(matchdays.collect())
}

/// The revision of every matchday, by id.
pub async fn load_revisions(connection: &mut PgConnection) -> sqlx::Result<HashMap<String, i64>> {
    let rows = sqlx::query!("SELECT id, revision FROM matchdays")
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.revision)).collect())
}

async fn load_matches(
    connection: &mut PgConnection,
    ids: &[String],
) -> sqlx::Result<HashMap<String, Vec<Match>>> {
    let rows = sqlx::query!(
        r#"SELECT id, matchday_id, position, home_team, away_team, kickoff, external_event_id,
                  replaced_at, state AS "state: MatchState", home_goals, away_goals,
                  result_sign AS "result_sign: Sign", pleno_home AS "pleno_home: PlenoGoals",
                  pleno_away AS "pleno_away: PlenoGoals",
                  result_source AS "result_source: ResultSource", feed_observed_at
           FROM matches WHERE matchday_id = ANY($1) ORDER BY position"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let mut matches: HashMap<String, Vec<Match>> = HashMap::new();
    for row in rows {
        matches.entry(row.matchday_id).or_default().push(Match {
            id: row.id,
            position: row.position,
            home_team: row.home_team,
            away_team: row.away_team,
            kickoff: row.kickoff,
            replaced_at: row.replaced_at,
            state: row.state,
            home_goals: row.home_goals,
            away_goals: row.away_goals,
            result_sign: row.result_sign,
            result_pleno: row
                .pleno_home
                .zip(row.pleno_away)
                .map(|(home, away)| Pleno { home, away }),
            external_event_id: row.external_event_id,
            result_source: row.result_source,
            feed_observed_at: row.feed_observed_at,
        });
    }
    Ok(matches)
}

async fn load_prizes(
    connection: &mut PgConnection,
    ids: &[String],
) -> sqlx::Result<HashMap<String, Vec<Prize>>> {
    let rows = sqlx::query!(
        r#"SELECT matchday_id, category AS "category: PrizeCategory", winners, prize_per_winner_cents
           FROM prizes WHERE matchday_id = ANY($1)"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let mut prizes: HashMap<String, Vec<Prize>> = HashMap::new();
    for row in rows {
        prizes.entry(row.matchday_id).or_default().push(Prize {
            category: row.category,
            winners: row.winners,
            prize_per_winner_cents: row.prize_per_winner_cents,
        });
    }
    Ok(prizes)
}

/// Locks the matchday's row and returns its new revision. A new matchday gets revision 1 and a
/// provisional row, which the caller must overwrite with `save_matchday` or roll back.
pub(super) async fn increment_revision(
    connection: &mut PgConnection,
    id: &MatchdayId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO matchdays (id, season, number, closes_at, jackpot_cents, bet_price_cents)
         VALUES ($1, $2, $3, now(), 0, 1)
         ON CONFLICT (id) DO UPDATE SET revision = matchdays.revision + 1
         RETURNING revision",
        id.to_string(),
        id.season,
        id.number,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn save_matchday(
    connection: &mut PgConnection,
    before: Option<&Matchday>,
    after: &Matchday,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE matchdays SET revision = $2, opens_at = $3, closes_at = $4, published_at = $5,
                jackpot_cents = $6, bet_price_cents = $7
         WHERE id = $1",
        after.id,
        after.revision,
        after.opens_at,
        after.closes_at,
        after.published_at,
        after.jackpot_cents,
        after.bet_price_cents,
    )
    .execute(&mut *connection)
    .await?;
    for game in &after.matches {
        if before.is_none_or(|before| !before.matches.contains(game)) {
            save_match(connection, &after.id, game).await?;
        }
    }
    if before.map_or(&[][..], |before| &before.prizes) != after.prizes {
        save_prizes(connection, after).await?;
    }
    Ok(())
}

async fn save_match(
    connection: &mut PgConnection,
    matchday_id: &str,
    game: &Match,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO matches (id, matchday_id, position, home_team, away_team, kickoff,
                external_event_id, replaced_at, state, home_goals, away_goals, result_sign,
                pleno_home, pleno_away, result_source, feed_observed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
         ON CONFLICT (id) DO UPDATE SET home_team = $4, away_team = $5, kickoff = $6,
                external_event_id = $7, replaced_at = $8, state = $9, home_goals = $10,
                away_goals = $11, result_sign = $12, pleno_home = $13, pleno_away = $14,
                result_source = $15, feed_observed_at = $16",
        game.id,
        matchday_id,
        game.position,
        game.home_team,
        game.away_team,
        game.kickoff,
        game.external_event_id,
        game.replaced_at,
        game.state as MatchState,
        game.home_goals,
        game.away_goals,
        game.result_sign as Option<Sign>,
        game.result_pleno.map(|pleno| pleno.home) as Option<PlenoGoals>,
        game.result_pleno.map(|pleno| pleno.away) as Option<PlenoGoals>,
        game.result_source as Option<ResultSource>,
        game.feed_observed_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn save_prizes(connection: &mut PgConnection, matchday: &Matchday) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM prizes WHERE matchday_id = $1", matchday.id)
        .execute(&mut *connection)
        .await?;
    for prize in &matchday.prizes {
        sqlx::query!(
            "INSERT INTO prizes (matchday_id, category, winners, prize_per_winner_cents)
             VALUES ($1, $2, $3, $4)",
            matchday.id,
            prize.category as PrizeCategory,
            prize.winners,
            prize.prize_per_winner_cents,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}
