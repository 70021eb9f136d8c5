//! The object store that holds media files.

use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use object_store::ObjectStore;
use object_store::local::LocalFileSystem;

pub fn open_local_store(directory: &Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create MEDIA_DIRECTORY {}", directory.display()))?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}
