//! The figures on a seller's dashboard.

mod model;
mod queries;
pub mod routes;
