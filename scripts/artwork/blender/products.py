"""Seed pictures for the categories that are not flat slabs. Each builder returns its camera."""

import random
from functools import partial

from mathutils import Vector, noise

from carvings import add_fountain, add_oil_lamp, add_temple
from decor import add_bowl, add_plant, add_round_mirror, add_vase
from furniture import add_counter, add_faucet, add_stove
from materials import get_metal, get_paint, get_stone, get_wood
from shapes import add_box, add_surface, use_transform
from staging import Camera, add_daylight


def add_backdrop(wall_color, wall_y=0.35):
    add_daylight()
    add_box((0, 0, -0.1), (30, 30, 0.1), get_stone("kandla-grey", 2, 0.7))
    add_box((0, wall_y + 0.05, 0), (30, 0.1, 6), get_paint(wall_color, 0.9))


def build_cladding(slug, course_height, max_projection):
    add_backdrop("#2b2825", wall_y=0.02)
    for course in range(round(1.7 / course_height)):
        x = -1.3 - random.random() * 0.3
        while x < 1.8:
            width = course_height * random.uniform(2.5, 6)
            size = (
                width - 0.004,
                0.02 + random.random() * max_projection * 2,
                course_height - 0.004,
            )
            add_box(
                (x + width / 2, 0, course * course_height),
                size,
                get_stone(slug, 0.9, 0.7, 0.008),
                0.004,
            )
            x += width
    add_plant((0.52, -0.3, 0), 0.55)
    return Camera((-0.6, -2.1, 0.85), pitch=2, yaw=-19, focal_length_pixels=1500)


def build_kitchen_countertop():
    add_backdrop("#ece8e0")
    add_counter((0, 0, 0), 2, "#e9e3d6", get_stone("black-galaxy", 0.6, 0.08))
    add_box((0, 0.32, 0.9), (2.03, 0.03, 0.12), get_stone("black-galaxy", 0.6, 0.08))
    add_stove((-0.35, 0, 0.9))
    add_bowl((0.38, -0.08, 0.9), 0.14, get_wood(), "#e58f23")
    add_vase((0.72, 0.14, 0.9), 0.2, get_paint("#3c666a", 0.2), has_foliage=True)
    return Camera((1.45, -1.55, 1.7), pitch=22, yaw=37, focal_length_pixels=1450)


def build_vanity_countertop():
    add_backdrop("#d9d2c4")
    add_counter((0, 0, 0), 1.1, "#3c666a", get_stone("statuario", 0.9, 0.08))
    add_box((0, 0.32, 0.9), (1.13, 0.03, 0.2), get_stone("statuario", 0.9, 0.08))
    add_bowl((-0.05, -0.04, 0.9), 0.21, get_paint("#f5f5f3", 0.1))
    add_faucet((0.08, 0.19, 0.9))
    add_vase((0.42, 0.14, 0.9), 0.15, get_metal(), has_foliage=True)
    add_round_mirror((0, 0.33, 1.62), 0.36)
    return Camera((0.8, -1.6, 1.65), pitch=21, yaw=26, focal_length_pixels=1450)


def add_quarry_block(position, size, stone):
    """Adds a subdivided cube whose faces are displaced like split rock."""
    seed_offset = Vector(position) * 7

    def get_point(axis, side, u, v):
        coordinates = [u - 0.5, v - 0.5]
        coordinates.insert(axis, side / 2)
        point = Vector(coordinates) * Vector(size)
        displacement = noise.turbulence_vector(point * 1.6 + seed_offset, 5, False) * 0.035
        return point + displacement + Vector((0, 0, size[2] / 2))

    for axis in range(3):
        for side in (-1, 1):
            add_surface(position, partial(get_point, axis, side), 48, 48, stone).data.shade_flat()


def build_blocks(slug, texture_size):
    add_daylight()
    add_box((0, 0, -0.1), (400, 400, 0.1), get_stone("dholpur-beige", 5, 0.95, 0.02))
    stone = get_stone(slug, texture_size, 0.75)
    for x, y, level_count in [
        (0, 0, 1),
        (-3.1, 3, 2),
        (-0.2, 3.6, 2),
        (2.7, 3.4, 1),
        (-6, 3.2, 1),
        (-3, 7, 2),
        (-6.2, 7, 2),
    ]:
        for level in range(level_count):
            with use_transform((x, y, level * 1.56), turn=random.uniform(-5, 5)):
                for beam_x in (-0.8, 0.8):
                    add_box((beam_x, 0, 0), (0.16, 1.8, 0.16), get_wood())
                add_quarry_block((random.uniform(-0.1, 0.1), 0, 0.14), (2.5, 1.5, 1.42), stone)
    return Camera((3.4, -4.9, 2.4), pitch=12, yaw=33, focal_length_pixels=1450)


def build_temple():
    add_backdrop("#245359", wall_y=0.5)
    add_temple((0, 0, 0), get_stone("makrana-white", roughness=0.3))
    for x in (-0.85, 0.85):
        add_oil_lamp((x, -0.15, 0), 0.8)
    return Camera((0.9, -4.4, 1.3), pitch=3.8, yaw=11.5, focal_length_pixels=1480)


def build_fountain():
    add_backdrop("#e9e0d0", wall_y=1.8)
    add_fountain((0, 0, 0), get_stone("jodhpur-pink", 1, 0.8))
    for x in (-1.35, 1.35):
        add_plant((x, 1.2, 0))
    return Camera((0, -4.2, 1.9), pitch=15, yaw=0, focal_length_pixels=1600)


PRODUCT_BUILDERS = {
    "tiles-cladding-1": partial(build_cladding, "indian-autumn", 0.055, 0.025),
    "tiles-cladding-2": partial(build_cladding, "teakwood", 0.11, 0.01),
    "countertops-1": build_vanity_countertop,
    "countertops-2": build_kitchen_countertop,
    "blocks-1": partial(build_blocks, "morwad-white", 2.6),
    "blocks-2": partial(build_blocks, "rosy-pink", 1.3),
    "carvings-temples-1": build_temple,
    "carvings-temples-2": build_fountain,
}
