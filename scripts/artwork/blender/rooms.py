"""The sample rooms and the Home banner. Each builder returns its camera."""

from carvings import add_oil_lamp, add_temple
from decor import (
    add_book_row,
    add_book_stack,
    add_bowl,
    add_floor_lamp,
    add_pendant_lamp,
    add_picture,
    add_plant,
    add_round_mirror,
    add_table_lamp,
    add_vase,
)
from furniture import (
    add_bed,
    add_cabinet,
    add_chair,
    add_counter,
    add_faucet,
    add_round_table,
    add_sideboard,
    add_sofa,
    add_stove,
    add_table,
)
from materials import get_fabric, get_metal, get_paint, get_stone, get_wood
from shapes import add_box, add_cylinder, add_pillow, use_transform
from staging import Camera, add_room, add_wall_panels

TEAL = "#3c666a"
MUSTARD = "#c9a258"
TERRACOTTA = "#ad6c50"
CREAM = "#e9e0d0"


def add_bookcase(position):
    with use_transform(position):
        for x in (-0.4, 0.4):
            add_box((x, 0, 0), (0.03, 0.32, 1.95), get_wood())
        for z in (0.55, 0.9, 1.25, 1.6, 1.93):
            add_box((0, 0, z), (0.8, 0.32, 0.025), get_wood())
        add_cabinet((0, 0, 0.08), (0.78, 0.3, 0.47), 2, get_wood())
        for x, z, book_count in [
            (-0.35, 0.575, 11),
            (0.05, 0.925, 9),
            (-0.35, 1.275, 8),
            (0.1, 1.625, 7),
        ]:
            add_book_row((x, -0.03, z), book_count)
        add_vase((-0.2, 0, 0.925), 0.25, get_paint(TERRACOTTA))
        add_bowl((0.2, 0, 1.275), 0.12, get_metal())
        add_vase((-0.2, 0, 1.625), 0.22, get_paint(CREAM))


def furnish_living_room():
    add_wall_panels([-1.55, 1.85], 0.75, "#e6dfd2")
    add_sofa((0.1, 4.78, 0), 3, TEAL, [MUSTARD, MUSTARD, CREAM, TERRACOTTA])
    add_sofa((1.85, 3.85, 0), 1, "#d9cdb9", [TERRACOTTA], turn=-58)
    add_round_table((0, 3.85, 0), 0.45, 0.4, get_stone("statuario"))
    add_book_stack((-0.15, 3.8, 0.4))
    add_vase((0.17, 3.9, 0.4), 0.17, get_metal(), has_foliage=True)
    add_picture((-0.32, 5.28, 1.2), 0.7, 0.95, [TERRACOTTA, CREAM, MUSTARD])
    add_picture((0.52, 5.28, 1.2), 0.7, 0.95, [TEAL, "#a9c0b8", TERRACOTTA])
    add_plant((-1.6, 4.7, 0))
    add_floor_lamp((1.52, 4.95, 0))
    add_bookcase((2.45, 5.1, 0))


def build_living_room():
    add_room("#e6dfd2", "#e3d8c5")
    furnish_living_room()
    return Camera((0.25, 0.55, 1.4), pitch=12, yaw=3)


def build_banner():
    add_room("#e6dfd2", "#e3d8c5").hide_render = True
    for column in range(-3, 4):
        for row in range(7):
            add_box(
                (column * 1.2, row * 0.9, -0.02),
                (1.198, 0.898, 0.02),
                get_stone("black-marquina", 1.3, 0.06),
                0.001,
            )
    furnish_living_room()
    return Camera((0.9, 0.2, 1.2), pitch=10.5, yaw=21, focal_length_pixels=700)


def build_bedroom():
    add_room("#a9b5a4", "#efe9dd")
    add_wall_panels([-1.2, 1.7], 0.7, "#a9b5a4")
    add_bed((0.25, 4.19, 0), TERRACOTTA)
    for x in (-1.05, 1.55):
        add_sideboard((x, 5.03, 0), (0.55, 0.42, 0.56), 2)
        add_table_lamp((x, 5.05, 0.56))
    for x, colors in [
        (-0.35, [CREAM, MUSTARD]),
        (0.25, [TERRACOTTA, CREAM, TEAL]),
        (0.85, [TEAL, CREAM]),
    ]:
        add_picture((x, 5.28, 1.48), 0.5, 0.66, colors)
    add_plant((-1.75, 4.75, 0), 0.9, TERRACOTTA)
    add_sofa((-1.6, 3.55, 0), 1, MUSTARD, [CREAM], turn=55)
    with use_transform((2.7, 4.2, 0), turn=-90):
        add_cabinet((0, 0, 0), (2.1, 0.58, 2.35), 4, get_wood("#a07c58"), 0.45)
    return Camera((0.75, -0.1, 1.4), pitch=12, yaw=8, focal_length_pixels=1080)


def furnish_kitchen():
    add_counter((0.3, 4.98, 0), 3.6, TEAL, get_stone("statuario"))
    add_box((0.3, 5.29, 0.9), (3.6, 0.02, 0.65), get_stone("statuario", 1.8))
    for x in (-0.95, 1.55):
        add_cabinet((x, 5.12, 1.55), (1.1, 0.34, 0.8), 2, get_paint("#f0ece3", 0.4), 0.18)
    steel = get_metal("#c6c8ca", roughness=0.35)
    add_box((0.3, 5.06, 1.62), (0.85, 0.46, 0.07), steel)
    add_box((0.3, 5.16, 1.69), (0.32, 0.28, 1.3), steel)
    add_stove((0.3, 4.95, 0.9))
    add_box((-0.9, 4.93, 0.9), (0.6, 0.38, 0.004), steel, 0.001)
    add_faucet((-0.9, 5.18, 0.9))
    add_vase((-1.35, 5.1, 0.9), 0.18, get_paint(TERRACOTTA), has_foliage=True)
    for index, height in enumerate([0.22, 0.18, 0.14]):
        add_cylinder((1.05 + index * 0.15, 5.15, 0.9), 0.06, height, get_paint(CREAM, 0.3))
        add_cylinder((1.05 + index * 0.15, 5.15, 0.9 + height), 0.062, 0.02, get_wood())
    add_bowl((1.75, 5, 0.9), 0.15, get_wood(), "#8fae3c")
    for z, height in [(0.02, 0.66), (0.69, 1.2)]:
        add_box((2.55, 4.95, z), (0.78, 0.68, height), steel, 0.02)
        add_cylinder((2.24, 4.58, z + 0.2), 0.01, 0.38, steel)
    add_cabinet((2.55, 5, 1.92), (0.86, 0.58, 0.43), 2, get_paint("#f0ece3", 0.4), 0.3)
    add_plant((-1.85, 4.75, 0), 0.75)


def build_kitchen():
    add_room("#ece8e0", "#d9c9a8", window_y=3.5)
    furnish_kitchen()
    with use_transform((1.6, 3.55, 0)):
        add_table((0, 0, 0), (1.4, 0.8, 0.75))
        for x in (-0.32, 0.32):
            add_chair((x, 0.42, 0), 0, "#d9cdb9")
            add_chair((x, -0.4, 0), 180, "#d9cdb9")
            add_pendant_lamp((x, 0, 1.85))
        add_bowl((0, 0, 0.75), 0.17, get_paint(CREAM, 0.3), "#e58f23")
    return Camera((-0.35, 0.3, 1.4), pitch=11, yaw=-7)


def build_lobby():
    add_room("#ebe2d2", "#b98b6c")
    add_box((0.2, 5.29, 0), (1.9, 0.02, 3), get_wood("#5c3b26"))
    for index in range(27):
        add_box((-0.71 + index * 0.07, 5.27, 0), (0.042, 0.04, 3), get_wood("#94643e"), 0.008)
    add_temple((0.2, 4.82, 0), get_stone("makrana-white", roughness=0.3))
    for x in (-0.68, 1.08):
        add_oil_lamp((x, 4.6, 0), 0.85)
        add_pendant_lamp((x, 4.7, 1.95))
    add_sideboard((2.1, 5.06, 0), (1.3, 0.4, 0.8), 4)
    add_round_mirror((2.1, 5.28, 1.55), 0.42)
    add_vase((1.68, 5.05, 0.8), 0.28, get_paint(TEAL, 0.2), has_foliage=True)
    add_bowl((2.15, 5, 0.8), 0.14, get_metal(), "#e58f23")
    add_book_stack((2.5, 5.03, 0.8))
    add_picture((-1.45, 5.28, 1.25), 0.62, 0.85, [TEAL, CREAM, TERRACOTTA])
    add_plant((-1.4, 4.85, 0), 0.72)
    add_plant((2.6, 4.15, 0), 0.95, TERRACOTTA)
    with use_transform((-1.8, 3.85, 0), turn=90):
        add_table((0, 0, 0), (1.25, 0.48, 0.38))
        add_box((0, 0, 0.38), (1.22, 0.46, 0.09), get_fabric(TEAL), 0.04)
        add_pillow((0.35, 0.1, 0.46), (0.4, 0.15, 0.36), get_fabric(MUSTARD))
    return Camera((0.1, 0.45, 1.4), pitch=11, yaw=-2)


ROOM_BUILDERS = {
    "living-room": build_living_room,
    "bedroom": build_bedroom,
    "kitchen": build_kitchen,
    "lobby": build_lobby,
}
