use std::sync::Arc;

use argon2::password_hash::phc::PasswordHash;
use argon2::{Algorithm, Argon2, Params, PasswordHasher, PasswordVerifier, Version};
use tokio::sync::Semaphore;

/// Each hash holds 19 MB and a core, so a burst of sign-ins queues here.
const MAX_CONCURRENT_HASHES: usize = 2;

/// Argon2id with a secret pepper: without one, a leaked hash of six digits falls to brute force.
pub struct CodeHasher {
    pepper: Arc<[u8]>,
    permits: Semaphore,
}

impl CodeHasher {
    pub fn new(pepper: Vec<u8>) -> Self {
        Self {
            pepper: pepper.into(),
            permits: Semaphore::new(MAX_CONCURRENT_HASHES),
        }
    }

    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        self.run_blocking(move |argon2| Ok(argon2.hash_password(code.as_bytes())?.to_string()))
            .await
    }

    pub async fn verify_code(&self, code: String, code_hash: String) -> anyhow::Result<bool> {
        self.run_blocking(move |argon2| {
            Ok(argon2
                .verify_password(code.as_bytes(), &PasswordHash::new(&code_hash)?)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let _permit = self.permits.acquire().await?;
        let pepper = self.pepper.clone();
        tokio::task::spawn_blocking(move || {
            operation(Argon2::new_with_secret(
                &pepper,
                Algorithm::Argon2id,
                Version::V0x13,
                Params::DEFAULT,
            )?)
        })
        .await?
    }
}
