//! The record of every moderator action, from which a sanction can be undone.

pub mod model;
pub mod queries;
mod routes;

pub use routes::configure;
