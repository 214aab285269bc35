//! Black-box tests of the real server, each on a database of its own.

mod accounts;
mod admin;
mod cli;
mod coupons;
mod feed;
mod football_data;
pub mod harness;
mod http;
mod insights;
mod live;
mod matchdays;
mod notifications;
mod operations;
mod recovery;
mod selae;
