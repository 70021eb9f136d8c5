use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

/// The identity of the published apps. Without it, a shared link opens in the browser.
#[derive(Debug, Clone, Default, Deserialize)]
#[serde(default)]
pub struct AppLinks {
    pub android_package: Option<String>,
    /// SHA-256 fingerprints of the signing certificates.
    pub android_fingerprints: Vec<String>,
    /// `<team id>.<bundle id>`.
    pub ios_id: Option<String>,
    pub play_store_url: Option<Url>,
    pub app_store_url: Option<Url>,
}

impl AppLinks {
    pub fn build_android_statements(&self) -> Option<Value> {
        let package_name = self.android_package.as_ref()?;
        Some(json!([{
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": package_name,
                "sha256_cert_fingerprints": self.android_fingerprints,
            },
        }]))
    }

    pub fn build_apple_association(&self) -> Option<Value> {
        let app_id = self.ios_id.as_ref()?;
        let components = json!([{ "/": "/l/*" }, { "/": "/f/*" }]);
        Some(
            json!({ "applinks": { "details": [{ "appIDs": [app_id], "components": components }] } }),
        )
    }
}
