"""Renders scenes with Cycles into .cache/renders, for encodeRenders.mjs to compress."""

import argparse
import json
import random
from pathlib import Path

import bpy

from materials import create_mask_material
from products import PRODUCT_BUILDERS
from rooms import ROOM_BUILDERS, build_banner
from staging import add_camera

OUTPUT_DIRECTORY = Path(__file__).parents[3] / ".cache/renders"

# Scene id to (builder, resolution, samples per pixel).
SCENES = {
    **{name: (builder, (1280, 960), 12) for name, builder in ROOM_BUILDERS.items()},
    **{name: (builder, (1024, 1024), 6) for name, builder in PRODUCT_BUILDERS.items()},
    "banner": (build_banner, (900, 420), 16),
}


def configure_renderer(scene, resolution, sample_count, percentage):
    scene.render.engine = "CYCLES"
    scene.render.resolution_x, scene.render.resolution_y = resolution
    scene.render.resolution_percentage = percentage
    scene.render.image_settings.color_mode = "RGB"
    scene.render.dither_intensity = 0
    scene.view_settings.view_transform = "Khronos PBR Neutral"
    scene.view_settings.exposure = -0.2
    scene.cycles.samples = sample_count
    scene.cycles.max_bounces = 5
    scene.cycles.use_light_tree = False
    scene.cycles.filter_width = 1.2
    scene.cycles.caustics_reflective = False
    scene.cycles.sample_clamp_indirect = 4
    scene.cycles.use_denoising = True
    scene.cycles.denoising_prefilter = "FAST"
    bpy.context.view_layer.material_override = None


def configure_mask_renderer(scene):
    scene.render.image_settings.color_mode = "BW"
    scene.view_settings.view_transform = "Raw"
    scene.view_settings.exposure = 0
    scene.cycles.samples = 4
    scene.cycles.max_bounces = 0
    scene.cycles.use_denoising = False
    bpy.context.view_layer.material_override = create_mask_material()
    for scene_object in scene.objects:
        scene_object.hide_render = scene_object.type == "LIGHT"


def render_image(scene, file_name):
    scene.render.filepath = str(OUTPUT_DIRECTORY / file_name)
    bpy.ops.render.render(write_still=True)


def write_camera(scene_id, camera):
    description = {
        "focalLengthPixels": camera.focal_length_pixels,
        "pitchDegrees": camera.pitch,
        "yawDegrees": camera.yaw,
        "rollDegrees": 0,
        "heightMeters": camera.position[2],
    }
    (OUTPUT_DIRECTORY / f"{scene_id}.json").write_text(json.dumps(description))


def render_scene(scene_id, percentage):
    build_scene, resolution, sample_count = SCENES[scene_id]
    scene = bpy.context.scene
    bpy.data.batch_remove(list(bpy.data.objects))
    scene.world = None
    random.seed(scene_id)
    camera = build_scene()
    add_camera(camera, resolution[0])
    configure_renderer(scene, resolution, sample_count, percentage)
    render_image(scene, f"{scene_id}.png")
    if scene_id in ROOM_BUILDERS:
        configure_mask_renderer(scene)
        render_image(scene, f"{scene_id}_mask.png")
        write_camera(scene_id, camera)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("scene_ids", nargs="*", default=list(SCENES))
    parser.add_argument("--percentage", type=int, default=100, help="resolution scale for drafts")
    arguments = parser.parse_args()
    for requested_id in arguments.scene_ids:
        render_scene(requested_id, arguments.percentage)
