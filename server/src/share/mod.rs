//! The web pages behind shared links, and the files that let a phone open those links in the app.

mod app_links;
mod format;
mod pages;
mod queries;
pub mod routes;

pub use app_links::AppLinks;
