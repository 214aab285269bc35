//! Tests of coupons.
