//! Keyed digests under `SECRET_KEY`. Each purpose gets an independent key.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;

use crate::http::ClientIp;

pub struct Keys {
    root_mac: Hmac<Sha256>,
}

impl Keys {
    pub fn new(secret_key: &SecretString) -> anyhow::Result<Self> {
        let root_mac = Hmac::new_from_slice(secret_key.expose_secret().as_bytes())?;
        Ok(Self { root_mac })
    }

    pub fn derive_key(&self, purpose: &str) -> Vec<u8> {
        self.create_mac(purpose, "")
            .finalize()
            .into_bytes()
            .to_vec()
    }

    /// Returns the URL-safe HMAC of `message`.
    pub fn compute_digest(&self, purpose: &str, message: &str) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(self.create_mac(purpose, message).finalize().into_bytes())
    }

    /// Compares `digest` with the HMAC of `message` in constant time.
    pub fn verify_digest(&self, purpose: &str, message: &str, digest: &str) -> bool {
        BASE64_URL_SAFE_NO_PAD
            .decode(digest)
            .is_ok_and(|tag| self.create_mac(purpose, message).verify_slice(&tag).is_ok())
    }

    /// Identifies an E.164 number in rows that outlive its account.
    pub fn compute_phone_digest(&self, phone: &str) -> String {
        self.compute_digest("phone", phone)
    }

    /// Identifies a client in a quota without storing its address.
    pub fn compute_ip_digest(&self, client_ip: ClientIp) -> String {
        self.compute_digest("ip", &client_ip.to_string())
    }

    fn create_mac(&self, purpose: &str, message: &str) -> Hmac<Sha256> {
        self.root_mac
            .clone()
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(message)
    }
}
