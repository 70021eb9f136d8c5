//! The signed-in user's own account.

pub mod deletion;
mod deletion_page;
pub mod model;
pub mod queries;
pub mod routes;
