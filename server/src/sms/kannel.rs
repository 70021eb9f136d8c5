//! Sends SMS through the `sendsms` interface of a Kannel gateway.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use reqwest::StatusCode;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use url::Url;
use url::form_urlencoded::Serializer;

use super::{Sms, SmsSender};

/// Shorter than the app's request timeout, so that the user sees the server's message.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);
/// Kannel's `coding` for UCS-2; its default alphabet cannot carry Devanagari.
const UCS2_CODING: &str = "2";

/// The `KANNEL_` variables.
#[derive(Debug, Deserialize)]
pub struct KannelSettings {
    /// For example `http://127.0.0.1:13013/cgi-bin/sendsms`.
    pub url: Url,
    pub username: String,
    pub password: SecretString,
    /// The registered sender header.
    pub sender: String,
    /// The DLT principal entity id.
    pub entity_id: Option<String>,
}

pub struct KannelSmsSender {
    settings: KannelSettings,
    http_client: reqwest::Client,
}

impl KannelSmsSender {
    pub fn new(settings: KannelSettings) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            settings,
            http_client,
        })
    }

    fn build_dlt_metadata(&self, sms: &Sms) -> Option<String> {
        let parameters = Serializer::new(String::new())
            .append_pair("pe_id", self.settings.entity_id.as_ref()?)
            .append_pair("template_id", sms.template_id.as_ref()?)
            .finish();
        Some(format!("?smpp?{parameters}"))
    }
}

#[async_trait]
impl SmsSender for KannelSmsSender {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        let response = self
            .http_client
            .get(self.settings.url.clone())
            .query(&[
                ("username", self.settings.username.as_str()),
                ("password", self.settings.password.expose_secret()),
                ("from", &self.settings.sender),
                ("to", &sms.phone),
                ("text", &sms.text),
                ("charset", "UTF-8"),
            ])
            .query(&[
                ("coding", (!sms.text.is_ascii()).then_some(UCS2_CODING)),
                ("meta-data", self.build_dlt_metadata(&sms).as_deref()),
            ])
            .send()
            .await
            // The URL holds the password and the code, and this error is logged.
            .map_err(reqwest::Error::without_url)
            .context("the request to KANNEL_URL failed")?;
        ensure!(
            response.status() == StatusCode::ACCEPTED,
            "Kannel answered {}",
            response.status()
        );
        Ok(())
    }
}
