//! The listings that a buyer has saved. A signed-out buyer's shortlist stays on their phone.

mod model;
mod queries;
pub mod routes;
