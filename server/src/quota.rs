//! Daily quotas, counted in PostgreSQL per calendar day in India.

use chrono::{DateTime, Timelike, Utc};
use sqlx::PgExecutor;

use crate::error::{ApiResult, ErrorCode};

const SECONDS_PER_DAY: u32 = 24 * 60 * 60;
const INDIA_UTC_OFFSET_SECONDS: u32 = 5 * 60 * 60 + 30 * 60;

#[derive(Debug, Clone, Copy)]
pub struct DailyQuota {
    pub name: &'static str,
    pub limit: i32,
}

impl DailyQuota {
    /// Does what [`Self::try_consume`] does, but fails with `limit_code` when no unit is left.
    pub async fn consume(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
        limit_code: ErrorCode,
    ) -> ApiResult<()> {
        if !self.try_consume(executor, subject).await? {
            return Err(limit_code.into());
        }
        Ok(())
    }

    /// Uses one unit of `subject`'s quota; returns false when none is left.
    ///
    /// In a transaction, the row stays locked until the end and a rollback returns the unit.
    pub async fn try_consume(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
    ) -> sqlx::Result<bool> {
        let result = sqlx::query!(
            "INSERT INTO daily_quotas (quota, subject, day, used_count)
             VALUES ($1, $2, india_date(now()), 1)
             ON CONFLICT (quota, subject, day) DO UPDATE SET used_count = daily_quotas.used_count + 1
             WHERE daily_quotas.used_count < $3",
            self.name,
            subject,
            self.limit,
        )
        .execute(executor)
        .await?;
        Ok(result.rows_affected() == 1)
    }

    /// Returns one unit to the day on which it was consumed.
    pub async fn refund(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
        consumed_at: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE daily_quotas SET used_count = used_count - 1
             WHERE quota = $1 AND subject = $2 AND day = india_date($3) AND used_count > 0",
            self.name,
            subject,
            consumed_at,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn count_remaining(
        &self,
        executor: impl PgExecutor<'_>,
        subject: &str,
    ) -> sqlx::Result<i32> {
        let used_count = sqlx::query_scalar!(
            "SELECT used_count FROM daily_quotas
             WHERE quota = $1 AND subject = $2 AND day = india_date(now())",
            self.name,
            subject,
        )
        .fetch_optional(executor)
        .await?;
        Ok((self.limit - used_count.unwrap_or(0)).max(0))
    }
}

/// Returns the seconds from `now` until the quotas reset at midnight in India.
pub fn get_seconds_until_reset(now: DateTime<Utc>) -> u64 {
    let elapsed_seconds =
        (now.num_seconds_from_midnight() + INDIA_UTC_OFFSET_SECONDS) % SECONDS_PER_DAY;
    u64::from(SECONDS_PER_DAY - elapsed_seconds)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn quotas_reset_at_midnight_in_india() {
        let now = "2027-01-11T23:59:00+05:30".parse().unwrap();
        assert_eq!(get_seconds_until_reset(now), 60);
    }
}
