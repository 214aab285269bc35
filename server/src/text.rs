use crate::error::{ApiError, ApiResult};

/// Accepts one non-blank line of at most `max_length` characters.
pub fn validate_line(field: &str, value: &str, max_length: usize) -> ApiResult<()> {
    if value.trim().is_empty() {
        return Err(ApiError::invalid(field, "must not be empty"));
    }
    if value.contains(char::is_control) {
        return Err(ApiError::invalid(
            field,
            "must not contain control characters",
        ));
    }
    validate_text(field, value, max_length)
}

/// Accepts any text that PostgreSQL can store, up to `max_length` characters.
pub fn validate_text(field: &str, value: &str, max_length: usize) -> ApiResult<()> {
    if value.contains('\0') {
        return Err(ApiError::invalid(field, "must not contain NUL"));
    }
    if value.chars().count() > max_length {
        let requirement = format!("must have at most {max_length} characters");
        return Err(ApiError::invalid(field, requirement));
    }
    Ok(())
}
