//! The rules of one-time codes: sends, expiry and attempts.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgTransaction};

use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ClientIp;
use crate::phone::{MobileNumber, to_ascii_digit};
use crate::quota::{self, DailyQuota};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const MAX_ATTEMPTS: i32 = 5;
const MAX_SENDS_PER_WINDOW: usize = 5;
const SEND_WINDOW: TimeDelta = TimeDelta::hours(1);
const RESEND_DELAY_SECONDS: u64 = 30;

/// Sends a new code, which voids the previous one. Returns the seconds until the next send.
pub async fn issue_code(
    state: &AppState,
    phone: &MobileNumber,
    client_ip: ClientIp,
) -> ApiResult<u64> {
    let phone_digest = state.keys.compute_phone_digest(phone);
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;

    let now = Utc::now();
    let mut transaction = state.pool.begin().await?;
    queries::lock_phone(&mut transaction, &phone_digest).await?;
    let mut send_times =
        queries::list_send_times(&mut *transaction, &phone_digest, now - SEND_WINDOW).await?;
    if let Some(wait_seconds) = get_window_wait_seconds(&send_times, now) {
        return Err(ApiError::from(ErrorCode::CodeSendLimit).with_retry_after(wait_seconds));
    }
    consume_daily_quotas(state, &mut transaction, client_ip).await?;
    let code_id = queries::insert_code(&mut transaction, &phone_digest, &code_hash).await?;
    transaction.commit().await?;

    let sms = state.config.sms_templates.build_sign_in_sms(phone, &code);
    if let Err(error) = state.sms_sender.send_sms(sms).await {
        queries::delete_untried_code(&state.pool, code_id).await?;
        return Err(ApiError::from(ErrorCode::SmsUnavailable).with_source(error));
    }

    send_times.push(now);
    Ok(get_window_wait_seconds(&send_times, now)
        .unwrap_or(0)
        .max(RESEND_DELAY_SECONDS))
}

/// Checks `typed_code` and returns a transaction whose commit uses the code up.
pub async fn redeem_code(
    state: &AppState,
    phone: &MobileNumber,
    typed_code: &str,
) -> ApiResult<PgTransaction<'static>> {
    let code_id = check_code(state, phone, typed_code).await?;
    let mut transaction = state.pool.begin().await?;
    if !queries::mark_code_used(&mut transaction, code_id).await? {
        return Err(ErrorCode::CodeExpired.into());
    }
    Ok(transaction)
}

/// Spends one attempt on the newest code of `phone`. Returns the code's id if `typed_code` matches.
async fn check_code(state: &AppState, phone: &MobileNumber, typed_code: &str) -> ApiResult<i64> {
    let stored_code =
        queries::find_newest_code(&state.pool, &state.keys.compute_phone_digest(phone))
            .await?
            .filter(|code| !code.is_used && code.created_at + CODE_LIFETIME > Utc::now())
            .ok_or(ErrorCode::CodeExpired)?;
    let attempt_number = queries::claim_attempt(&state.pool, stored_code.id, MAX_ATTEMPTS)
        .await?
        .ok_or(ErrorCode::CodeLocked)?;

    let digits = typed_code
        .chars()
        .map(to_ascii_digit)
        .filter(|character| character.is_alphanumeric());
    if state
        .code_hasher
        .verify_code(digits.collect(), stored_code.code_hash)
        .await?
    {
        Ok(stored_code.id)
    } else if attempt_number == MAX_ATTEMPTS {
        Err(ErrorCode::CodeLocked.into())
    } else {
        Err(ErrorCode::CodeInvalid.into())
    }
}

/// Returns the seconds until the window admits another send, or `None` if it does now.
fn get_window_wait_seconds(send_times: &[DateTime<Utc>], now: DateTime<Utc>) -> Option<u64> {
    let oldest_counted_send = send_times.iter().nth_back(MAX_SENDS_PER_WINDOW - 1)?;
    Some(
        (*oldest_counted_send + SEND_WINDOW - now)
            .num_seconds()
            .unsigned_abs()
            + 1,
    )
}

/// Caps the SMS bill against a caller who rotates phone numbers.
async fn consume_daily_quotas(
    state: &AppState,
    connection: &mut PgConnection,
    client_ip: ClientIp,
) -> ApiResult<()> {
    let limits = &state.config.limits;
    let ip_quota = DailyQuota {
        name: "codes_per_ip",
        limit: limits.codes_per_ip_per_day,
    };
    let overall_quota = DailyQuota {
        name: "codes",
        limit: limits.codes_per_day,
    };
    let ip_digest = state.keys.compute_ip_digest(client_ip);
    if ip_quota.try_consume(&mut *connection, &ip_digest).await?
        && overall_quota.try_consume(&mut *connection, "all").await?
    {
        return Ok(());
    }
    Err(ApiError::from(ErrorCode::CodeSendLimit)
        .with_retry_after(quota::get_seconds_until_reset(Utc::now())))
}
