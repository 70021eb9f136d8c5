//! What moderators do: verify firms, resolve reports, and keep a log of both.

mod access;
mod anonymization;
pub mod audit_log;
pub mod reports;
mod sanctions;
mod verifications;

use utoipa_actix_web::service_config::ServiceConfig;

pub use anonymization::anonymize_user;

pub fn configure(config: &mut ServiceConfig) {
    audit_log::configure(config);
    reports::routes::configure(config);
    verifications::configure(config);
}
