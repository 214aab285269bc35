use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::email_address::EmailAddress;
use super::sessions::{self, SessionTokens};
use super::{Language, Session, codes, store};
use crate::error::ApiResult;
use crate::http::Json;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(refresh_session))
        .routes(routes!(sign_out))
        .routes(routes!(delete_account))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    #[schema(example = "player@example.com")]
    email: String,
    /// The language of the message; `en` when absent.
    language: Option<Language>,
}

/// Send a sign-in code by e-mail
///
/// The answer is the same whether or not the account exists. An SMTP failure gets 502 `mail_failed`.
#[utoipa::path(
    post, path = "/v1/auth/codes", tag = "accounts", request_body = CodeRequest,
    responses((status = 202, description = "The mail server accepted the message"))
)]
async fn request_code(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email = EmailAddress::parse(&request.email)?;
    let language = request.language.unwrap_or_default();
    codes::send_code(&state, &client_address, &email, language).await?;
    Ok(StatusCode::ACCEPTED)
}

#[derive(Deserialize, ToSchema)]
struct SignInRequest {
    #[schema(example = "player@example.com")]
    email: String,
    /// Six digits.
    code: String,
}

/// Sign in with a code
///
/// The first sign-in creates the account. A refused code gets 401 `invalid_code`, `code_expired`
/// or `too_many_attempts`.
#[utoipa::path(
    post, path = "/v1/auth/sessions", tag = "accounts", request_body = SignInRequest,
    responses((status = 200, description = "The new session", body = SessionTokens))
)]
async fn verify_code(
    State(state): State<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let email = EmailAddress::parse(&request.email)?;
    let mut transaction = codes::redeem_code(&state, &email, &request.code).await?;
    let account = store::find_or_create_account(&mut transaction, &email).await?;
    let tokens = sessions::create_session(&mut transaction, account).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

/// Exchange a refresh token for a session token
///
/// Repeatable: the refresh token and the session's recent tokens stay valid.
#[utoipa::path(
    post, path = "/v1/auth/sessions/refresh", tag = "accounts", request_body = RefreshRequest,
    responses((status = 200, description = "A new session token", body = SessionTokens))
)]
async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<SessionTokens>> {
    sessions::exchange_refresh_token(&state.pool, request.refresh_token)
        .await
        .map(Json)
}

/// Sign out
#[utoipa::path(
    delete, path = "/v1/auth/sessions/current", tag = "accounts", security(("sessionToken" = [])),
    responses((status = 204, description = "The session and refresh tokens are revoked"))
)]
async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sessions::revoke_session(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete the account with its coupons, sessions and installations
#[utoipa::path(
    delete, path = "/v1/account", tag = "accounts", security(("sessionToken" = [])),
    responses((status = 204, description = "The account is deleted"))
)]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    store::remove_account(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
