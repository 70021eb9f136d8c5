//! Streams a stored object, with conditional and range requests.

use std::ops::Range;

use actix_web::body::SizedStream;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, ContentRangeSpec, EntityTag, Header, IfNoneMatch};
use actix_web::{HttpRequest, HttpResponse};
use object_store::path::Path;
use object_store::{GetOptions, ObjectStore, ObjectStoreExt};

use crate::error::ApiResult;

/// `private` keeps a file out of shared caches, which would go on serving it after it is hidden.
const CACHE_CONTROL: &str = "private, max-age=600";

pub async fn send_object(
    store: &dyn ObjectStore,
    request: &HttpRequest,
    path: &Path,
    content_type: &'static str,
) -> ApiResult<HttpResponse> {
    // An object never changes, so its name is a strong validator.
    let entity_tag = EntityTag::new_strong(path.filename().unwrap_or_default().into());
    let mut response = HttpResponse::Ok();
    response
        .insert_header((header::CACHE_CONTROL, CACHE_CONTROL))
        .insert_header((header::ACCEPT_RANGES, "bytes"))
        .insert_header(header::ETag(entity_tag.clone()));
    if let Ok(IfNoneMatch::Items(tags)) = IfNoneMatch::parse(request)
        && tags.iter().any(|tag| tag.weak_eq(&entity_tag))
    {
        return Ok(response.status(StatusCode::NOT_MODIFIED).finish());
    }

    let mut range: Option<Range<u64>> = None;
    if let Some(range_spec) = parse_single_range(request) {
        let size = store.head(path).await?.size;
        let bounds = range_spec.to_satisfiable_range(size);
        response.insert_header(header::ContentRange(ContentRangeSpec::Bytes {
            range: bounds,
            instance_length: Some(size),
        }));
        let Some((first_index, last_index)) = bounds else {
            return Ok(response.status(StatusCode::RANGE_NOT_SATISFIABLE).finish());
        };
        response.status(StatusCode::PARTIAL_CONTENT);
        range = Some(first_index..last_index + 1);
    }

    let object = store
        .get_opts(path, GetOptions::new().with_range(range))
        .await?;
    let length = object.range.end - object.range.start;
    Ok(response
        .content_type(content_type)
        .body(SizedStream::new(length, object.into_stream())))
}

/// A malformed or multipart `Range` header is ignored, as RFC 9110 allows.
fn parse_single_range(request: &HttpRequest) -> Option<header::ByteRangeSpec> {
    match header::Range::parse(request) {
        Ok(header::Range::Bytes(mut specs)) if specs.len() == 1 => specs.pop(),
        _ => None,
    }
}
