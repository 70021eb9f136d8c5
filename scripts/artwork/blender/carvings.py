"""Carved stonework: a home temple, a tiered fountain and a brass oil lamp."""

from materials import get_glow, get_metal
from shapes import (
    add_box,
    add_lathe,
    add_sphere,
    add_tube,
    get_arc_points,
    get_corners,
    use_transform,
)

PILLAR_PROFILE = [
    (0.06, 0),
    (0.06, 0.04),
    (0.04, 0.06),
    (0.055, 0.1),
    (0.058, 0.14),
    (0.035, 0.19),
    (0.046, 0.21),
    (0.034, 0.23),
    (0.028, 0.56),
    (0.044, 0.58),
    (0.03, 0.6),
    (0.05, 0.65),
    (0.062, 0.7),
]
DOME_PROFILE = [
    (1, 0),
    (1, 0.12),
    (0.82, 0.16),
    (0.95, 0.35),
    (1, 0.55),
    (0.95, 0.78),
    (0.78, 1.02),
    (0.5, 1.22),
    (0.22, 1.38),
    (0.1, 1.52),
]
FINIAL_PROFILE = [
    (0.2, 1.46),
    (0.07, 1.56),
    (0.17, 1.66),
    (0.17, 1.74),
    (0.05, 1.84),
    (0.1, 1.92),
    (0.03, 2),
    (0, 2.25),
]
BASIN_PROFILE = [
    (0.42, 0),
    (0.4, 0.06),
    (0.2, 0.14),
    (0.14, 0.26),
    (0.22, 0.38),
    (0.23, 0.46),
    (0.13, 0.58),
    (0.2, 0.64),
    (0.55, 0.7),
    (0.82, 0.82),
    (0.94, 0.96),
    (1, 1),
    (0.9, 1),
    (0.75, 0.9),
    (0, 0.86),
]


def add_oil_lamp(position, height):
    with use_transform(position, scale=height):
        profile = [
            (0.18, 0),
            (0.16, 0.04),
            (0.04, 0.12),
            (0.025, 0.3),
            (0.06, 0.35),
            (0.025, 0.4),
            (0.02, 0.6),
            (0.05, 0.65),
            (0.02, 0.7),
            (0.04, 0.8),
            (0.15, 0.85),
            (0.16, 0.88),
            (0, 0.86),
        ]
        add_lathe((0, 0, 0), profile, get_metal())
        add_lathe((0, 0, 0.87), [(0.008, 0), (0.024, 0.04), (0, 0.13)], get_glow("#ffb347", 4))


def add_dome(position, radius, stone):
    with use_transform(position, scale=radius):
        add_lathe((0, 0, 0), DOME_PROFILE, stone, flute_count=20)
        add_lathe((0, 0, 0), FINIAL_PROFILE, get_metal())


def add_bead_row(y, z, width, material):
    bead_count = round(width / 0.04)
    for index in range(bead_count):
        add_sphere(((index + 0.5) * width / bead_count - width / 2, y, z), 0.015, material)


def add_rosette(center, radius, material):
    add_tube(get_arc_points(center, radius), radius * 0.08, material)
    for x, y, z in get_arc_points(center, radius * 0.46)[:-1:5]:
        add_tube(get_arc_points((x, y, z), radius * 0.46), radius * 0.05, material)


def add_temple_base(stone):
    for width, z, height in [
        (1.16, 0, 0.06),
        (1.08, 0.06, 0.04),
        (1, 0.1, 0.34),
        (1.08, 0.44, 0.04),
        (1.16, 0.48, 0.04),
    ]:
        add_box((0, 0, z), (width, width - 0.42, height), stone, 0.012)
    for x in (-0.32, 0, 0.32):
        add_rosette((x, -0.29, 0.27), 0.125, stone)
    add_bead_row(-0.335, 0.445, 1.06, get_metal())


def add_temple_roof(stone):
    for width, z, height in [
        (1.04, 0, 0.08),
        (1.26, 0.08, 0.03),
        (1.1, 0.11, 0.04),
        (1, 0.15, 0.05),
    ]:
        add_box((0, 0, z), (width, width - 0.42, height), stone, 0.01)
    add_bead_row(-0.315, 0.01, 1.02, get_metal())
    add_dome((0, 0, 0.2), 0.24, stone)
    for x, y in get_corners(0.78, 0.36):
        add_dome((x, y, 0.2), 0.1, stone)


def add_temple(position, stone):
    with use_transform(position):
        add_temple_base(stone)
        for x, y in get_corners(0.9, 0.48):
            add_lathe((x, y, 0.52), PILLAR_PROFILE, stone, flute_count=12)
        add_box((0, 0.27, 0.52), (0.9, 0.03, 0.7), stone)
        add_rosette((0, 0.25, 0.9), 0.22, get_metal())
        for index in range(7):
            offset = index - 3
            add_tube(
                get_arc_points((offset * 0.12, -0.25, 1.15 - offset**2 * 0.011), 0.062, -10, 190),
                0.014,
                stone,
            )
        add_box((0, 0.08, 0.52), (0.5, 0.28, 0.06), stone, 0.012)
        add_lathe(
            (0, 0.06, 0.58),
            [(0.04, 0), (0.075, 0.04), (0.08, 0.08), (0.06, 0.12), (0.035, 0.14), (0.055, 0.17)],
            get_metal(),
        )
        for x in (-0.29, 0.29):
            add_oil_lamp((x, -0.14, 0.52), 0.24)
        with use_transform((0, 0, 1.22)):
            add_temple_roof(stone)


def add_fountain(position, stone):
    with use_transform(position):
        pool_profile = [
            (0.98, 0),
            (0.98, 0.05),
            (0.9, 0.08),
            (0.96, 0.16),
            (0.93, 0.23),
            (1, 0.26),
            (1, 0.3),
            (0.84, 0.3),
            (0.82, 0.1),
            (0, 0.1),
        ]
        add_lathe((0, 0, 0), pool_profile, stone, flute_count=24)
        add_lathe((0, 0, 0.24), [(0.9, 0), (0, 0)], get_metal("#5f9396", roughness=0.05))
        for z, radius in [(0.2, 0.64), (0.75, 0.44), (1.12, 0.27)]:
            with use_transform((0, 0, z), scale=radius):
                add_lathe((0, 0, 0), BASIN_PROFILE, stone, flute_count=20)
        with use_transform((0, 0, 1.35), scale=0.13):
            add_lathe((0, 0, 0), DOME_PROFILE, stone, flute_count=10)
