//! Bearer secrets: admin keys, session tokens and refresh tokens.

use axum::http::{HeaderMap, header};
use sha2::{Digest, Sha256};

/// 256 random bits, in hexadecimal.
pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// The form in which a token is stored. 256 random bits need no salt and no slow hash.
pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let value = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then(|| token.trim())
}
