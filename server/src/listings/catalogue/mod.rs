//! A seller's own listings in every status, and actions on many of them at once.

mod bulk;
mod model;
mod queries;
pub mod routes;
