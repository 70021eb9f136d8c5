mod app;
pub mod browse;
mod client;
mod database;
mod enquiries;
mod firms;
pub mod listings;
pub mod media;
mod moderation;
mod previews;
mod socket;
mod users;

use std::time::{Duration, Instant};

pub use app::TestApp;
pub use client::{ApiClient, ApiResponse};
pub use firms::{Seller, build_firm_body, generate_gstin};
pub use previews::get_preview_path;
pub use socket::TestSocket;

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

/// Polls `condition` until it holds; panics with `description` after [`WAIT_TIMEOUT`].
pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
