//! One-time codes: sending, verification and the limits on both.

use std::time::Duration;

use axum::http::StatusCode;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use sqlx::{PgConnection, PgPool, PgTransaction};

use super::Language;
use super::email_address::EmailAddress;
use super::mail::send_code_mail;
use crate::error::{ApiError, ApiResult};
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::state::AppState;

pub const CODE_LIFETIME_MINUTES: i32 = 10;
const CODE_LENGTH: usize = 6;
const MAX_ATTEMPT_COUNT: i32 = 5;

const SEND_LIMITS: [RateLimit; 2] = [
    // The longer window comes first, so that Retry-After covers both.
    RateLimit {
        name: "hourly codes per e-mail address",
        max_count: 5,
        window: Duration::from_secs(3600),
    },
    RateLimit {
        name: "consecutive codes per e-mail address",
        max_count: 1,
        window: Duration::from_secs(60),
    },
];
const FAILURE_LIMIT: RateLimit = RateLimit {
    name: "wrong codes per e-mail address",
    max_count: 20,
    window: Duration::from_secs(24 * 3600),
};

/// Replaces the address's code with a new one and mails it.
pub async fn send_code(
    state: &AppState,
    client_address: &ClientAddress,
    email: &EmailAddress,
    language: Language,
) -> ApiResult<()> {
    let email_hmac = hash_email(state, email);
    let number = rand::random_range(0..10_u32.pow(CODE_LENGTH as u32));
    let code = format!("{number:0CODE_LENGTH$}");
    let client_limit = RateLimit {
        name: "codes per IP address",
        max_count: state.config.sign_in_codes_per_ip_per_hour,
        window: Duration::from_secs(3600),
    };

    let mut transaction = state.pool.begin().await?;
    client_limit
        .consume(&mut transaction, &client_address.to_subject())
        .await?;
    for limit in SEND_LIMITS {
        limit.consume(&mut transaction, &email_hmac).await?;
    }
    let code_hmac = create_code_mac(state, email, &code).finalize().into_bytes();
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_hmac, code_hmac, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email_hmac) DO UPDATE
         SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, attempt_count = 0",
        email_hmac,
        &code_hmac[..],
        CODE_LIFETIME_MINUTES,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    // A task of its own, so that a client's disconnection cannot interrupt the SMTP exchange.
    let delivery = deliver_code(state.clone(), email.clone(), language, code);
    state
        .tasks
        .spawn(delivery)
        .await
        .map_err(anyhow::Error::from)?
}

/// A failed delivery does not count against the address, so the user can retry at once.
async fn deliver_code(
    state: AppState,
    email: EmailAddress,
    language: Language,
    code: String,
) -> ApiResult<()> {
    let Err(error) = send_code_mail(&state, &email, language, &code).await else {
        return Ok(());
    };
    tracing::error!(%error, "cannot send a sign-in code");
    let email_hmac = hash_email(&state, &email);
    let mut connection = state.pool.acquire().await?;
    for limit in SEND_LIMITS {
        limit.refund(&mut connection, &email_hmac).await?;
    }
    let detail = "the mail server did not accept the message";
    Err(ApiError::new(
        StatusCode::BAD_GATEWAY,
        "mail_failed",
        detail,
    ))
}

/// Returns an open transaction that has deleted the code. The caller adds what the code
/// authorises and commits, so a failure of that step leaves the code usable.
pub async fn redeem_code(
    state: &AppState,
    email: &EmailAddress,
    code: &str,
) -> ApiResult<PgTransaction<'static>> {
    let code = code.trim();
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(ApiError::invalid(
            "code",
            format!("must be {CODE_LENGTH} digits"),
        ));
    }
    let email_hmac = hash_email(state, email);

    // The attempt is counted before the comparison, and its row lock serialises parallel guesses.
    let mut transaction = state.pool.begin().await?;
    let code_hmac = sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email_hmac = $1 AND attempt_count < $2 AND expires_at > now()
         RETURNING code_hmac",
        email_hmac,
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(code_hmac) = code_hmac else {
        return Err(describe_unusable_code(&mut transaction, &email_hmac).await?);
    };
    FAILURE_LIMIT.consume(&mut transaction, &email_hmac).await?;

    if create_code_mac(state, email, code)
        .verify_slice(&code_hmac)
        .is_err()
    {
        transaction.commit().await?;
        return Err(create_invalid_code_error());
    }
    FAILURE_LIMIT.refund(&mut transaction, &email_hmac).await?;
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_hmac = $1",
        email_hmac
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction)
}

/// A row stays for a day after it expires, so that a late attempt gets `code_expired`.
pub async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at < now() - interval '1 day'")
        .execute(pool)
        .await?;
    Ok(())
}

async fn describe_unusable_code(
    connection: &mut PgConnection,
    email_hmac: &str,
) -> sqlx::Result<ApiError> {
    let is_expired = sqlx::query_scalar!(
        r#"SELECT expires_at <= now() AS "is_expired!" FROM sign_in_codes WHERE email_hmac = $1"#,
        email_hmac,
    )
    .fetch_optional(connection)
    .await?;
    Ok(match is_expired {
        None => create_invalid_code_error(),
        Some(true) => create_code_error(
            "code_expired",
            format!("code is older than {CODE_LIFETIME_MINUTES} minutes"),
        ),
        Some(false) => create_code_error(
            "too_many_attempts",
            format!("code has reached the limit of {MAX_ATTEMPT_COUNT} attempts"),
        ),
    })
}

fn create_invalid_code_error() -> ApiError {
    create_code_error("invalid_code", "code is wrong or already used".to_owned())
}

fn create_code_error(problem_code: &'static str, detail: String) -> ApiError {
    ApiError::new(StatusCode::UNAUTHORIZED, problem_code, detail).with_field("code")
}

fn hash_email(state: &AppState, email: &EmailAddress) -> String {
    hex::encode(create_email_mac(state, email).finalize().into_bytes())
}

/// An address has no space, so the input is unambiguous.
fn create_code_mac(state: &AppState, email: &EmailAddress, code: &str) -> Hmac<Sha256> {
    create_email_mac(state, email)
        .chain_update(" ")
        .chain_update(code)
}

fn create_email_mac(state: &AppState, email: &EmailAddress) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(state.config.sign_in_hmac_key.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(email.as_str())
}
