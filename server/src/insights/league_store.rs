//! SQL for the imported league matches.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use sqlx::PgConnection;

use super::league::StoredMatch;
use super::league_match::{LeagueMatch, Score};
use super::probabilities::Odds;

/// Loads the matches in `dates`, or all of them.
pub async fn load_matches(
    connection: &mut PgConnection,
    dates: Option<RangeInclusive<NaiveDate>>,
) -> sqlx::Result<Vec<StoredMatch>> {
    sqlx::query!(
        "SELECT id, division, date, home_team, away_team, home_goals, away_goals,
                home_odds, draw_odds, away_odds, updated_at
         FROM league_matches WHERE $1::date IS NULL OR date BETWEEN $1 AND $2 ORDER BY id",
        dates.as_ref().map(RangeInclusive::start),
        dates.as_ref().map(RangeInclusive::end),
    )
    .map(|row| StoredMatch {
        id: row.id,
        updated_at: row.updated_at,
        data: LeagueMatch {
            division: row.division,
            date: row.date,
            home_team: row.home_team,
            away_team: row.away_team,
            score: row
                .home_goals
                .zip(row.away_goals)
                .map(|(home, away)| Score { home, away }),
            odds: match (row.home_odds, row.draw_odds, row.away_odds) {
                (Some(home), Some(draw), Some(away)) => Some(Odds([home, draw, away])),
                _ => None,
            },
        },
    })
    .fetch_all(connection)
    .await
}

pub async fn delete_matches(connection: &mut PgConnection, ids: &[i64]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM league_matches WHERE id = ANY($1)", ids)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn insert_matches(
    connection: &mut PgConnection,
    matches: &[LeagueMatch],
) -> sqlx::Result<()> {
    fn collect_column<'a, T>(
        matches: &'a [LeagueMatch],
        get_value: impl Fn(&'a LeagueMatch) -> T,
    ) -> Vec<T> {
        matches.iter().map(get_value).collect()
    }
    let collect_odds =
        |index: usize| collect_column(matches, |data| data.odds.map(|odds| odds.0[index]));
    sqlx::query!(
        "INSERT INTO league_matches
             (division, date, home_team, away_team, home_goals, away_goals, home_odds, draw_odds, away_odds)
         SELECT * FROM unnest($1::text[], $2::date[], $3::text[], $4::text[], $5::smallint[], $6::smallint[],
                              $7::float8[], $8::float8[], $9::float8[])",
        collect_column(matches, |data| data.division.as_str()) as _,
        collect_column(matches, |data| data.date) as _,
        collect_column(matches, |data| data.home_team.as_str()) as _,
        collect_column(matches, |data| data.away_team.as_str()) as _,
        collect_column(matches, |data| data.score.map(|score| score.home)) as _,
        collect_column(matches, |data| data.score.map(|score| score.away)) as _,
        collect_odds(0) as _,
        collect_odds(1) as _,
        collect_odds(2) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
