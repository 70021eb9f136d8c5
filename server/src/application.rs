use std::net::{SocketAddr, TcpListener};
use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::{Compress, DefaultHeaders, from_fn};
use actix_web::web::{self, Data};
use actix_web::{App, HttpServer};
use anyhow::Context;
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::http::fallback;
use crate::http::rate_limit::RateLimits;
use crate::realtime::{Relay, SocketService};
use crate::state::AppState;
use crate::{jobs, realtime, routes};

/// Longer than common proxies keep an idle connection, so that they never reuse a closing one.
const KEEP_ALIVE: Duration = Duration::from_secs(75);
/// The default of five seconds drops clients on a slow connection.
const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(30);
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 25;

/// The HTTP server, the job workers and the socket relay of one instance.
pub struct Application {
    address: SocketAddr,
    server: Server,
    state: Data<AppState>,
    relay: Relay,
    rate_limits: RateLimits,
    shutdown: CancellationToken,
}

impl Application {
    /// Binds the configured address. `configure_extra_routes` adds the entry point's own routes.
    pub async fn build(
        state: Data<AppState>,
        configure_extra_routes: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
    ) -> anyhow::Result<Self> {
        let settings = &state.config.server;
        let requested_address = SocketAddr::new(settings.api_host, settings.api_port);
        let worker_count = settings.api_workers.get();
        let listener = TcpListener::bind(requested_address)
            .with_context(|| format!("cannot listen on {requested_address} (API_PORT)"))?;
        let address = listener.local_addr()?;

        let shutdown = CancellationToken::new();
        let (socket_service, relay) = realtime::start(state.clone()).await?;
        let socket_service = Data::new(socket_service);
        let rate_limits = RateLimits::new(&state.config)?;

        let (app_state, app_rate_limits) = (state.clone(), rate_limits.clone());
        let server = HttpServer::new(move || {
            create_app(&app_state, &socket_service, &app_rate_limits)
                .configure(configure_extra_routes.clone())
        })
        .workers(worker_count)
        .client_request_timeout(REQUEST_HEAD_TIMEOUT)
        .keep_alive(KEEP_ALIVE)
        .tcp_nodelay(true)
        .shutdown_signal(shutdown.clone().cancelled_owned())
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run();

        Ok(Self {
            address,
            server,
            state,
            relay,
            rate_limits,
            shutdown,
        })
    }

    pub fn address(&self) -> SocketAddr {
        self.address
    }

    /// Serves until `shutdown_signal` completes, then finishes the requests and jobs in progress.
    pub async fn run_until(self, shutdown_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let shutdown = &self.shutdown;
        let serve = async {
            let outcome = self.server.await;
            shutdown.cancel();
            outcome
        };
        let wait_for_signal = async {
            shutdown.run_until_cancelled(shutdown_signal).await;
            shutdown.cancel();
        };
        let (outcome, ..) = tokio::join!(
            serve,
            wait_for_signal,
            jobs::run_workers(&self.state, shutdown),
            self.relay.run(shutdown),
            shutdown.run_until_cancelled(self.rate_limits.prune_periodically()),
        );
        outcome.context("the HTTP server failed")
    }
}

fn create_app(
    state: &Data<AppState>,
    socket_service: &Data<SocketService>,
    rate_limits: &RateLimits,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody + use<>>,
        Error = actix_web::Error,
        InitError = (),
    > + use<>,
> {
    App::new()
        .app_data(state.clone())
        .app_data(socket_service.clone())
        .configure(fallback::configure)
        .configure(|config| routes::configure(&mut ServiceConfig::new(config)))
        .wrap(rate_limits.create_sign_in_middleware())
        .wrap(rate_limits.create_detail_middleware())
        .wrap(
            DefaultHeaders::new()
                .add(("X-Content-Type-Options", "nosniff"))
                // Phones' HTTP caches would otherwise keep private responses on disk after sign-out.
                .add(("Cache-Control", "no-store")),
        )
        .wrap(Compress::default())
        .wrap(from_fn(crate::metrics::record_request))
        .wrap(from_fn(crate::http::logging::add_request_id_header))
        .wrap(crate::http::logging::create_middleware())
}
