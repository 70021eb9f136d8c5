//! Reads the upload form: `purpose`, then `file`. The file goes to disk, never into memory.

use std::time::Duration;

use actix_multipart::{Field, Multipart, MultipartError};
use bytes::{Bytes, BytesMut};
use futures_util::stream::Fuse;
use futures_util::{Stream, StreamExt, TryStreamExt};
use serde::Deserialize;
use tokio::io::{AsyncSeekExt, AsyncWriteExt, BufWriter};
use utoipa::ToSchema;

use super::format::{HEADER_BYTES, UploadKind};
use super::model::MediaPurpose;
use crate::error::{ApiError, ApiResult, ErrorCode};

const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_PURPOSE_BYTES: usize = 32;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// The parts of the form, in the order in which they must be sent.
#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the form in the OpenAPI document")]
pub struct UploadForm {
    /// Any value but `preview`.
    purpose: MediaPurpose,
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

pub async fn read_purpose(form: &mut Multipart) -> ApiResult<MediaPurpose> {
    let mut field = read_field(form, "purpose").await?;
    let bytes = read_prefix(&mut field, MAX_PURPOSE_BYTES).await?;
    let value = serde_json::Value::from(String::from_utf8_lossy(&bytes).trim());
    match MediaPurpose::deserialize(value) {
        Ok(MediaPurpose::Preview) | Err(_) => Err(ApiError::invalid_field("purpose", "invalid")),
        Ok(purpose) => Ok(purpose),
    }
}

/// A `file` part of which only the header has been read.
pub struct IncomingFile {
    pub kind: UploadKind,
    header: Bytes,
    field: Fuse<Field>,
}

impl IncomingFile {
    pub async fn open(form: &mut Multipart) -> ApiResult<Self> {
        let mut field = read_field(form, "file").await?;
        let header = read_prefix(&mut field, HEADER_BYTES).await?;
        let kind = UploadKind::from_header(&header)?;
        Ok(Self {
            kind,
            header,
            field,
        })
    }

    /// Writes the part to an unnamed temporary file, and stops at the size limit of its kind.
    pub async fn write_temporary_file(mut self) -> ApiResult<std::fs::File> {
        let file = tokio::task::spawn_blocking(tempfile::tempfile).await??;
        let mut writer =
            BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from_std(file));
        let mut byte_count = 0;
        let mut next_chunk = Some(self.header);
        while let Some(chunk) = next_chunk {
            byte_count += chunk.len();
            self.kind.check_size(byte_count)?;
            writer.write_all(&chunk).await?;
            next_chunk = read_next(&mut self.field).await?;
        }
        writer.flush().await?;
        writer.rewind().await?;
        Ok(writer.into_inner().into_std().await)
    }
}

/// The field is fused, because it panics when it is polled after its end.
async fn read_field(form: &mut Multipart, expected_name: &str) -> ApiResult<Fuse<Field>> {
    read_next(form)
        .await?
        .filter(|field| field.name() == Some(expected_name))
        .map(StreamExt::fuse)
        .ok_or_else(|| {
            ApiError::invalid_field(expected_name, "required")
                .with_detail("the form must contain `purpose`, then `file`")
        })
}

/// Reads chunks until there are `min_length` bytes or the field ends.
async fn read_prefix(field: &mut Fuse<Field>, min_length: usize) -> ApiResult<Bytes> {
    let mut prefix = BytesMut::new();
    while prefix.len() < min_length
        && let Some(chunk) = read_next(field).await?
    {
        prefix.extend_from_slice(&chunk);
    }
    Ok(prefix.freeze())
}

async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    let create_error =
        |detail: String| ApiError::from(ErrorCode::MalformedRequest).with_detail(detail);
    tokio::time::timeout(IDLE_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| create_error(format!("no data arrived for {IDLE_TIMEOUT:?}")))?
        .map_err(|error| create_error(error.to_string()))
}
