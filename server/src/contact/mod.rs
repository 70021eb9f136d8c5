//! Taps on Call and WhatsApp, and the firm or listing that a buyer contacts.

mod model;
mod queries;
pub mod routes;
pub mod target;

pub use model::ContactChannel;
