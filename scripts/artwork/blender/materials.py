"""Procedural materials. Colours are sRGB hex strings."""

from functools import cache
from pathlib import Path

import bpy

STONE_DIRECTORY = Path(__file__).parents[3] / "server/dev/assets/stones"


def parse_color(hex_color):
    return (*((value / 255) ** 2.2 for value in bytes.fromhex(hex_color[1:])), 1)


def create_material(color, roughness, metallic=0):
    material = bpy.data.materials.new(color)
    material.use_nodes = True
    shader = material.node_tree.nodes["Principled BSDF"]
    shader.inputs["Base Color"].default_value = parse_color(color)
    shader.inputs["Roughness"].default_value = roughness
    shader.inputs["Metallic"].default_value = metallic
    return material, shader


def add_node(material, node_type, **inputs):
    """Adds a shader node. Each value in `inputs` is a constant or an output socket."""
    node = material.node_tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in inputs.items():
        if isinstance(value, bpy.types.NodeSocket):
            material.node_tree.links.new(value, node.inputs[name])
        else:
            node.inputs[name].default_value = value
    return node


def add_noise(material, scale):
    coordinates = add_node(material, "TexCoord").outputs["Object"]
    mapping = add_node(material, "Mapping", Vector=coordinates, Scale=scale)
    return add_node(material, "TexNoise", Vector=mapping.outputs[0], Scale=1, Detail=2).outputs[0]


def create_mottled_material(color, roughness, scale, contrast):
    material, shader = create_material(color, roughness)
    brightness = add_node(material, "MapRange", Value=add_noise(material, scale))
    brightness.inputs["To Min"].default_value = 1 - contrast
    brightness.inputs["To Max"].default_value = 1 + contrast
    tint = add_node(
        material, "HueSaturation", Color=parse_color(color), Value=brightness.outputs[0]
    )
    material.node_tree.links.new(tint.outputs[0], shader.inputs["Base Color"])
    return material, shader


@cache
def get_paint(color, roughness=0.6):
    return create_material(color, roughness)[0]


@cache
def get_metal(color="#d2ac62", roughness=0.28):
    return create_material(color, roughness, metallic=1)[0]


@cache
def get_wood(color="#86593a"):
    return create_mottled_material(color, 0.42, (3, 45, 45), 0.8)[0]


@cache
def get_fabric(color):
    material, shader = create_mottled_material(color, 0.95, (110, 110, 110), 0.4)
    shader.inputs["Specular IOR Level"].default_value = 0.1
    creases = add_node(material, "Bump", Height=add_noise(material, (5, 9, 7)), Distance=0.012)
    material.node_tree.links.new(creases.outputs[0], shader.inputs["Normal"])
    return material


@cache
def get_glow(color, strength):
    material, shader = create_material(color, 0.8)
    shader.inputs["Emission Color"].default_value = parse_color(color)
    shader.inputs["Emission Strength"].default_value = strength
    material.cycles.emission_sampling = "NONE"
    return material


@cache
def get_stone(slug, size=1.2, roughness=0.15, relief=0):
    """Box-projects a generated texture that spans `size` metres, offset for each object."""
    material, shader = create_material("#ffffff", roughness)
    offset = add_node(
        material, "TexWhiteNoise", Vector=add_node(material, "ObjectInfo").outputs["Location"]
    )
    coordinates = add_node(material, "TexCoord").outputs["Object"]
    mapping = add_node(
        material,
        "Mapping",
        Vector=coordinates,
        Location=offset.outputs["Color"],
        Scale=(1 / size,) * 3,
    )
    texture = add_node(material, "TexImage", Vector=mapping.outputs[0])
    texture.image = bpy.data.images.load(str(STONE_DIRECTORY / f"{slug}.jpg"), check_existing=True)
    texture.projection = "BOX"
    texture.extension = "MIRROR"
    material.node_tree.links.new(texture.outputs["Color"], shader.inputs["Base Color"])
    if relief:
        bump = add_node(material, "Bump", Height=add_noise(material, (22, 22, 30)), Distance=relief)
        material.node_tree.links.new(bump.outputs[0], shader.inputs["Normal"])
    return material


def create_mask_material():
    """Emits each object's `pass_index` as a grey level."""
    material, shader = create_material("#000000", 1)
    shader.inputs["Specular IOR Level"].default_value = 0
    shader.inputs["Emission Color"].default_value = (1, 1, 1, 1)
    object_index = add_node(material, "ObjectInfo").outputs["Object Index"]
    material.node_tree.links.new(object_index, shader.inputs["Emission Strength"])
    material.cycles.emission_sampling = "NONE"
    return material
