use std::time::Duration;

use serde_json::json;
use socketioxide::{BroadcastError, SocketIo};
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio_util::sync::CancellationToken;

use super::event::{CHANNEL, Notification};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Forwards PostgreSQL notifications to this instance's sockets.
pub struct Relay {
    pool: PgPool,
    listener: PgListener,
    io: SocketIo,
}

impl Relay {
    pub async fn connect(pool: &PgPool, io: SocketIo) -> sqlx::Result<Self> {
        Ok(Self {
            pool: pool.clone(),
            listener: create_listener(pool).await?,
            io,
        })
    }

    /// Relays until `shutdown`, then closes the sockets so that clients move to another instance.
    pub async fn run(mut self, shutdown: &CancellationToken) {
        shutdown
            .run_until_cancelled(self.relay_notifications())
            .await;
        self.io.close().await;
    }

    async fn relay_notifications(&mut self) {
        loop {
            let result = match self.listener.try_recv().await {
                Ok(Some(notification)) => self.deliver_notification(notification.payload()).await,
                Ok(None) | Err(_) => self.recover_connection().await,
            };
            if let Err(error) = result {
                tracing::warn!(%error, "failed to emit a socket event");
            }
        }
    }

    async fn deliver_notification(&self, payload: &str) -> Result<(), BroadcastError> {
        match serde_json::from_str(payload) {
            Ok(Notification::Emit {
                room,
                event_name,
                id,
            }) => {
                self.io
                    .to(room.to_string())
                    .emit(event_name, &json!({ "id": id }))
                    .await
            }
            Ok(Notification::Disconnect { room }) => {
                self.io.to(room.to_string()).disconnect().await
            }
            Err(error) => {
                tracing::warn!(%error, "ignored a malformed notification");
                Ok(())
            }
        }
    }

    /// Listens again, then emits `sync`: events sent during the outage are lost, so clients refetch.
    async fn recover_connection(&mut self) -> Result<(), BroadcastError> {
        self.listener = loop {
            match create_listener(&self.pool).await {
                Ok(listener) => break listener,
                Err(error) => tracing::warn!(%error, "cannot listen for notifications"),
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        };
        self.io.emit("sync", &()).await
    }
}

async fn create_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
