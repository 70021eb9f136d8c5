use crate::quota::DailyQuota;

/// Charged for a preview's first result, and refunded when that render fails.
pub const GENERATION_QUOTA: DailyQuota = DailyQuota {
    name: "preview_generations",
    limit: 10,
};

/// Charged for each new preview and never refunded, so that failed renders have a limit too.
pub const ATTEMPT_QUOTA: DailyQuota = DailyQuota {
    name: "preview_attempts",
    limit: 100,
};

/// Charged for each adjustment, retry and collage.
pub const ADJUSTMENT_QUOTA: DailyQuota = DailyQuota {
    name: "preview_adjustments",
    limit: 200,
};
