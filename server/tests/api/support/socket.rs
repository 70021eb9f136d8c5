use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream};

use super::{ApiClient, WAIT_TIMEOUT};

// Engine.IO packet type, followed by the Socket.IO packet type.
const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const DISCONNECT: &str = "41";
const EVENT: &str = "42";

/// A minimal Socket.IO client. The acceptance tests use the real `socket.io-client`.
#[derive(Debug)]
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Connects with the client's token. The error is the server's refusal packet.
    pub async fn connect(client: &ApiClient) -> Result<Self, String> {
        let origin = client.base_url.replace("http://", "ws://");
        let url = format!("{origin}/socket.io/?EIO=4&transport=websocket");
        let mut socket = Self(tokio_tungstenite::connect_async(url).await.unwrap().0);
        socket.receive_packet().await;
        socket
            .send_packet(format!("{CONNECT}{}", json!({ "token": client.token })))
            .await;
        match socket.receive_packet().await {
            packet if packet.starts_with(CONNECT) => Ok(socket),
            packet => Err(packet),
        }
    }

    /// Returns the name and payload of the next event.
    pub async fn receive_event(&mut self) -> (String, Value) {
        let packet = self.receive_packet().await;
        let arguments: Value = serde_json::from_str(packet.strip_prefix(EVENT).unwrap()).unwrap();
        (arguments[0].as_str().unwrap().into(), arguments[1].clone())
    }

    pub async fn assert_disconnected(&mut self) {
        assert_eq!(self.receive_packet().await, DISCONNECT);
    }

    async fn send_packet(&mut self, packet: String) {
        self.0.send(Message::text(packet)).await.unwrap();
    }

    async fn receive_packet(&mut self) -> String {
        let receive = async {
            loop {
                let message = self.0.next().await.unwrap().unwrap();
                match message.to_text().unwrap() {
                    PING => self.send_packet(PONG.into()).await,
                    packet => return packet.to_owned(),
                }
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, receive)
            .await
            .expect("a packet arrives")
    }
}
