//! The object store that holds media files: a local directory or an S3-compatible bucket.

use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, bail};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::{ObjectStore, RetryConfig};
use serde::Deserialize;

/// The library's default retries for three minutes, long after the phone has given up.
const RETRY_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_RETRIES: usize = 2;

/// The `MEDIA_` variables. Exactly one is set.
#[derive(Debug, Deserialize)]
pub struct StorageSettings {
    pub directory: Option<PathBuf>,
    pub bucket: Option<String>,
}

pub fn open_store(settings: StorageSettings) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match (settings.directory, settings.bucket) {
        (Some(directory), None) => open_local_store(&directory),
        (None, Some(bucket)) => open_bucket(&bucket),
        _ => bail!("set exactly one of MEDIA_DIRECTORY and MEDIA_BUCKET"),
    }
}

pub fn open_local_store(directory: &Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create MEDIA_DIRECTORY {}", directory.display()))?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}

/// Takes the endpoint, region and credentials from the standard `AWS_` variables.
fn open_bucket(bucket: &str) -> anyhow::Result<Arc<dyn ObjectStore>> {
    // Without a key, the library would fall back to the cloud instance metadata address.
    for variable_name in ["AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"] {
        std::env::var(variable_name).with_context(|| format!("{variable_name} is not set"))?;
    }
    let retry = RetryConfig {
        max_retries: MAX_RETRIES,
        retry_timeout: RETRY_TIMEOUT,
        ..Default::default()
    };
    let builder = AmazonS3Builder::from_env()
        .with_bucket_name(bucket)
        .with_retry(retry);
    Ok(Arc::new(
        builder
            .build()
            .context("invalid MEDIA_BUCKET or AWS_ variables")?,
    ))
}
