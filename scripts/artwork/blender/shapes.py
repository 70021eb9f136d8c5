"""Mesh primitives in metres. Z is up, and a position is the centre of a shape's base."""

import math
from contextlib import contextmanager
from itertools import product

import bpy
from mathutils import Matrix, Vector

BOX_FACES = [(0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3)]

transform_stack = [Matrix.Identity(4)]


@contextmanager
def use_transform(position, turn=0, tilt=0, scale=1):
    """Applies to shapes added in the block. `turn` is degrees about Z, `tilt` about X."""
    rotation = Matrix.Rotation(math.radians(turn), 4, "Z") @ Matrix.Rotation(
        math.radians(tilt), 4, "X"
    )
    transform_stack.append(
        transform_stack[-1] @ Matrix.Translation(position) @ rotation @ Matrix.Scale(scale, 4)
    )
    yield
    transform_stack.pop()


def add_mesh(position, vertices, faces, material):
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata(vertices, [], faces)
    mesh.materials.append(material)
    mesh.shade_smooth()
    shape = bpy.data.objects.new("shape", mesh)
    shape.matrix_world = transform_stack[-1] @ Matrix.Translation(position)
    bpy.context.collection.objects.link(shape)
    return shape


def add_box(position, size, material, bevel=0.005):
    width, depth, height = size
    vertices = list(product((-width / 2, width / 2), (-depth / 2, depth / 2), (0, height)))
    box = add_mesh(position, vertices, BOX_FACES, material)
    modifier = box.modifiers.new("bevel", "BEVEL")
    modifier.width = bevel
    modifier.segments = 5 if bevel > 0.015 else 2
    modifier.harden_normals = True
    return box


def add_surface(position, get_point, column_count, row_count, material):
    """Adds the parametric surface `get_point(u, v)` for u and v in [0, 1]."""
    vertices = [
        get_point(column / column_count, row / row_count)
        for row in range(row_count + 1)
        for column in range(column_count + 1)
    ]
    stride = column_count + 1
    corners = [row * stride + column for row in range(row_count) for column in range(column_count)]
    faces = [(index, index + 1, index + stride + 1, index + stride) for index in corners]
    return add_mesh(position, vertices, faces, material)


def add_lathe(position, profile, material, flute_count=0):
    """Revolves `profile`, a list of (radius, height), about Z."""

    def get_point(u, v):
        radius, height = profile[round(v * (len(profile) - 1))]
        radius *= 1 + 0.09 * abs(math.sin(u * math.pi * flute_count))
        return radius * math.cos(u * math.tau), radius * math.sin(u * math.tau), height

    lathe = add_surface(position, get_point, max(32, flute_count * 6), len(profile) - 1, material)
    lathe.data.set_sharp_from_angle(angle=math.radians(42))
    return lathe


def add_cylinder(position, radius, height, material):
    return add_lathe(position, [(0, 0), (radius, 0), (radius, height), (0, height)], material)


def add_sphere(position, radius, material):
    angles = [math.pi * step / 12 for step in range(13)]
    profile = [(radius * math.sin(angle), radius * (1 - math.cos(angle))) for angle in angles]
    return add_lathe(position, profile, material)


def add_tube(points, radius, material):
    curve = bpy.data.curves.new("tube", "CURVE")
    curve.dimensions = "3D"
    curve.bevel_depth = radius
    curve.use_fill_caps = True
    curve.materials.append(material)
    spline = curve.splines.new("POLY")
    spline.points.add(len(points) - 1)
    for spline_point, point in zip(spline.points, points):
        spline_point.co = Vector(point).to_4d()
    tube = bpy.data.objects.new("tube", curve)
    tube.matrix_world = transform_stack[-1]
    bpy.context.collection.objects.link(tube)


def get_arc_points(center, radius, start_degrees=0, end_degrees=360):
    """Returns points on an arc in the XZ plane."""
    x, y, z = center
    angles = [
        math.radians(start_degrees + (end_degrees - start_degrees) * step / 40)
        for step in range(41)
    ]
    return [(x + radius * math.cos(angle), y, z + radius * math.sin(angle)) for angle in angles]


def add_pillow(position, size, material, tilt=-16):
    """Adds an upright pillow of `size` (width, thickness, height) that faces -Y."""
    width, thickness, height = size

    def get_point(u, v):
        side = math.copysign(1, math.sin(u * math.tau))
        x, z = math.cos(u * math.tau), -math.cos(v * math.pi)
        bulge = ((1 - x * x) * (1 - z * z)) ** 0.42
        return (
            x * width / 2 * (0.92 + 0.08 * z * z),
            side * bulge * thickness / 2,
            height / 2 * (1 + z * (0.92 + 0.08 * x * x)),
        )

    with use_transform(position, tilt=tilt):
        add_surface((0, 0, 0), get_point, 40, 20, material)


def get_corners(width, depth):
    return product((-width / 2, width / 2), (-depth / 2, depth / 2))
