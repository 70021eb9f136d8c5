//! Settings that every entry point needs. `.env.example` describes each variable.

use std::net::{IpAddr, Ipv4Addr};
use std::num::NonZeroUsize;
use std::time::Duration;

use anyhow::{anyhow, ensure};
use ipnet::IpNet;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use url::Url;

const MIN_SECRET_KEY_LENGTH: usize = 32;
const MIN_SECRET_KEY_DISTINCT_CHARACTERS: usize = 10;

#[derive(Debug, Clone)]
pub struct Config {
    pub database_url: SecretString,
    pub secret_key: SecretString,
    /// The origin under which phones and browsers reach the server.
    pub public_url: Url,
    pub operator: Operator,
    pub server: ServerSettings,
    pub limits: Limits,
    pub preview_timeout: Duration,
    pub sms_templates: crate::sms::SmsTemplates,
    pub app_links: crate::share::AppLinks,
}

#[derive(Deserialize)]
struct RequiredVariables {
    database_url: SecretString,
    secret_key: SecretString,
    public_url: Url,
}

/// The company that runs the marketplace, as named in the legal documents.
#[derive(Debug, Clone, Deserialize)]
pub struct Operator {
    pub name: String,
    pub address: String,
    pub grievance_officer: String,
    pub grievance_email: String,
}

#[derive(Debug, Clone, Deserialize)]
#[serde(default)]
pub struct ServerSettings {
    pub api_host: IpAddr,
    pub api_port: u16,
    /// Defaults to the number of cores.
    pub api_workers: NonZeroUsize,
    pub database_pool_size: u32,
    /// Networks whose `X-Forwarded-For` header is believed.
    pub trusted_proxies: Vec<IpNet>,
}

impl Default for ServerSettings {
    fn default() -> Self {
        Self {
            api_host: Ipv4Addr::LOCALHOST.into(),
            api_port: 8080,
            api_workers: std::thread::available_parallelism().unwrap_or(NonZeroUsize::MIN),
            database_pool_size: 16,
            trusted_proxies: Vec::new(),
        }
    }
}

/// Per-IP and overall limits. The defaults are generous: carriers put many users behind one IP.
#[derive(Debug, Clone, Deserialize)]
#[serde(default)]
pub struct Limits {
    pub sign_in_requests_per_ip_per_minute: u32,
    pub detail_requests_per_ip_per_minute: u32,
    pub codes_per_ip_per_day: i32,
    pub codes_per_day: i32,
    pub contact_events_per_ip_per_day: i32,
}

impl Default for Limits {
    fn default() -> Self {
        Self {
            sign_in_requests_per_ip_per_minute: 60,
            detail_requests_per_ip_per_minute: 300,
            codes_per_ip_per_day: 200,
            codes_per_day: 20_000,
            contact_events_per_ip_per_day: 2_000,
        }
    }
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        let required: RequiredVariables = read_variables("")?;
        check_secret_key(required.secret_key.expose_secret())?;
        ensure!(
            required.public_url.scheme() == "https",
            "PUBLIC_URL must start with https://"
        );
        let sms_templates: crate::sms::SmsTemplates = read_variables("SMS_")?;
        sms_templates.check()?;
        Ok(Self {
            database_url: required.database_url,
            secret_key: required.secret_key,
            public_url: required.public_url,
            operator: read_variables("OPERATOR_")?,
            server: read_variables("")?,
            limits: read_variables("LIMIT_")?,
            preview_timeout: crate::previews::GENERATION_TIMEOUT,
            sms_templates,
            app_links: read_variables("APP_")?,
        })
    }
}

/// Reads the variables named `prefix` + field name. An empty variable counts as unset.
pub fn read_variables<T: DeserializeOwned>(prefix: &str) -> anyhow::Result<T> {
    let variables = std::env::vars().filter(|(_, value)| !value.is_empty());
    envy::prefixed(prefix)
        .from_iter(variables)
        .map_err(|error| match error {
            envy::Error::MissingValue(field_name) => {
                anyhow!("{prefix}{} is not set", field_name.to_uppercase())
            }
            envy::Error::Custom(message) => anyhow!("invalid environment variable: {message}"),
        })
}

fn check_secret_key(secret_key: &str) -> anyhow::Result<()> {
    let distinct_characters: std::collections::HashSet<char> = secret_key.chars().collect();
    ensure!(
        secret_key.len() >= MIN_SECRET_KEY_LENGTH
            && distinct_characters.len() >= MIN_SECRET_KEY_DISTINCT_CHARACTERS,
        "SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; \
         generate one with `openssl rand -hex 32`"
    );
    Ok(())
}
