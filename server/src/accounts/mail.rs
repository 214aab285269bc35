use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncTransport, Message};

use super::Language;
use super::codes::CODE_LIFETIME_MINUTES;
use super::email_address::EmailAddress;
use crate::state::AppState;

const SMTP_TIMEOUT: Duration = Duration::from_secs(10);

/// The error holds neither `email` nor `code`, so it can be logged.
pub async fn send_code_mail(
    state: &AppState,
    email: &EmailAddress,
    language: Language,
    code: &str,
) -> anyhow::Result<()> {
    let (subject, body) = compose_text(language, code);
    let sender = &state.config.mail_from;
    let message_id = format!("<{}@{}>", uuid::Uuid::new_v4(), sender.email.domain());
    let message = Message::builder()
        .message_id(Some(message_id))
        .from(sender.clone())
        .to(email.to_address().into())
        .subject(subject)
        .header(ContentType::TEXT_PLAIN)
        .body(body)?;
    tokio::time::timeout(SMTP_TIMEOUT, state.mailer.send(message))
        .await
        .context("the SMTP server timed out")?
        .map_err(redact_smtp_error)?;
    Ok(())
}

fn compose_text(language: Language, code: &str) -> (&'static str, String) {
    match language {
        Language::En => (
            "Your Quince code",
            format!(
                "Your Quince code is:\n\n{code}\n\n\
                 It works once, for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\n\n\
                 If you didn't ask for it, you can ignore this message.\n"
            ),
        ),
        Language::Es => (
            "Tu código de Quince",
            format!(
                "Tu código de Quince es:\n\n{code}\n\n\
                 Solo vale una vez y caduca en {CODE_LIFETIME_MINUTES} minutos. \
                 No lo compartas con nadie.\n\n\
                 Si no lo has pedido tú, puedes ignorar este mensaje.\n"
            ),
        ),
    }
}

/// An SMTP server's reply text often quotes the recipient.
fn redact_smtp_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("the SMTP server replied {status}"),
        None if error.is_response() => anyhow!("the SMTP server's reply is malformed"),
        None => error.into(),
    }
}
