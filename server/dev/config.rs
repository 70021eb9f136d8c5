//! The configuration of the dev server and the tests.

use shila_server::Config;
use shila_server::config::{Limits, Operator, ServerSettings};

pub const DEFAULT_DATABASE_URL: &str = "postgres://localhost/shila_dev";

/// Keeps every per-phone and per-user limit, and raises only the per-IP and overall ones.
pub fn create_dev_config(database_url: &str, server: ServerSettings) -> anyhow::Result<Config> {
    Ok(Config {
        database_url: database_url.into(),
        secret_key: "development-only".into(),
        public_url: format!("http://localhost:{}", server.api_port).parse()?,
        operator: Operator {
            name: "Shila (development)".into(),
            address: "Pune, Maharashtra, India".into(),
            grievance_officer: "The Grievance Officer".into(),
            grievance_email: "grievance@shila.example".into(),
        },
        server,
        limits: Limits {
            sign_in_requests_per_ip_per_minute: 6_000_000,
            detail_requests_per_ip_per_minute: 6_000_000,
            codes_per_ip_per_day: i32::MAX,
            codes_per_day: i32::MAX,
            contact_events_per_ip_per_day: i32::MAX,
        },
        preview_timeout: shila_server::previews::GENERATION_TIMEOUT,
        sms_templates: Default::default(),
        app_links: Default::default(),
    })
}
