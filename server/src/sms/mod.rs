//! Outgoing SMS. In India the text must match a template registered with the carriers (DLT).

mod kannel;
mod templates;

use async_trait::async_trait;

pub use kannel::{KannelSettings, KannelSmsSender};
pub use templates::SmsTemplates;

#[derive(Debug, Clone)]
pub struct Sms {
    /// E.164.
    pub phone: String,
    pub text: String,
    /// The DLT id of the template that `text` follows.
    pub template_id: Option<String>,
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()>;
}
