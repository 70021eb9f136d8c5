//! Sign-in by one-time code, and the extractors that authorize a request.

pub mod cleanup;
pub mod code_hasher;
pub(crate) mod codes;
mod extractors;
mod model;
mod queries;
pub mod routes;
pub mod token;

pub use extractors::{CurrentUser, Moderator, Viewer};
