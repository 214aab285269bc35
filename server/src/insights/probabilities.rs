//! Conversions between odds, probabilities and whole percentages.

/// The probabilities of the signs 1, X and 2, which sum to 1.
pub type SignProbabilities = [f64; 3];

/// The decimal odds of the signs 1, X and 2.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Odds(pub [f64; 3]);

impl Odds {
    /// Returns the sum of the implied probabilities: 1 plus the bookmaker's margin.
    pub fn get_overround(self) -> f64 {
        self.0.iter().map(|price| price.recip()).sum()
    }

    pub fn remove_margin(self) -> SignProbabilities {
        let overround = self.get_overround();
        self.0.map(|price| price.recip() / overround)
    }
}

/// Scales `weights` to integers that sum to 100, by the largest remainder method.
pub fn round_to_percentages<const N: usize>(weights: [f64; N]) -> [i16; N] {
    let total: f64 = weights.iter().sum();
    let exact = weights.map(|weight| weight / total * 100.0);
    let mut percentages = exact.map(|percentage| percentage as i16);
    let mut indexes: [usize; N] = std::array::from_fn(|index| index);
    indexes.sort_by(|&left, &right| exact[right].fract().total_cmp(&exact[left].fract()));
    let missing_count = 100 - percentages.iter().sum::<i16>();
    for &index in indexes.iter().take(missing_count as usize) {
        percentages[index] += 1;
    }
    percentages
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn removes_the_margin_in_proportion() {
        assert_eq!(
            round_to_percentages(Odds([1.9, 3.8, 3.8]).remove_margin()),
            [50, 25, 25]
        );
    }

    #[test]
    fn gives_the_missing_point_to_the_largest_remainder() {
        assert_eq!(round_to_percentages([33.3, 33.4, 33.3]), [33, 34, 33]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(15), ..ProptestConfig::default() })]

        #[test]
        fn percentages_sum_to_100(weights in prop::array::uniform3(0.001..1.0f64)) {
            prop_assert_eq!(round_to_percentages(weights).iter().sum::<i16>(), 100);
        }
    }
}
