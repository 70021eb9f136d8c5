//! Socket.IO events. A write publishes through PostgreSQL, and every instance relays to its sockets.

pub mod bridge;
mod event;
mod relay;

use std::time::Duration;

use actix_web::web::Data;
use engineioxide::service::NotFoundService;
use serde::Deserialize;
use socketioxide::extract::{Data as HandshakeAuth, SocketRef, State};
use socketioxide::handler::ConnectHandler;
use socketioxide::service::SocketIoService;
use socketioxide::{SocketIo, TransportType};

pub use event::{Event, disconnect_session, disconnect_user, publish_event};
pub use relay::Relay;

use crate::auth::CurrentUser;
use crate::error::ErrorCode;
use crate::state::AppState;

/// Clients send only a handshake and heartbeats.
const MAX_MESSAGE_BYTES: usize = 4096;
const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(15);

pub type SocketService = SocketIoService<NotFoundService>;

#[derive(Deserialize)]
struct Credentials {
    #[serde(default)]
    token: String,
}

pub async fn start(state: Data<AppState>) -> anyhow::Result<(SocketService, Relay)> {
    let (service, io) = SocketIo::builder()
        .transports([TransportType::Websocket])
        .connect_timeout(HANDSHAKE_TIMEOUT)
        .ws_read_buffer_size(MAX_MESSAGE_BYTES)
        .ws_max_message_size(MAX_MESSAGE_BYTES)
        .ws_max_frame_size(MAX_MESSAGE_BYTES)
        .with_state(state.clone())
        .build_svc();
    io.ns("/", (async || {}).with(authenticate_socket));
    Ok((service, Relay::connect(&state.pool, io).await?))
}

/// Joins the rooms of the token's user and session. The error becomes the client's `connect_error`.
async fn authenticate_socket(
    socket: SocketRef,
    HandshakeAuth(credentials): HandshakeAuth<Credentials>,
    State(state): State<Data<AppState>>,
) -> Result<(), &'static str> {
    let user = CurrentUser::from_token(&state, &credentials.token)
        .await
        .map_err(|error| match error.code {
            ErrorCode::NotSignedIn => "not_signed_in",
            _ => "service_unavailable",
        })?;
    socket.join([user.id.to_string(), user.session_id.to_string()]);
    Ok(())
}
