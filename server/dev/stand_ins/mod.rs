//! In-memory replacements for the outside systems, used by the dev server and the tests.

mod mailer;
mod sms_sender;

pub use mailer::MemoryMailer;
pub use sms_sender::MemorySmsSender;
