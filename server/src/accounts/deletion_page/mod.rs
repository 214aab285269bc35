//! The web page that deletes an account without the app, as Google Play requires.
//! It is plain forms with no script.

mod text;
mod view;

use axum::Form;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::{HeaderMap, header};
use axum::response::Response;
use axum::routing::get;
use serde::Deserialize;
use utoipa_axum::router::OpenApiRouter;

use self::view::{Step, render_page};
use super::email_address::EmailAddress;
use super::{Language, codes, store};
use crate::error::ApiResult;
use crate::http::Query;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

const MAX_FORM_SIZE: usize = 4 << 10;

pub fn build_router() -> OpenApiRouter<AppState> {
    let page = get(show_page).post(submit_form);
    OpenApiRouter::new().route(
        "/delete-account",
        page.layer(DefaultBodyLimit::max(MAX_FORM_SIZE)),
    )
}

#[derive(Deserialize)]
struct PageQuery {
    language: Option<Language>,
}

impl PageQuery {
    fn select_language(&self, headers: &HeaderMap) -> Language {
        let prefers_spanish = headers
            .get(header::ACCEPT_LANGUAGE)
            .is_some_and(|value| value.as_bytes().starts_with(b"es"));
        let browser_language = if prefers_spanish {
            Language::Es
        } else {
            Language::En
        };
        self.language.unwrap_or(browser_language)
    }
}

#[derive(Deserialize)]
struct DeletionForm {
    email: String,
    /// Absent in the first step.
    code: Option<String>,
}

async fn show_page(Query(query): Query<PageQuery>, headers: HeaderMap) -> Response {
    render_page(query.select_language(&headers), Step::EnterEmail, "", None)
}

async fn submit_form(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Query(query): Query<PageQuery>,
    headers: HeaderMap,
    Form(form): Form<DeletionForm>,
) -> Response {
    let language = query.select_language(&headers);
    let (current_step, outcome) = match &form.code {
        None => (
            Step::EnterEmail,
            request_code(&state, &client_address, &form.email, language).await,
        ),
        Some(code) => (
            Step::EnterCode,
            confirm_deletion(&state, &form.email, code).await,
        ),
    };
    match outcome {
        Ok(next_step) => render_page(language, next_step, &form.email, None),
        Err(error) => render_page(
            language,
            current_step,
            &form.email,
            Some(error.into_problem()),
        ),
    }
}

async fn request_code(
    state: &AppState,
    client_address: &ClientAddress,
    email: &str,
    language: Language,
) -> ApiResult<Step> {
    codes::send_code(
        state,
        client_address,
        &EmailAddress::parse(email)?,
        language,
    )
    .await?;
    Ok(Step::EnterCode)
}

async fn confirm_deletion(state: &AppState, email: &str, code: &str) -> ApiResult<Step> {
    let email = EmailAddress::parse(email)?;
    let mut transaction = codes::redeem_code(state, &email, code).await?;
    let step = match store::find_account_id(&mut transaction, &email).await? {
        Some(account_id) => {
            store::remove_account(&mut transaction, account_id).await?;
            Step::Deleted
        }
        None => Step::NoAccount,
    };
    transaction.commit().await?;
    Ok(step)
}
