use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};

use super::text::PageText;
use crate::accounts::Language;
use crate::error::Problem;

const STYLE: &str = include_str!("style.css");
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'unsafe-inline'; \
                                       form-action 'self'; frame-ancestors 'none'; base-uri 'none'";

pub enum Step {
    EnterEmail,
    EnterCode,
    Deleted,
    NoAccount,
}

/// `email` is the user's input as typed, and the only text on the page that needs escaping.
pub fn render_page(
    language: Language,
    step: Step,
    email: &str,
    problem: Option<Problem>,
) -> Response {
    let text = PageText::for_language(language);
    let email = escape_html(email);
    let error = problem
        .as_ref()
        .map_or("", |problem| text.describe_problem(problem));
    let (title, content) = match step {
        Step::EnterEmail => (text.title, render_email_form(text, &email, error)),
        Step::EnterCode => (text.title, render_code_form(text, &email, error)),
        Step::Deleted => (text.deleted_title, format!("<p>{}</p>", text.deleted_body)),
        Step::NoAccount => (
            text.no_account_title,
            format!("<p>{}</p>", text.no_account_body),
        ),
    };
    let status = problem
        .and_then(|problem| StatusCode::from_u16(problem.status).ok())
        .unwrap_or(StatusCode::OK);
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::CACHE_CONTROL, "no-store"),
    ];
    (
        status,
        headers,
        Html(render_document(text, title, &content)),
    )
        .into_response()
}

fn render_document(text: &PageText, title: &str, content: &str) -> String {
    let PageText {
        language_code,
        other_language_code,
        other_language_name,
        ..
    } = text;
    format!(
        r#"<!doctype html>
<html lang="{language_code}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{title} · Quince</title>
<style>{STYLE}</style>
</head>
<body>
<header>
<span class="brand"><span class="logo" aria-hidden="true">15</span>Quince</span>
<a href="?language={other_language_code}" lang="{other_language_code}">{other_language_name}</a>
</header>
<main>
<h1>{title}</h1>
{content}
</main>
</body>
</html>"#
    )
}

fn render_email_form(text: &PageText, email: &str, error: &str) -> String {
    let PageText {
        consequences,
        email_label,
        send_code,
        ..
    } = text;
    format!(
        r#"<p>{consequences}</p>
<form method="post">
<label for="email">{email_label}</label>
<input id="email" name="email" type="email" value="{email}" autocomplete="email" maxlength="254"
 aria-describedby="error" required>
<p id="error" role="alert">{error}</p>
<button>{send_code}</button>
</form>"#
    )
}

fn render_code_form(text: &PageText, email: &str, error: &str) -> String {
    let PageText {
        language_code,
        consequences,
        code_sent_to,
        code_label,
        ..
    } = text;
    let PageText {
        delete_account,
        request_new_code,
        ..
    } = text;
    format!(
        r#"<p>{consequences}</p>
<p>{code_sent_to} <strong>{email}</strong></p>
<form method="post">
<input name="email" type="hidden" value="{email}">
<label for="code">{code_label}</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="6"
 aria-describedby="error" required autofocus>
<p id="error" role="alert">{error}</p>
<button class="destructive">{delete_account}</button>
</form>
<a href="?language={language_code}">{request_new_code}</a>"#
    )
}

/// Safe in element content and in double-quoted attributes.
fn escape_html(text: &str) -> String {
    text.replace('&', "&amp;")
        .replace('<', "&lt;")
        .replace('>', "&gt;")
        .replace('"', "&quot;")
}
