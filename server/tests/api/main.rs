//! Integration tests: each gets a real server on its own port, database and media directory.
#![allow(clippy::unwrap_used)]

#[path = "../../dev/config.rs"]
mod dev_config;
#[path = "../../dev/stand_ins/mod.rs"]
mod stand_ins;
mod support;
#[path = "../../dev/utf8_database.rs"]
mod utf8_database;

mod access;
mod account_deletion;
mod auth;
mod blocks;
mod browse;
mod concurrent_deletion;
mod contact;
mod dashboard;
mod enquiries;
mod expired_rows;
mod firms;
mod jobs;
mod legal;
mod limits;
mod listings;
mod media;
mod moderation;
mod previews;
mod requests;
mod search;
mod share;
mod shortlist;
