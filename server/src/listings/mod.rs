//! Product and service listings: their detail, and their owner's writes.

pub mod attributes;
pub mod catalogue;
pub mod content;
mod detail;
pub mod model;
pub mod queries;
pub mod routes;
mod rules;

pub use content::validate_price;
