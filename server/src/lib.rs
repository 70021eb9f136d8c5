//! The Shila API. [`Application`] builds the server from a [`Config`] and its [`Dependencies`].

pub mod accounts;
mod application;
pub mod auth;
pub mod blocks;
pub mod browse;
pub mod cities;
pub mod config;
pub mod database;
pub mod error;
pub mod firms;
mod health;
pub mod http;
pub mod ids;
pub mod jobs;
mod keys;
pub mod legal;
pub mod listings;
pub mod mail;
pub mod media;
pub mod metrics;
pub mod moderation;
pub mod openapi;
pub mod pagination;
pub mod phone;
pub mod process;
pub mod quota;
pub mod realtime;
mod routes;
pub mod search;
pub mod sms;
pub mod state;
pub mod storage;

pub use application::Application;
pub use config::Config;
pub use state::{AppState, Dependencies};
