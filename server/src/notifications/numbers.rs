//! Non-negative numbers as `en-GB` and `es-ES` write them.

use crate::accounts::Language;

pub fn format_integer(value: i64, language: Language) -> String {
    let mut text = value.to_string();
    let separator = match language {
        Language::En => ',',
        // Spanish leaves numbers of four digits ungrouped.
        Language::Es if value < 10_000 => return text,
        Language::Es => '.',
    };
    let mut index = text.len();
    while index > 3 {
        index -= 3;
        text.insert(index, separator);
    }
    text
}

/// Omits the decimals of a whole amount.
pub fn format_euros(cents: i64, language: Language) -> String {
    let euros = format_integer(cents / 100, language);
    match (language, cents % 100) {
        (Language::En, 0) => format!("€{euros}"),
        (Language::En, remainder) => format!("€{euros}.{remainder:02}"),
        (Language::Es, 0) => format!("{euros}\u{a0}€"),
        (Language::Es, remainder) => format!("{euros},{remainder:02}\u{a0}€"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_english_amounts() {
        let amounts =
            [5, 99_900, 124_707, 240_000_000].map(|cents| format_euros(cents, Language::En));
        assert_eq!(amounts, ["€0.05", "€999", "€1,247.07", "€2,400,000"]);
    }

    #[test]
    fn formats_spanish_amounts() {
        let amounts =
            [124_707, 10_841_250, 240_000_000].map(|cents| format_euros(cents, Language::Es));
        assert_eq!(
            amounts,
            ["1247,07\u{a0}€", "108.412,50\u{a0}€", "2.400.000\u{a0}€"]
        );
    }
}
