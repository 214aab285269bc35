use axum::Router;
use axum::http::StatusCode;
use axum::middleware::{from_fn, from_fn_with_state};
use tower::ServiceBuilder;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::trace::TraceLayer;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_swagger_ui::SwaggerUi;

use super::{middleware, openapi};
use crate::error::ApiError;
use crate::state::AppState;
use crate::{accounts, coupons, health, imports, insights, live, matchdays, notifications};

pub fn build_openapi() -> OpenApi {
    let mut document = collect_routes().into_openapi();
    openapi::add_problem_responses(&mut document);
    document
}

pub fn build_router(state: &AppState) -> Router {
    let layers = ServiceBuilder::new()
        .layer(TraceLayer::new_for_http().make_span_with(middleware::create_request_span))
        .layer(middleware::build_cors_layer(&state.config.cors_origins))
        .layer(
            CompressionLayer::new()
                .quality(CompressionLevel::Fastest)
                // A smaller body fits one packet anyway, and each gzip encoder is costly to set up.
                .compress_when(DefaultPredicate::new().and(SizeAbove::new(1024))),
        )
        .layer(from_fn(middleware::record_request))
        .layer(from_fn_with_state(
            state.config.request_timeout,
            middleware::enforce_timeout,
        ));
    Router::from(collect_routes())
        .merge(SwaggerUi::new("/docs").url("/openapi.json", build_openapi()))
        .fallback(async || ApiError::not_found("no route has this path"))
        .method_not_allowed_fallback(async || {
            let detail = "the route does not accept this method";
            ApiError::new(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed", detail)
        })
        .layer(layers)
        .with_state(state.clone())
}

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::create_base_document())
        .merge(health::build_router())
        .merge(live::build_router())
        .merge(matchdays::build_router())
        .merge(imports::build_router())
        .merge(insights::build_router())
        .merge(accounts::build_router())
        .merge(coupons::build_router())
        .merge(notifications::build_router())
}
