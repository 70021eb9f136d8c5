//! The terms, privacy notice and grievance contact: JSON for the app, and web pages.

mod model;
pub mod routes;
