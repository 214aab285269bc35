use lettre::Address;

use crate::error::{ApiError, ApiResult};

/// The longest address that SMTP carries (RFC 5321).
const MAX_LENGTH: usize = 254;

/// A trimmed, lower-case address. It has no `Debug` or `Display`, to keep it out of logs.
#[derive(Clone)]
pub struct EmailAddress(Address);

impl EmailAddress {
    /// Refuses what RFC 5322 allows and no person types: quoted names and IP address literals.
    pub fn parse(text: &str) -> ApiResult<Self> {
        let text = text.trim().to_ascii_lowercase();
        let is_plain = text
            .bytes()
            .all(|byte| byte.is_ascii_graphic() && !b"\"[".contains(&byte));
        text.parse::<Address>()
            .ok()
            .filter(|address| is_plain && text.len() <= MAX_LENGTH && has_domain_name(address))
            .map(Self)
            .ok_or_else(|| {
                let requirement =
                    format!("must be an e-mail address of at most {MAX_LENGTH} ASCII characters");
                ApiError::invalid("email", requirement)
            })
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_address(&self) -> Address {
        self.0.clone()
    }
}

fn has_domain_name(address: &Address) -> bool {
    let top_level_domain = address.domain().rsplit_once('.').map(|(_, label)| label);
    top_level_domain
        .is_some_and(|label| label.starts_with(|first: char| first.is_ascii_alphabetic()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_trims_and_lowercases() {
        let address = EmailAddress::parse(" O'Player+1@Example.COM\n").unwrap();
        assert_eq!(address.as_str(), "o'player+1@example.com");
    }

    #[test]
    fn parse_refuses_anything_but_one_plain_address() {
        let long_address = format!("a@{}example.com", "label.".repeat(41));
        for text in [
            "",
            "player",
            "player@example",
            "player@192.0.2.1",
            "player@[192.0.2.1]",
            "\"a b\"@example.com",
            "Player <player@example.com>",
            "a@example.com,b@example.com",
            "a@example.com\r\nBcc: b@example.com",
            "a\0@example.com",
            &long_address,
        ] {
            assert!(EmailAddress::parse(text).is_err(), "accepted {text:?}");
        }
    }
}
