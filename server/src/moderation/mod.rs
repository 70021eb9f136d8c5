//! What moderators do: verify firms, resolve reports, and keep a log of both.

mod access;
pub mod audit_log;
mod verifications;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    verifications::configure(config);
}
