//! The public lists: categories, filtered listings and similar listings.

pub mod filters;
pub mod model;
pub mod queries;
mod range;
pub mod routes;
pub mod scope;

pub use model::ListingCard;
pub use queries::get_listing_cards;
