use image::RgbImage;
use serde_json::{Value, json};

use super::{ApiClient, ApiResponse, wait_until};

impl ApiClient {
    /// Posts a preview of a new texture in the sample living room, changed by `overrides`.
    pub async fn post_preview(&self, overrides: Value) -> ApiResponse {
        let mut body = overrides;
        if body["roomImageKey"].is_null() && body["sampleRoom"].is_null() {
            body["sampleRoom"] = json!("living-room");
        }
        if body["textureImageKey"].is_null() && body["sourceListingId"].is_null() {
            body["textureImageKey"] = json!(self.upload_image("texture").await);
        }
        self.post("/previews", body).await
    }

    /// Posts the preview of [`Self::post_preview`], and returns it once it is done or failed.
    pub async fn generate_preview(&self, overrides: Value) -> Value {
        let preview = self.post_preview(overrides).await.expect_status(201);
        self.wait_for_preview(&preview).await
    }

    /// Patches `preview`, and returns it once it is done or failed.
    pub async fn update_preview(&self, preview: &Value, changes: Value) -> Value {
        self.patch(&get_preview_path(preview), changes)
            .await
            .expect_status(200);
        self.wait_for_preview(preview).await
    }

    pub async fn wait_for_preview(&self, preview: &Value) -> Value {
        let get_preview = async || {
            self.get(&get_preview_path(preview))
                .await
                .expect_status(200)
        };
        wait_until("the preview is not pending", async || {
            get_preview().await["status"] != "pending"
        })
        .await;
        get_preview().await
    }

    pub async fn count_remaining_generations(&self) -> Value {
        self.get("/me/preview-quota").await.expect_status(200)["remaining"].take()
    }

    pub async fn download_image(&self, url: &Value) -> RgbImage {
        let response = self.get(url.as_str().unwrap()).await;
        image::load_from_memory(&response.bytes)
            .unwrap()
            .into_rgb8()
    }
}

pub fn get_preview_path(preview: &Value) -> String {
    format!("/previews/{}", preview["id"].as_str().unwrap())
}
