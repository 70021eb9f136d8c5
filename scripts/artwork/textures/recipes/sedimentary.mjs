import { createFlecks } from '../layers/crystals.mjs';
import {
  createCleft,
  createClouds,
  createGrain,
  createStrata,
} from '../layers/sediment.mjs';
import { createVeins } from '../layers/veins.mjs';

export const SEDIMENTARY_RECIPES = {
  'kota-blue': {
    baseColor: '#7f908f',
    beddingDegrees: 15,
    layers: [
      createClouds('#66787a', 0.7, {
        scale: 256,
        roughness: 0.76,
        threshold: 0.2,
      }),
      createClouds('#9aa69d', 0.6, { roughness: 0.8 }),
      createFlecks('#53605f', 0.45, { count: 1500, radius: 1 }),
      createCleft(0.14, { stretch: 1.5, flakeCount: 3 }),
      createGrain(0.02),
    ],
  },
  'kadappa-black': {
    baseColor: '#36383a',
    beddingDegrees: -15,
    layers: [
      createClouds('#1d1f21', 0.75, {
        scale: 256,
        roughness: 0.76,
        threshold: 0.2,
      }),
      createClouds('#474a4c', 0.6, { roughness: 0.82 }),
      createFlecks('#74777a', 0.4, { count: 1400, radius: 0.8 }),
      createCleft(0.26, { stretch: 1.4, flakeCount: 3 }),
      createGrain(0.045),
    ],
  },
  'tandur-yellow': {
    baseColor: '#c2ab78',
    beddingDegrees: 30,
    layers: [
      createClouds('#a58f62', 0.7, { scale: 256, roughness: 0.78 }),
      createClouds('#d7c69b', 0.65, { roughness: 0.8 }),
      createClouds('#9a9a83', 0.5, { threshold: 1.2 }),
      createFlecks('#78653f', 0.45, { count: 1200 }),
      createCleft(0.14, { stretch: 1.6, flakeCount: 3 }),
      createGrain(0.018),
    ],
  },
  'jaisalmer-yellow': {
    baseColor: '#d9a64a',
    beddingDegrees: -8,
    layers: [
      createClouds('#bd8430', 0.75, {
        stretch: 3,
        roughness: 0.82,
        threshold: 0.4,
      }),
      createClouds('#e9c474', 0.65, { scale: 64, roughness: 0.84 }),
      createFlecks('#96611f', 0.6, {
        count: 5000,
        radius: 1.3,
        elongation: 5,
        layering: 0.8,
      }),
      createFlecks('#f3dca4', 0.6, { count: 1800, radius: 1.4, elongation: 4 }),
      createVeins('#9a6522', 0.45, { count: 4, width: 1.6, jaggedness: 0.6 }),
      createGrain(0.022),
    ],
  },
  'classic-travertine': {
    baseColor: '#d9c6a5',
    beddingDegrees: 2,
    foldDistance: 7,
    layers: [
      createStrata(['#b99d74', '#eee2ca', '#c7ae88', '#e6d7ba'], 0.95, {
        thickness: 30,
        raggedness: 2.5,
      }),
      createStrata(['#a78a62', '#f3ead8', '#cdb896'], 0.55, { thickness: 5 }),
      createClouds('#f0e6d2', 0.45, { scale: 16, stretch: 5, roughness: 0.85 }),
      createFlecks('#7d6240', 0.85, {
        count: 6000,
        radius: 1.4,
        elongation: 6,
        layering: 0.98,
      }),
      createGrain(0.015),
    ],
  },
  'dholpur-beige': {
    baseColor: '#d7bba0',
    beddingDegrees: -6,
    foldDistance: 14,
    layers: [
      createClouds('#c4a283', 0.65, { stretch: 4 }),
      createStrata(['#c29f80', '#e6d1b9', '#cfa98f'], 0.55, {
        thickness: 12,
        raggedness: 3,
      }),
      createFlecks('#957357', 0.5, { count: 4000, radius: 0.8 }),
      createCleft(0.06, { flakeCount: 2 }),
      createGrain(0.032, 2),
    ],
  },
  'jodhpur-pink': {
    baseColor: '#cb9a85',
    beddingDegrees: 12,
    foldDistance: 22,
    layers: [
      createClouds('#b57e6b', 0.65, { stretch: 4 }),
      createStrata(['#b17764', '#e0baa5', '#d6a68e'], 0.65, {
        thickness: 11,
        raggedness: 2,
      }),
      createFlecks('#ecd5c3', 0.5, { count: 3000, radius: 0.8 }),
      createCleft(0.07, { flakeCount: 2 }),
      createGrain(0.038, 2),
    ],
  },
  'agra-red': {
    baseColor: '#9d5b47',
    beddingDegrees: -4,
    layers: [
      createClouds('#88432f', 0.7, { stretch: 3, roughness: 0.78 }),
      createClouds('#b9735a', 0.55, { scale: 64, stretch: 4 }),
      createFlecks('#dbb394', 0.65, { count: 110, radius: 3, elongation: 1.5 }),
      createCleft(0.15, { flakeCount: 3 }),
      createGrain(0.045, 2),
    ],
  },
  teakwood: {
    baseColor: '#dfb97f',
    beddingDegrees: -5,
    foldDistance: 22,
    foldRoughness: 0.3,
    layers: [
      createStrata(['#c38c49', '#ebd09f', '#d19f5d'], 0.9, {
        thickness: 34,
        raggedness: 0.6,
      }),
      createStrata(['#99602c', '#b57a3b', '#ecd3a4', '#a86a33'], 0.9, {
        thickness: 7,
        raggedness: 0.7,
      }),
      createGrain(0.032, 2),
    ],
  },
  'kandla-grey': {
    baseColor: '#9b9c9a',
    beddingDegrees: 22,
    layers: [
      createClouds('#7f8284', 0.7, {
        scale: 256,
        stretch: 2.5,
        roughness: 0.76,
      }),
      createClouds('#b6b4ae', 0.6, { stretch: 3 }),
      createCleft(0.24),
      createGrain(0.036, 2),
    ],
  },
};
