//! Keyset pagination. A cursor is the sort key of a page's last row, opaque to clients.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiResult, ErrorCode};

const DEFAULT_PAGE_SIZE: u32 = 20;
const MAX_PAGE_SIZE: u32 = 50;

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    /// Items per page: 20 by default, at most 50.
    #[param(value_type = Option<u32>, minimum = 1)]
    pub limit: Option<std::num::NonZeroU32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// The sort key of a list ordered by `(timestamp, id)`.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct TimeCursor {
    pub time: DateTime<Utc>,
    pub id: Uuid,
}

impl PageParams {
    /// Returns the SQL `LIMIT`: one row more than a page, which shows whether another follows.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    pub fn decode_cursor<C: DeserializeOwned>(&self) -> ApiResult<Option<C>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .map_err(|_| ErrorCode::CursorInvalid)?;
        Ok(Some(
            serde_json::from_slice(&json).map_err(|_| ErrorCode::CursorInvalid)?,
        ))
    }

    /// Builds a page from `rows` fetched with [`Self::get_row_limit`].
    pub fn build_page<T, C: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_cursor: impl Fn(&T) -> C,
    ) -> Page<T> {
        let page_size = self.get_page_size() as usize;
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .map(|row| encode_cursor(&get_cursor(row)));
        Page {
            items: rows,
            next_cursor,
        }
    }

    fn get_page_size(&self) -> u32 {
        self.limit
            .map_or(DEFAULT_PAGE_SIZE, |limit| limit.get().min(MAX_PAGE_SIZE))
    }
}

impl<T> Page<T> {
    /// Builds the only page of a list that is never split.
    pub fn from_all_items(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

fn encode_cursor(cursor: &impl Serialize) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(serde_json::to_vec(cursor).expect("a cursor serializes to JSON"))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_params(limit: u32, cursor: Option<String>) -> PageParams {
        PageParams {
            cursor,
            limit: limit.try_into().ok(),
        }
    }

    #[test]
    fn next_cursor_decodes_to_the_key_of_the_last_item() {
        let page = create_params(2, None).build_page(vec![10, 20, 30], |row| *row);
        let next_params = create_params(2, page.next_cursor);
        assert_eq!(next_params.decode_cursor::<i32>().unwrap(), Some(20));
    }

    #[test]
    fn a_full_last_page_has_no_next_cursor() {
        let page = create_params(2, None).build_page(vec![10, 20], |row| *row);
        assert_eq!(page.next_cursor, None);
    }

    #[test]
    fn limit_is_capped_at_the_maximum_page_size() {
        assert_eq!(create_params(1000, None).get_row_limit(), 51);
    }

    #[test]
    fn a_malformed_cursor_is_refused() {
        let error = create_params(2, Some("%%".into()))
            .decode_cursor::<i32>()
            .unwrap_err();
        assert_eq!(error.code, ErrorCode::CursorInvalid);
    }
}
