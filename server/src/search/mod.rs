//! Text search over listings, firms and categories. docs/search.md describes the design.

mod city_mention;
pub mod cleanup;
mod interpretation;
mod lexicon;
pub mod model;
mod queries;
mod results;
pub mod routes;
mod spelling;

pub use results::search_listings;
