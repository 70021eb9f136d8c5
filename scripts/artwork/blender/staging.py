"""Cameras, lights and the empty room shared by the sample rooms."""

import math
from typing import NamedTuple

import bpy
from mathutils import Vector

from decor import add_curtain
from materials import get_glow, get_metal, get_paint, parse_color
from shapes import add_box, add_tube, use_transform

LEFT_WALL_X = -2.3
RIGHT_WALL_X = 3.0
BACK_WALL_Y = 5.3
CEILING_Z = 3.0
SENSOR_WIDTH_MM = 36


class Camera(NamedTuple):
    """`pitch` is degrees below the horizon; `yaw` is degrees to the left of +Y."""

    position: tuple
    pitch: float
    yaw: float
    focal_length_pixels: float = 1000


def add_camera(camera, image_width):
    bpy.ops.object.camera_add(
        location=camera.position,
        rotation=(math.radians(90 - camera.pitch), 0, math.radians(camera.yaw)),
    )
    bpy.context.object.data.sensor_width = SENSOR_WIDTH_MM
    bpy.context.object.data.lens = camera.focal_length_pixels * SENSOR_WIDTH_MM / image_width
    bpy.context.scene.camera = bpy.context.object


def add_area_light(position, target, size, watts, color="#ffffff"):
    direction = Vector(target) - Vector(position)
    bpy.ops.object.light_add(
        type="AREA", location=position, rotation=direction.to_track_quat("-Z", "Y").to_euler()
    )
    light = bpy.context.object
    light.visible_camera = False
    light.data.size = size
    light.data.energy = watts
    light.data.color = parse_color(color)[:3]
    return light


def add_daylight():
    world = bpy.data.worlds.new("sky")
    world.use_nodes = True
    world.node_tree.nodes["Background"].inputs["Color"].default_value = parse_color("#c2cedb")
    bpy.context.scene.world = world
    bpy.ops.object.light_add(type="SUN", rotation=(math.radians(48), 0, math.radians(-58)))
    bpy.context.object.data.energy = 4.4
    bpy.context.object.data.angle = math.radians(9)
    bpy.context.object.data.color = parse_color("#fff4e4")[:3]


def add_window(center_y, curtain_color):
    with use_transform((LEFT_WALL_X, center_y, 0), turn=90):
        add_box((0, 0, 0.55), (1.9, 0.02, 1.9), get_glow("#edf5fb", 1.3))
        for x in (-0.95, -0.32, 0.32, 0.95):
            add_box((x, -0.01, 0.55), (0.05, 0.05, 1.9), get_paint("#f4f2ee"))
        for z, depth in [(0.52, 0.16), (1.9, 0.06), (2.43, 0.08)]:
            add_box((0, -0.01, z), (1.98, depth, 0.045), get_paint("#f4f2ee"))
        add_tube([(-1.35, -0.15, 2.66), (1.35, -0.15, 2.66)], 0.012, get_metal())
        for x in (-1.02, 1.02):
            add_curtain((x, -0.15, 0.03), 0.55, 2.62, curtain_color)
    add_area_light(
        (LEFT_WALL_X + 0.25, center_y - 0.15, 1.55), (2, center_y - 0.15, 1.2), 1.6, 66, "#f4f8ff"
    )


def add_room(back_wall_color, curtain_color, window_y=3.8):
    """Returns the floor, whose `pass_index` marks it in the mask."""
    wall = get_paint("#ece8e0", 0.9)
    skirting = get_paint("#f6f4ef")
    add_box((0, BACK_WALL_Y + 0.05, 0), (8, 0.1, CEILING_Z), get_paint(back_wall_color, 0.9))
    add_box((0, BACK_WALL_Y, 0), (8, 0.03, 0.1), skirting)
    add_box((0, -1.5, 0), (8, 0.1, CEILING_Z), wall)
    for x in (LEFT_WALL_X - 0.05, RIGHT_WALL_X + 0.05):
        add_box((x, 2, 0), (0.1, 8, CEILING_Z), wall)
        add_box((x, 2, 0), (0.13, 8, 0.1), skirting)
    add_box((0, 2, CEILING_Z), (8, 8, 0.1), get_paint("#f6f5f2", 0.9))
    add_window(window_y, curtain_color)
    add_area_light((-0.6, -0.4, 2), (0.6, 5, 1.2), 2, 52, "#f7faff").visible_glossy = False
    add_area_light((0.6, 3, 2.95), (0.6, 3, 0), 2.6, 20).visible_glossy = False
    floor = add_box((0, 2, -0.1), (8, 8, 0.1), get_paint("#c6c1b9", 0.85))
    floor.pass_index = 1
    return floor


def add_wall_panels(center_xs, width, color):
    for x in center_xs:
        for z, height in [(0.22, 0.62), (0.98, 1.7)]:
            with use_transform((x, BACK_WALL_Y, z)):
                for side in (-1, 1):
                    add_box((side * width / 2, 0, 0), (0.025, 0.03, height), get_paint(color))
                for rail_z in (-0.025, height):
                    add_box((0, 0, rail_z), (width + 0.025, 0.03, 0.025), get_paint(color))
