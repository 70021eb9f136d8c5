"""Furniture that faces -Y before `turn` degrees are applied."""

from materials import get_fabric, get_metal, get_paint, get_wood
from shapes import (
    add_box,
    add_cylinder,
    add_lathe,
    add_pillow,
    add_tube,
    get_arc_points,
    get_corners,
    use_transform,
)


def add_legs(width, depth, height, radius=0.025):
    for x, y in get_corners(width, depth):
        add_lathe((x, y, 0), [(radius * 0.55, 0), (radius, height)], get_wood())


def add_sofa(position, seat_count, color, pillow_colors, turn=0):
    fabric = get_fabric(color)
    seat_width = 0.66
    width = seat_count * seat_width
    with use_transform(position, turn):
        add_legs(width + 0.12, 0.66, 0.17, 0.03)
        add_box((0, 0, 0.16), (width + 0.2, 0.82, 0.14), fabric, 0.03)
        add_box((0, 0.36, 0.18), (width + 0.2, 0.14, 0.6), fabric, 0.05)
        for side in (-1, 1):
            add_box((side * (width / 2 + 0.07), 0, 0.16), (0.15, 0.86, 0.46), fabric, 0.06)
        for index in range(seat_count):
            x = (index + 0.5) * seat_width - width / 2
            add_box((x, -0.08, 0.3), (seat_width - 0.005, 0.72, 0.16), fabric, 0.055)
            with use_transform((x, 0.19, 0.44), tilt=-11):
                add_box((0, 0, 0), (seat_width - 0.01, 0.18, 0.44), fabric, 0.075)
        for index, pillow_color in enumerate(pillow_colors):
            side, rank = (-1, 1)[index % 2], index // 2
            x = side * (width / 2 - 0.24 - rank * 0.27)
            with use_transform((x, -0.02 - rank * 0.08, 0.45), turn=side * -12):
                add_pillow(
                    (0, 0, 0),
                    (0.44 - rank * 0.07, 0.17, 0.42 - rank * 0.08),
                    get_fabric(pillow_color),
                    -22,
                )


def add_round_table(position, radius, height, top_material):
    with use_transform(position):
        add_legs(radius * 1.1, radius * 1.1, height - 0.03)
        add_cylinder((0, 0, height - 0.06), radius * 0.88, 0.035, get_wood())
        add_cylinder((0, 0, height - 0.025), radius, 0.025, top_material)


def add_table(position, size):
    width, depth, height = size
    with use_transform(position):
        add_legs(width - 0.16, depth - 0.14, height - 0.03, 0.035)
        add_box((0, 0, height - 0.1), (width - 0.16, depth - 0.14, 0.07), get_wood())
        add_box((0, 0, height - 0.035), (width, depth, 0.035), get_wood(), 0.012)


def add_chair(position, turn, color):
    with use_transform(position, turn):
        add_legs(0.37, 0.36, 0.42, 0.021)
        add_box((0, 0, 0.39), (0.42, 0.41, 0.035), get_wood())
        add_box((0, 0, 0.42), (0.45, 0.44, 0.06), get_fabric(color), 0.028)
        with use_transform((0, 0.19, 0.42), tilt=-9):
            for x in (-0.18, 0.18):
                add_cylinder((x, 0, 0), 0.015, 0.38, get_wood())
            add_box((0, -0.015, 0.2), (0.45, 0.055, 0.25), get_fabric(color), 0.026)


def add_cabinet(position, size, door_count, material, handle_height=0.75):
    """`handle_height` is a fraction of the cabinet's height."""
    width, depth, height = size
    door_width = width / door_count
    with use_transform(position):
        add_box((0, 0, 0), size, material)
        for index in range(door_count):
            x = (index + 0.5) * door_width - width / 2
            add_box(
                (x, -depth / 2 - 0.01, 0.008), (door_width - 0.01, 0.02, height - 0.016), material
            )
            handle_x = x + (door_width / 2 - 0.05) * (1, -1)[index % 2]
            add_cylinder(
                (handle_x, -depth / 2 - 0.04, height * handle_height - 0.06),
                0.007,
                0.13,
                get_metal(),
            )


def add_sideboard(position, size, door_count):
    width, depth, height = size
    with use_transform(position):
        add_legs(width - 0.1, depth - 0.1, 0.2)
        add_cabinet((0, 0, 0.2), (width, depth, height - 0.2), door_count, get_wood(), 0.6)


def add_bed(position, accent_color):
    linen = get_fabric("#f1eee7")
    with use_transform(position):
        add_legs(1.6, 1.85, 0.15, 0.04)
        add_box((0, 0, 0.14), (1.8, 2.05, 0.16), get_wood(), 0.02)
        add_box((0, 0, 0.28), (1.7, 1.98, 0.25), linen, 0.07)
        add_box((0, -0.28, 0.27), (1.84, 1.52, 0.31), linen, 0.11)
        add_box((0, 0.33, 0.33), (1.87, 0.34, 0.28), linen, 0.1)
        add_box((0, -0.58, 0.22), (1.88, 0.6, 0.375), get_fabric(accent_color), 0.11)
        for index in range(8):
            add_box(
                ((index - 3.5) * 0.24, 1.04, 0.2), (0.24, 0.11, 1.05), get_fabric("#c8b59c"), 0.045
            )
        for side in (-1, 1):
            add_pillow((side * 0.42, 0.76, 0.52), (0.74, 0.22, 0.48), linen, -25)
            add_pillow((side * 0.3, 0.55, 0.55), (0.46, 0.17, 0.38), get_fabric(accent_color), -25)
        add_pillow((0, 0.38, 0.59), (0.44, 0.14, 0.26), get_fabric("#c9a258"), -25)


def add_faucet(position):
    with use_transform(position, turn=55):
        add_cylinder((0, 0, 0), 0.025, 0.05, get_metal())
        add_tube([(0, 0, 0), *get_arc_points((-0.09, 0, 0.26), 0.09, 0, 190)], 0.012, get_metal())


def add_counter(position, width, color, top_material):
    """The top surface is 0.9 m high."""
    with use_transform(position):
        add_box((0, 0.03, 0), (width - 0.02, 0.52, 0.1), get_paint("#2b2b2b"))
        add_cabinet((0, 0, 0.1), (width, 0.58, 0.76), round(width / 0.5), get_paint(color, 0.4))
        add_box((0, -0.02, 0.86), (width + 0.03, 0.66, 0.04), top_material, 0.01)


def add_stove(position):
    with use_transform(position):
        add_box((0, 0, 0), (0.7, 0.45, 0.015), get_paint("#111111", 0.1))
        for x in (-0.18, 0.18):
            add_cylinder((x, 0, 0.015), 0.085, 0.025, get_paint("#222222"))
        profile = [
            (0.1, 0),
            (0.115, 0.02),
            (0.115, 0.13),
            (0.122, 0.135),
            (0.07, 0.16),
            (0.012, 0.165),
            (0.02, 0.19),
            (0, 0.195),
        ]
        add_lathe((-0.18, 0, 0.04), profile, get_metal("#d08a5e"))
