"""Plants, lamps and ornaments. Wall-mounted items face -Y."""

import math
import random

from materials import get_fabric, get_glow, get_metal, get_paint, get_wood
from shapes import (
    add_box,
    add_cylinder,
    add_lathe,
    add_sphere,
    add_surface,
    add_tube,
    get_arc_points,
    use_transform,
)

LEAF_COLORS = ["#3c6b35", "#4f7f3b", "#2f5a30", "#628c42"]
BOOK_COLORS = ["#27585e", "#e6dcc8", "#b5603c", "#cfa24a", "#3b3f47", "#f0ece4"]
VASE_PROFILE = [
    (0, 0),
    (0.16, 0),
    (0.25, 0.12),
    (0.31, 0.3),
    (0.32, 0.45),
    (0.27, 0.62),
    (0.17, 0.76),
    (0.11, 0.85),
    (0.1, 0.93),
    (0.13, 1),
    (0.08, 0.96),
]


def add_leaf(position, length, width, turn, tilt):
    def get_point(u, v):
        x = (u - 0.5) * width * max(0, math.sin(math.pi * v)) ** 0.7
        return x, v * length, abs(x) * 0.45 - 0.3 * length * v * v

    with use_transform(position, turn, tilt):
        add_surface((0, 0, 0), get_point, 2, 7, get_paint(random.choice(LEAF_COLORS), 0.35))


def add_foliage(position, height, stem_count, leaf_length):
    for stem_index in range(stem_count):
        length = height * random.uniform(0.55, 1)
        lean = height * random.uniform(0.08, 0.3)
        points = [(0, lean * (step / 12) ** 2, length * step / 12) for step in range(13)]
        with use_transform(position, turn=stem_index * 137.5):
            add_tube(points, height * 0.005, get_paint("#55502f"))
            for index, point in enumerate(points[4:]):
                size = leaf_length * random.uniform(0.7, 1.1)
                add_leaf(point, size, size * 0.52, index * 137.5, random.uniform(5, 60))


def add_plant(position, scale=1, pot_color="#e9e3d8"):
    with use_transform(position, scale=scale):
        profile = [(0, 0), (0.14, 0), (0.18, 0.1), (0.2, 0.4), (0.185, 0.4), (0.18, 0.35)]
        add_lathe((0, 0, 0), profile, get_paint(pot_color))
        add_cylinder((0, 0, 0.33), 0.18, 0.03, get_paint("#33261d"))
        add_foliage((0, 0, 0.35), 1.35, 9, 0.26)


def add_vase(position, height, material, has_foliage=False):
    with use_transform(position, scale=height):
        add_lathe((0, 0, 0), VASE_PROFILE, material)
        if has_foliage:
            add_foliage((0, 0, 0.6), 1.6, 5, 0.3)


def add_bowl(position, radius, material, fruit_color=None):
    with use_transform(position, scale=radius):
        profile = [
            (0, 0),
            (0.45, 0),
            (0.75, 0.15),
            (0.93, 0.35),
            (1, 0.55),
            (0.95, 0.55),
            (0.87, 0.36),
            (0.68, 0.19),
            (0, 0.1),
        ]
        add_lathe((0, 0, 0), profile, material)
        if fruit_color:
            for fruit_position in [
                (-0.4, -0.2, 0.22),
                (0.3, -0.35, 0.22),
                (0.1, 0.4, 0.22),
                (0, 0, 0.5),
            ]:
                add_sphere(fruit_position, 0.29, get_paint(fruit_color, 0.4))


def add_book_stack(position, book_count=3):
    for index in range(book_count):
        with use_transform(position, turn=random.uniform(-12, 12)):
            add_box(
                (0, 0, index * 0.03),
                (0.27 - index * 0.02, 0.19, 0.029),
                get_paint(random.choice(BOOK_COLORS)),
                0.003,
            )


def add_book_row(position, book_count):
    with use_transform(position):
        for index in range(book_count):
            add_box(
                (index * 0.036, 0, 0),
                (0.034, 0.17, random.uniform(0.19, 0.26)),
                get_paint(random.choice(BOOK_COLORS)),
                0.003,
            )


def add_lampshade(position, radius):
    add_lathe(position, [(radius, 0), (radius * 0.72, radius * 1.35)], get_glow("#ffe6bd", 0.55))


def add_table_lamp(position):
    with use_transform(position):
        add_vase((0, 0, 0), 0.3, get_paint("#e8e0d2", 0.25))
        add_lampshade((0, 0, 0.3), 0.17)


def add_floor_lamp(position):
    with use_transform(position):
        add_cylinder((0, 0, 0), 0.15, 0.025, get_metal())
        add_cylinder((0, 0, 0), 0.012, 1.45, get_metal())
        add_lampshade((0, 0, 1.38), 0.23)


def add_pendant_lamp(position):
    with use_transform(position):
        add_tube([(0, 0, 0.17), (0, 0, 1.5)], 0.004, get_paint("#222222"))
        add_lathe(
            (0, 0, 0),
            [(0.17, 0), (0.16, 0.06), (0.125, 0.12), (0.07, 0.16), (0.025, 0.175), (0.02, 0.23)],
            get_metal(),
        )
        add_sphere((0, 0, -0.04), 0.05, get_glow("#ffe6bd", 3))


def add_picture(position, width, height, colors):
    """Adds a framed print of concentric arches under a disc."""
    with use_transform(position):
        add_box((0, 0, 0), (width, 0.04, height), get_wood())
        add_box((0, -0.004, 0.02), (width - 0.04, 0.04, height - 0.04), get_paint("#f7f3ea"), 0.001)
        for index, color in enumerate(colors):
            radius = width * (0.32 - index * 0.085)
            y = -0.026 - index * 0.002
            add_box(
                (0, y, height * 0.15), (radius * 2, 0.001, height * 0.3), get_paint(color), 0.0001
            )
            with use_transform((0, y, height * 0.45), tilt=90):
                add_cylinder((0, 0, 0), radius, 0.001, get_paint(color))
        with use_transform((width * 0.2, -0.026, height * 0.8), tilt=90):
            add_cylinder((0, 0, 0), width * 0.08, 0.001, get_paint(colors[-1]))


def add_round_mirror(center, radius):
    add_tube(get_arc_points(center, radius), 0.016, get_metal())
    with use_transform(center, tilt=90):
        add_cylinder((0, 0, 0), radius, 0.004, get_metal("#e4e8ea", roughness=0.02))


def add_curtain(position, width, height, color):
    phase = random.uniform(0, math.tau)

    def get_point(u, v):
        angle = u * width * 52 + (1 - v) * 1.3 * math.sin(u * 11 + phase)
        return (u - 0.5) * width, math.sin(angle) * (0.05 - 0.02 * v), v * height

    add_surface(position, get_point, 90, 8, get_fabric(color))
