use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Matchday, Prize, PrizeCategory};
use crate::error::{ApiError, ApiResult};

/// Keeps the prize of a coupon of 5,000 bets an exact integer in JavaScript.
const MAX_AMOUNT: i64 = 100_000_000_000;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct PrizeInput {
    pub category: PrizeCategory,
    pub winners: i64,
    /// Null until the amount is published.
    pub prize_per_winner_cents: Option<i64>,
}

/// Replaces the prizes with all six categories, or withdraws them when `inputs` is empty.
pub fn set_prizes(matchday: &mut Matchday, inputs: &[PrizeInput]) -> ApiResult<()> {
    let mut prizes = Vec::new();
    for (index, input) in inputs.iter().enumerate() {
        validate_amount(&format!("prizes[{index}].winners"), input.winners)?;
        if let Some(cents) = input.prize_per_winner_cents {
            validate_amount(&format!("prizes[{index}].prizePerWinnerCents"), cents)?;
        }
        prizes.push(Prize {
            category: input.category,
            winners: input.winners,
            prize_per_winner_cents: input.prize_per_winner_cents,
        });
    }
    prizes.sort_by_key(|prize| prize.category);
    if !prizes.is_empty()
        && !prizes
            .iter()
            .map(|prize| prize.category)
            .eq(PrizeCategory::ALL)
    {
        let requirement = "must have each of special, c14, c13, c12, c11 and c10 once";
        return Err(ApiError::invalid("prizes", requirement));
    }
    matchday.prizes = prizes;
    Ok(())
}

pub(super) fn validate_amount(field: &str, amount: i64) -> ApiResult<()> {
    if (0..=MAX_AMOUNT).contains(&amount) {
        Ok(())
    } else {
        Err(ApiError::invalid(
            field,
            format!("must be from 0 to {MAX_AMOUNT}"),
        ))
    }
}
