use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{Block, BlockFilter, BlockInitiator, NewBlock};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::firms::access::require_own_firm_id;
use crate::http::{ValidJson, ValidQuery};
use crate::ids::{BlockId, EnquiryId, FirmId};
use crate::pagination::{Page, PageParams, TimeCursor};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_blocks)
        .service(create_block)
        .service(delete_block);
}

/// Lists the firms and buyers that the user has blocked, newest first.
#[utoipa::path(
    tag = "blocks",
    security(("bearer" = [])),
    params(BlockFilter, PageParams),
    responses((status = OK, body = Page<Block>))
)]
#[get("/me/blocks")]
async fn list_blocks(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(filter): ValidQuery<BlockFilter>,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<Block>>> {
    let cursor = page_params.decode_cursor()?;
    let blocks = queries::list_blocks(
        &state.pool,
        &user,
        &filter,
        cursor,
        page_params.get_row_limit(),
    )
    .await?;
    Ok(Json(page_params.build_page(blocks, |block| TimeCursor {
        time: block.created_at,
        id: block.id.0,
    })))
}

/// Blocks a firm, or the buyer of a received enquiry. A repeat returns the same block.
#[utoipa::path(
    tag = "blocks",
    security(("bearer" = [])),
    request_body = NewBlock,
    responses((status = CREATED, body = Block))
)]
#[post("/blocks")]
async fn create_block(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(new_block): ValidJson<NewBlock>,
) -> ApiResult<HttpResponse> {
    let block = match (new_block.firm_id, new_block.enquiry_id) {
        (Some(firm_id), None) => block_firm(&state.pool, &user, firm_id).await?,
        (None, Some(enquiry_id)) => block_buyer(&state.pool, &user, enquiry_id).await?,
        (None, None) => return Err(ApiError::invalid_field("firmId", "required")),
        (Some(_), Some(_)) => return Err(ApiError::invalid_field("enquiryId", "invalid")),
    };
    Ok(HttpResponse::Created().json(block))
}

/// Removes a block that the user made.
#[utoipa::path(
    tag = "blocks",
    security(("bearer" = [])),
    params(("id" = BlockId, Path)),
    responses((status = NO_CONTENT))
)]
#[delete("/blocks/{id}")]
async fn delete_block(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<BlockId>,
) -> ApiResult<HttpResponse> {
    if !queries::delete_block(&state.pool, &user, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}

async fn block_firm(pool: &PgPool, user: &CurrentUser, firm_id: FirmId) -> ApiResult<Block> {
    if user.firm_id == Some(firm_id) {
        return Err(ErrorCode::OwnFirm.into());
    }
    if !queries::is_visible_firm(pool, firm_id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(queries::insert_block(pool, user.id, firm_id, BlockInitiator::Buyer).await?)
}

async fn block_buyer(pool: &PgPool, user: &CurrentUser, enquiry_id: EnquiryId) -> ApiResult<Block> {
    let firm_id = require_own_firm_id(user)?;
    let buyer_id = queries::find_enquiry_buyer(pool, firm_id, enquiry_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(queries::insert_block(pool, buyer_id, firm_id, BlockInitiator::Firm).await?)
}
