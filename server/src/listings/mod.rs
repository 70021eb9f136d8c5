//! Product and service listings.

pub mod attributes;
