//! Firms: registration, the owner's profile, and the public directory.

pub mod access;
pub mod directory;
pub mod gstin;
pub mod model;
pub mod queries;
mod requests;
pub mod reservations;
pub mod routes;
pub mod state_code;
mod submission;
