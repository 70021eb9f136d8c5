use anyhow::ensure;
use serde::Deserialize;

use super::Sms;

/// Android's SMS Retriever ignores a longer message.
const MAX_SIGN_IN_SMS_BYTES: usize = 140;

#[derive(Debug, Clone, Deserialize)]
#[serde(default)]
pub struct SmsTemplates {
    sign_in_template: String,
    sign_in_template_id: Option<String>,
    enquiry_template: String,
    enquiry_template_id: Option<String>,
    /// Ends the sign-in SMS, so that Android hands it to the app. Differs per signing key.
    android_app_hash: Option<String>,
}

impl Default for SmsTemplates {
    fn default() -> Self {
        Self {
            sign_in_template:
                "{code} is your Shila code. It expires in 5 minutes. Do not share it.".into(),
            sign_in_template_id: None,
            enquiry_template: "Unread enquiries on Shila: {count}. Open the app to reply.".into(),
            enquiry_template_id: None,
            android_app_hash: None,
        }
    }
}

impl SmsTemplates {
    pub fn check(&self) -> anyhow::Result<()> {
        ensure!(
            self.sign_in_template.contains("{code}"),
            "SMS_SIGN_IN_TEMPLATE must contain {{code}}"
        );
        ensure!(
            self.build_sign_in_sms("", "000000").text.len() <= MAX_SIGN_IN_SMS_BYTES,
            "SMS_SIGN_IN_TEMPLATE with SMS_ANDROID_APP_HASH exceeds {MAX_SIGN_IN_SMS_BYTES} bytes"
        );
        Ok(())
    }

    pub fn build_sign_in_sms(&self, phone: &str, code: &str) -> Sms {
        let mut text = self.sign_in_template.replace("{code}", code);
        if let Some(app_hash) = &self.android_app_hash {
            text = format!("{text}\n{app_hash}");
        }
        Sms {
            phone: phone.into(),
            text,
            template_id: self.sign_in_template_id.clone(),
        }
    }

    pub fn build_enquiry_sms(&self, phone: &str, unread_count: i64) -> Sms {
        Sms {
            phone: phone.into(),
            text: self
                .enquiry_template
                .replace("{count}", &unread_count.to_string()),
            template_id: self.enquiry_template_id.clone(),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_sign_in_sms_ends_in_the_app_hash() {
        let templates = SmsTemplates {
            android_app_hash: Some("FA+9qCX9VSu".into()),
            ..Default::default()
        };
        assert!(
            templates
                .build_sign_in_sms("", "123456")
                .text
                .ends_with("\nFA+9qCX9VSu")
        );
    }

    #[test]
    fn a_template_too_long_for_auto_read_is_refused() {
        let templates = SmsTemplates {
            sign_in_template: "{code}".repeat(24),
            ..Default::default()
        };
        assert!(templates.check().is_err());
    }
}
