//! Tests of football_data.
