//! Tests of insights.
