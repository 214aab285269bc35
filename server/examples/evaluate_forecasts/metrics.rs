//! Accuracy and calibration of forecasts over ordered outcomes.

const BIN_COUNT: usize = 10;

pub struct Forecast<const N: usize> {
    pub probabilities: [f64; N],
    pub outcome_index: usize,
}

/// Returns the mean ranked probability score: 0 is perfect, and lower is better.
pub fn compute_ranked_probability_score<const N: usize>(forecasts: &[Forecast<N>]) -> f64 {
    let mut total = 0.0;
    for Forecast {
        probabilities,
        outcome_index,
    } in forecasts
    {
        let mut cumulative = 0.0;
        for (index, probability) in probabilities.iter().enumerate().take(N - 1) {
            cumulative += probability;
            total += (cumulative - f64::from(*outcome_index <= index)).powi(2);
        }
    }
    total / (forecasts.len() * (N - 1)) as f64
}

#[derive(Clone, Copy, Default)]
struct Bin {
    count: f64,
    probability_sum: f64,
    occurred_count: f64,
}

/// Prints how often the outcomes occurred, by the probability that they were given.
pub fn print_calibration<const N: usize>(name: &str, forecasts: &[Forecast<N>]) {
    let mut bins = [Bin::default(); BIN_COUNT];
    for forecast in forecasts {
        for (index, probability) in forecast.probabilities.into_iter().enumerate() {
            let bin = &mut bins[((probability * BIN_COUNT as f64) as usize).min(BIN_COUNT - 1)];
            bin.count += 1.0;
            bin.probability_sum += probability;
            bin.occurred_count += f64::from(index == forecast.outcome_index);
        }
    }
    let total_error: f64 = bins
        .iter()
        .map(|bin| (bin.probability_sum - bin.occurred_count).abs())
        .sum();
    let mean_error = 100.0 * total_error / (forecasts.len() * N) as f64;
    println!("\n{name}: mean calibration error {mean_error:.1} percentage points\n");
    println!("| Range | Outcomes | Forecast | Occurred |\n|---|---|---|---|");
    for (index, bin) in bins.iter().enumerate().filter(|(_, bin)| bin.count > 0.0) {
        let (start, end) = (100 * index / BIN_COUNT, 100 * (index + 1) / BIN_COUNT);
        let [forecast, occurred] =
            [bin.probability_sum, bin.occurred_count].map(|sum| 100.0 * sum / bin.count);
        println!(
            "| {start}-{end}% | {} | {forecast:.1}% | {occurred:.1}% |",
            bin.count
        );
    }
}
