use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::store::{self, CouponKey, StoredCoupon};
use super::types::{Coupon, CouponDeletion, CouponPage, CouponWrite};
use super::{download, write};
use crate::accounts::Session;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::state::AppState;

const MAX_LIMIT: i64 = 500;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_coupons))
        .routes(routes!(get_coupon, put_coupon, delete_coupon))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct CouponPath {
    /// Chosen by the phone.
    id: Uuid,
}

impl CouponPath {
    fn to_key(&self, session: Session) -> CouponKey {
        CouponKey {
            account_id: session.account_id,
            id: self.id,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageQuery {
    /// The `nextCursor` of the last page. One of another sync epoch starts from the beginning.
    cursor: Option<String>,
    /// The most coupons and deleted ids on the page; 500 when absent.
    #[param(minimum = 1, maximum = 500)]
    limit: Option<i64>,
}

/// Download the changes since a cursor
///
/// A page also ends at about 1 MiB, so only `hasMore` tells whether another follows.
#[utoipa::path(
    get, path = "/v1/coupons", tag = "coupons", security(("sessionToken" = [])), params(PageQuery),
    responses((status = 200, description = "The latest state of each changed id", body = CouponPage))
)]
async fn list_coupons(
    State(state): State<AppState>,
    session: Session,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<CouponPage>> {
    let limit = query.limit.unwrap_or(MAX_LIMIT);
    if !(1..=MAX_LIMIT).contains(&limit) {
        return Err(ApiError::invalid(
            "limit",
            format!("must be from 1 to {MAX_LIMIT}"),
        ));
    }
    let cursor = query.cursor.as_deref().filter(|cursor| !cursor.is_empty());
    download::load_page(&state.pool, session.account_id, cursor, limit)
        .await
        .map(Json)
}

/// Get one coupon
#[utoipa::path(
    get, path = "/v1/coupons/{id}", tag = "coupons", security(("sessionToken" = [])),
    params(CouponPath), responses((status = 200, description = "The coupon", body = Coupon))
)]
async fn get_coupon(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<CouponPath>,
) -> ApiResult<Json<Coupon>> {
    match store::load_coupon(&state.pool, path.to_key(session), None).await? {
        (StoredCoupon::Present { revision, content }, Some(terms)) => {
            Ok(Json(Coupon::new(path.id, revision, content, &terms)))
        }
        _ => Err(ApiError::not_found(format!(
            "coupon {} does not exist",
            path.id
        ))),
    }
}

/// Create or change a coupon
///
/// Repeatable. Refusals are 400 `bet_limit_exceeded`, 404 `matchday_not_found`, and 409
/// `revision_conflict`, `coupon_deleted`, `coupon_bought`, `matchday_closed` or `sync_epoch_changed`.
#[utoipa::path(
    put, path = "/v1/coupons/{id}", tag = "coupons", security(("sessionToken" = [])),
    params(CouponPath), request_body = CouponWrite,
    responses((status = 200, description = "The coupon as stored", body = Coupon))
)]
async fn put_coupon(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<CouponPath>,
    Json(body): Json<CouponWrite>,
) -> ApiResult<Json<Coupon>> {
    write::save_coupon(&state.pool, path.to_key(session), body)
        .await
        .map(Json)
}

/// Delete a coupon
///
/// Repeatable. Refusals are 409 `revision_conflict`, `matchday_closed` or `sync_epoch_changed`.
#[utoipa::path(
    delete, path = "/v1/coupons/{id}", tag = "coupons", security(("sessionToken" = [])),
    params(CouponPath, CouponDeletion),
    responses((status = 204, description = "The id is deleted, and cannot be used again"))
)]
async fn delete_coupon(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<CouponPath>,
    Query(deletion): Query<CouponDeletion>,
) -> ApiResult<StatusCode> {
    write::remove_coupon(&state.pool, path.to_key(session), deletion).await?;
    Ok(StatusCode::NO_CONTENT)
}
