//! Black-box tests of the real server, each on a database of its own.

mod accounts;
mod coupons;
mod feed;
mod football_data;
pub mod harness;
mod insights;
mod matchdays;
mod notifications;
mod selae;
