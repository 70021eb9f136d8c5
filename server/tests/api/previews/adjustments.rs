use super::*;
use crate::support::get_preview_path;

const CORNER_POSITION: [f32; 2] = [0.8, 0.7];

fn build_corner_removal() -> Value {
    json!({ "strokes": [build_stroke("add", FLOOR_POSITION), build_stroke("remove", CORNER_POSITION)] })
}

#[actix_web::test]
async fn marking_the_floor_lays_the_stone_there_only() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let preview = generate_marked_preview(&buyer).await;
    assert_eq!(
        classify_result_color(&buyer, &preview, FLOOR_POSITION).await,
        "red"
    );
    assert_eq!(
        classify_result_color(&buyer, &preview, WALL_POSITION).await,
        "neutral"
    );
}

#[actix_web::test]
async fn a_remove_stroke_restores_the_photo() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let preview = generate_marked_preview(&buyer).await;
    assert_eq!(
        classify_result_color(&buyer, &preview, CORNER_POSITION).await,
        "red"
    );
    let preview = buyer.update_preview(&preview, build_corner_removal()).await;
    assert_eq!(
        classify_result_color(&buyer, &preview, CORNER_POSITION).await,
        "neutral"
    );
}

#[actix_web::test]
async fn the_next_stone_reuses_the_corrected_floor() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let first_preview = generate_marked_preview(&buyer).await;
    let next_preview = generate_blue_floor(&buyer, &first_preview).await;
    assert_eq!(
        classify_result_color(&buyer, &next_preview, FLOOR_POSITION).await,
        "blue"
    );
    let get_mask_path = |preview: &Value| {
        preview["floorMaskUrl"]
            .as_str()
            .unwrap()
            .split('?')
            .next()
            .map(String::from)
    };
    assert_eq!(get_mask_path(&next_preview), get_mask_path(&first_preview));
}

#[actix_web::test]
async fn retrying_an_outdated_preview_applies_later_corrections() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let first_preview = generate_marked_preview(&buyer).await;
    let next_preview = generate_blue_floor(&buyer, &first_preview).await;
    buyer
        .update_preview(&next_preview, build_corner_removal())
        .await;
    assert_eq!(
        buyer.wait_for_preview(&first_preview).await["isFloorOutdated"],
        true
    );
    let first_preview = buyer
        .update_preview(&first_preview, json!({ "retry": true }))
        .await;
    assert_eq!(
        classify_result_color(&buyer, &first_preview, CORNER_POSITION).await,
        "neutral"
    );
}

#[actix_web::test]
async fn an_unreadable_analysis_is_computed_again() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let first_preview = generate_marked_preview(&buyer).await;
    app.execute_sql("UPDATE preview_rooms SET analysis = '\\x00'")
        .await;
    let next_preview = generate_blue_floor(&buyer, &first_preview).await;
    assert_eq!(
        classify_result_color(&buyer, &next_preview, FLOOR_POSITION).await,
        "blue"
    );
}

#[actix_web::test]
async fn a_failed_adjustment_keeps_the_last_result() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let preview = generate_marked_preview(&buyer).await;
    let failed_preview = buyer
        .update_preview(&preview, json!({ "strokes": [] }))
        .await;
    assert_eq!(failed_preview["error"], "floor_not_found");
    assert_eq!(failed_preview["resultImageKey"], preview["resultImageKey"]);
}

#[actix_web::test]
async fn each_layout_option_changes_the_result() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let mut preview = generate_marked_preview(&buyer).await;
    for changes in [
        json!({ "slabLengthMm": 600 }),
        json!({ "slabWidthMm": 300 }),
        json!({ "rotationDegrees": 45 }),
        json!({ "finish": "matte" }),
    ] {
        let previous_image = buyer.download_image(&preview["resultImageUrl"]).await;
        preview = buyer.update_preview(&preview, changes.clone()).await;
        let image = buyer.download_image(&preview["resultImageUrl"]).await;
        assert!(image != previous_image, "changes = {changes}");
    }
}

#[actix_web::test]
async fn strokes_past_their_limits_are_refused() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let path = get_preview_path(&buyer.generate_preview(json!({})).await);
    let diagonals =
        json!({ "mode": "add", "radius": 0.1, "points": ([[0, 0], [1, 1]].repeat(50)) });
    for (strokes, expected_code) in [
        (vec![build_stroke("add", [1.1, 0.5])], "out_of_range"),
        (
            vec![json!({ "mode": "add", "radius": 0.2, "points": [[0, 0]] })],
            "out_of_range",
        ),
        (
            vec![json!({ "mode": "add", "radius": 0.1, "points": [] })],
            "out_of_range",
        ),
        (vec![build_stroke("add", FLOOR_POSITION); 61], "too_long"),
        (vec![diagonals; 2], "too_long"),
    ] {
        let response = buyer.patch(&path, json!({ "strokes": strokes })).await;
        response.assert_field_error("strokes", expected_code);
    }
}

#[actix_web::test]
async fn adjusting_after_the_texture_is_deleted_names_the_cause() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    let texture_path =
        shila_server::media::files::get_file_path(preview["textureImageKey"].as_str().unwrap());
    std::fs::remove_file(app.media_directory.path().join(texture_path.as_ref())).unwrap();
    let preview = buyer
        .update_preview(&preview, json!({ "rotationDegrees": 90 }))
        .await;
    assert_eq!(preview["error"], "texture_unavailable");
}
