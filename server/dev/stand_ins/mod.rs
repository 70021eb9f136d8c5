//! In-memory replacements for the outside systems, used by the dev server and the tests.

mod mailer;
mod preview_generators;
mod sms_sender;

pub use mailer::MemoryMailer;
pub use preview_generators::{FixedImageGenerator, TimeoutGenerator};
pub use sms_sender::MemorySmsSender;
