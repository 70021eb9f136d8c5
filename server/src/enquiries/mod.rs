//! Buyers' enquiries, sellers' responses and the SMS alert about unread ones.

pub mod alert;
pub mod model;
mod queries;
mod respond;
pub mod routes;
mod send;
