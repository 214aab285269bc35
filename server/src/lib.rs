//! The HTTP API of Quince. Each subject has one module with its routes, types and SQL.

pub mod accounts;
pub mod admin;
pub mod config;
pub mod coupons;
pub mod database;
pub mod error;
pub mod feed;
pub mod health;
pub mod http;
pub mod imports;
pub mod insights;
pub mod jobs;
pub mod live;
pub mod matchdays;
pub mod monitoring;
pub mod notifications;
pub mod rate_limit;
pub mod server;
pub mod state;
pub mod sync_epoch;
pub mod text;
pub mod timestamp;
pub mod token;
