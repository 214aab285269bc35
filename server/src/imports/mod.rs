//! Files that staff upload as they saved them.

pub mod football_data;
pub mod selae;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    selae::build_router().merge(football_data::build_router())
}
