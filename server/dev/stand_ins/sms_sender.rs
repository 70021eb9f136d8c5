use async_trait::async_trait;
use shila_server::sms::{Sms, SmsSender};
use tokio::sync::Mutex;

#[derive(Default)]
pub struct MemorySmsSender {
    messages: Mutex<Vec<Sms>>,
}

impl MemorySmsSender {
    /// Returns the messages sent to `phone`, or to anyone if it is `None`, newest first.
    pub async fn list_messages(&self, phone: Option<&str>) -> Vec<Sms> {
        let messages = self.messages.lock().await;
        let is_recipient = |sms: &&Sms| phone.is_none_or(|phone| sms.phone == phone);
        messages
            .iter()
            .rev()
            .filter(is_recipient)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl SmsSender for MemorySmsSender {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        tracing::info!("SMS to {}: {}", sms.phone, sms.text);
        self.messages.lock().await.push(sms);
        Ok(())
    }
}
