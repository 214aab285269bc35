use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::content::CouponContent;
use super::cursor::CursorScope;
use super::types::{Coupon, CouponPage, MatchdayTerms};
use crate::error::{ApiError, ApiResult};

/// A page ends with the coupon that takes it past this many bytes.
const MAX_PAGE_SIZE: i64 = 1 << 20;

/// The account's changes after `cursor`. One query reads coupons and tombstones, so a coupon that
/// changes meanwhile is on this page or on a later one.
pub async fn load_page(
    pool: &PgPool,
    account_id: Uuid,
    cursor: Option<&str>,
    max_count: i64,
) -> ApiResult<CouponPage> {
    let mut connection = pool.acquire().await?;
    let account = sqlx::query!(
        "SELECT epoch, restored_revision FROM accounts, sync_state WHERE id = $1",
        account_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let scope = CursorScope {
        sync_epoch: account.epoch,
        account_id,
    };
    let start_revision = cursor.map_or(Ok(0), |cursor| scope.decode_cursor(cursor))?;

    let rows = sqlx::query!(
        r#"SELECT page.id, page.revision, content AS "content: Json<CouponContent>",
               has_successor AS "has_successor!", closes_at AS "closes_at?",
               bet_price_cents AS "bet_price_cents?", has_prize_amounts AS "has_prize_amounts?"
           FROM (
               SELECT id, revision, content, matchday_id,
                   sum(content_size) OVER by_revision - content_size AS preceding_size,
                   lead(revision) OVER by_revision IS NOT NULL AS has_successor
               FROM coupons WHERE account_id = $1 AND revision > $2
               WINDOW by_revision AS (ORDER BY revision)
               ORDER BY revision LIMIT $3
           ) AS page
           LEFT JOIN matchday_terms USING (matchday_id)
           WHERE preceding_size < $4
           ORDER BY page.revision"#,
        account_id,
        start_revision,
        max_count,
        MAX_PAGE_SIZE,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut page = CouponPage {
        coupons: Vec::new(),
        deleted_ids: Vec::new(),
        next_cursor: scope.encode_cursor(rows.last().map_or(start_revision, |row| row.revision)),
        has_more: rows.last().is_some_and(|row| row.has_successor),
        sync_epoch: account.epoch,
        restored_revision: account.restored_revision,
    };
    for row in rows {
        let terms =
            MatchdayTerms::from_columns(row.closes_at, row.bet_price_cents, row.has_prize_amounts);
        match row.content.zip(terms) {
            Some((Json(content), terms)) => {
                page.coupons
                    .push(Coupon::new(row.id, row.revision, content, &terms));
            }
            None => page.deleted_ids.push(row.id),
        }
    }
    Ok(page)
}
