//! Per-IP request limits. They count per process; exact quotas are in [`crate::quota`].

use std::convert::Infallible;
use std::time::Duration;

use actix_governor::governor::NotUntil;
use actix_governor::governor::clock::{Clock, DefaultClock, QuantaInstant};
use actix_governor::governor::middleware::NoOpMiddleware;
use actix_governor::{Governor, GovernorConfig, GovernorConfigBuilder, KeyExtractor};
use actix_web::dev::{ResourceDef, ServiceRequest};
use actix_web::{HttpResponse, HttpResponseBuilder, ResponseError};
use anyhow::{Context, ensure};

use super::ClientIp;
use crate::config::Config;
use crate::error::{ApiError, ErrorCode};

const SIGN_IN_PATHS: &[&str] = &["/auth/send-code", "/auth/verify", "/delete-account"];
/// The responses that contain a firm's phone numbers.
const DETAIL_PATHS: &[&str] = &["/listings/{id}", "/firms/{id}"];
const PRUNE_INTERVAL: Duration = Duration::from_secs(60);

type RateLimit = GovernorConfig<LimitedPaths, NoOpMiddleware>;

#[derive(Clone)]
pub struct RateLimits {
    sign_in: RateLimit,
    detail: RateLimit,
}

impl RateLimits {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            sign_in: create_limit(
                SIGN_IN_PATHS,
                config.limits.sign_in_requests_per_ip_per_minute,
            )
            .context("invalid LIMIT_SIGN_IN_REQUESTS_PER_IP_PER_MINUTE")?,
            detail: create_limit(
                DETAIL_PATHS,
                config.limits.detail_requests_per_ip_per_minute,
            )
            .context("invalid LIMIT_DETAIL_REQUESTS_PER_IP_PER_MINUTE")?,
        })
    }

    pub fn create_sign_in_middleware(&self) -> Governor<LimitedPaths, NoOpMiddleware> {
        Governor::new(&self.sign_in)
    }

    pub fn create_detail_middleware(&self) -> Governor<LimitedPaths, NoOpMiddleware> {
        Governor::new(&self.detail)
    }

    /// Drops idle clients' counters, which the limiter otherwise keeps forever.
    pub async fn prune_periodically(&self) {
        loop {
            tokio::time::sleep(PRUNE_INTERVAL).await;
            self.sign_in.limiter().retain_recent();
            self.detail.limiter().retain_recent();
        }
    }
}

fn create_limit(paths: &[&str], requests_per_minute: u32) -> anyhow::Result<RateLimit> {
    ensure!(
        requests_per_minute > 0,
        "requests_per_minute must be positive"
    );
    GovernorConfigBuilder::default()
        .key_extractor(LimitedPaths(ResourceDef::new(paths.to_vec())))
        .period(Duration::from_secs(60) / requests_per_minute)
        .burst_size(requests_per_minute)
        .finish()
        .context("requests_per_minute is out of range")
}

/// Keys a request on one of its paths by client IP, and exempts every other request.
#[derive(Clone)]
pub struct LimitedPaths(ResourceDef);

impl KeyExtractor for LimitedPaths {
    type Key = Option<ClientIp>;
    type KeyExtractionError = Infallible;

    fn extract(&self, request: &ServiceRequest) -> Result<Self::Key, Infallible> {
        let is_limited = self.0.is_match(request.match_info().as_str());
        Ok(is_limited.then(|| ClientIp::from_http_request(request.request())))
    }

    fn whitelisted_keys(&self) -> Vec<Self::Key> {
        vec![None]
    }

    fn exceed_rate_limit_response(
        &self,
        not_until: &NotUntil<QuantaInstant>,
        _: HttpResponseBuilder,
    ) -> HttpResponse {
        let wait_time = not_until.wait_time_from(DefaultClock::default().now());
        ApiError::from(ErrorCode::RateLimited)
            .with_retry_after(wait_time.as_secs() + 1)
            .error_response()
    }
}
