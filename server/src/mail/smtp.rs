use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;

use super::Mailer;

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

/// The `SMTP_` variables.
#[derive(Debug, Deserialize)]
pub struct SmtpSettings {
    /// For example `smtps://user:password@mail.example.com`.
    pub url: SecretString,
    pub sender_address: String,
    pub moderators_address: String,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    moderators: Mailbox,
}

impl SmtpMailer {
    pub fn new(settings: SmtpSettings) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(settings.url.expose_secret());
        Ok(Self {
            transport: builder.context("invalid SMTP_URL")?.build(),
            sender: settings
                .sender_address
                .parse()
                .context("invalid SMTP_SENDER_ADDRESS")?,
            moderators: settings
                .moderators_address
                .parse()
                .context("invalid SMTP_MODERATORS_ADDRESS")?,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_to_moderators(&self, subject: &str, body: &str) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(self.moderators.clone())
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body.to_owned())?;
        // lettre's own timeout covers only the TCP connect of an async transport.
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the server at SMTP_URL did not answer")??;
        Ok(())
    }
}
