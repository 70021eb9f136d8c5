//! The route table, shared by the server and the OpenAPI document.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    crate::accounts::routes::configure(config);
    crate::auth::routes::configure(config);
    crate::firms::routes::configure(config);
    crate::blocks::routes::configure(config);
    crate::browse::routes::configure(config);
    crate::contact::routes::configure(config);
    crate::dashboard::routes::configure(config);
    crate::enquiries::routes::configure(config);
    crate::health::configure(config);
    crate::moderation::configure(config);
    crate::legal::routes::configure(config);
    crate::listings::catalogue::routes::configure(config);
    crate::listings::routes::configure(config);
    crate::media::routes::configure(config);
    crate::previews::routes::configure(config);
    crate::realtime::bridge::configure(config);
    crate::search::routes::configure(config);
    crate::share::routes::configure(config);
    crate::shortlist::routes::configure(config);
}
