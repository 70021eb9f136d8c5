//! Prometheus metrics, served on their own address and never on the API's.

use std::net::SocketAddr;
use std::time::{Duration, Instant};

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::{self, Data};
use actix_web::{App, HttpServer};
use anyhow::Context;
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use serde::Deserialize;
use sqlx::PgPool;

const DURATION_BUCKETS_SECONDS: &[f64] = &[0.002, 0.005, 0.01, 0.025, 0.1, 0.25, 1.0, 2.5, 10.0];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

/// The `METRICS_` variables.
#[derive(Deserialize)]
pub struct MetricsSettings {
    /// Without it, nothing is recorded.
    address: Option<SocketAddr>,
}

pub fn start_exporter(settings: MetricsSettings, pool: PgPool) -> anyhow::Result<()> {
    let Some(address) = settings.address else {
        return Ok(());
    };
    let handle = PrometheusBuilder::new()
        .set_buckets(DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;
    tokio::spawn(run_upkeep(handle.clone()));

    let server = HttpServer::new(move || {
        App::new()
            .app_data(Data::new(handle.clone()))
            .app_data(Data::new(pool.clone()))
            .route("/metrics", web::get().to(render_metrics))
    })
    .workers(1)
    .disable_signals()
    .bind(address)
    .with_context(|| format!("cannot listen on {address} (METRICS_ADDRESS)"))?;
    tokio::spawn(server.run());
    Ok(())
}

/// Labels hold only values from a fixed set, so that clients cannot add time series.
pub async fn record_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let response = next.call(request).await?;
    let request = response.request();
    let method = match request.method().as_str() {
        method @ ("GET" | "POST" | "PUT" | "PATCH" | "DELETE") => method,
        _ => "other",
    };
    metrics::histogram!(
        "http_request_duration_seconds",
        "method" => method.to_owned(),
        "route" => request.match_pattern().unwrap_or_default(),
        "status" => response.status().as_str().to_owned(),
    )
    .record(start_time.elapsed());
    Ok(response)
}

async fn render_metrics(handle: Data<PrometheusHandle>, pool: Data<PgPool>) -> String {
    metrics::gauge!("database_connections").set(pool.size());
    metrics::gauge!("database_idle_connections").set(pool.num_idle() as f64);
    handle.render()
}

/// Folds recorded samples into their buckets, which otherwise happens only on a scrape.
async fn run_upkeep(handle: PrometheusHandle) {
    loop {
        tokio::time::sleep(UPKEEP_INTERVAL).await;
        handle.run_upkeep();
    }
}
