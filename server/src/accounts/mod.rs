//! The signed-in user's own account.

pub mod model;
pub mod queries;
pub mod routes;
