//! A user blocks a firm, or a seller blocks a buyer. Either stops enquiries between the two.

pub mod model;
mod queries;
pub mod routes;
