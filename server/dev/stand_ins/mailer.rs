use async_trait::async_trait;
use serde::Serialize;
use shila_server::mail::Mailer;
use tokio::sync::Mutex;

#[derive(Debug, Clone, Serialize)]
pub struct SentMail {
    pub subject: String,
    pub body: String,
}

#[derive(Default)]
pub struct MemoryMailer {
    messages: Mutex<Vec<SentMail>>,
}

impl MemoryMailer {
    /// Returns the sent mail, newest first.
    pub async fn list_messages(&self) -> Vec<SentMail> {
        self.messages.lock().await.iter().rev().cloned().collect()
    }
}

#[async_trait]
impl Mailer for MemoryMailer {
    async fn send_to_moderators(&self, subject: &str, body: &str) -> anyhow::Result<()> {
        tracing::info!("Mail to moderators: {subject}");
        self.messages.lock().await.push(SentMail {
            subject: subject.into(),
            body: body.into(),
        });
        Ok(())
    }
}
