//! Users' reports of listings and firms, and the queue in which moderators resolve them.

pub mod model;
mod queue;
mod resolution;
pub mod routes;
mod snapshot;
pub mod submission;

/// A target with this many open reports goes to the top of the queue.
const PRIORITY_REPORT_COUNT: i64 = 4;
