import {
  createBreccia,
  createCrystals,
  createFlecks,
} from '../layers/crystals.mjs';
import {
  createCleft,
  createClouds,
  createGrain,
  createStrata,
} from '../layers/sediment.mjs';
import { createVeins } from '../layers/veins.mjs';

export const METAMORPHIC_RECIPES = {
  'markapur-black': {
    baseColor: '#454a50',
    beddingDegrees: -25,
    layers: [
      createClouds('#26292d', 0.75, { stretch: 3, threshold: 0.3 }),
      createClouds('#545a60', 0.6, { scale: 64, stretch: 4, roughness: 0.8 }),
      createCleft(0.55, { stretch: 2.5, flakeCount: 7 }),
      createGrain(0.04),
    ],
  },
  'indian-autumn': {
    baseColor: '#6b6761',
    beddingDegrees: 28,
    layers: [
      createClouds('#44494d', 0.9, {
        scale: 256,
        threshold: 0.3,
        softness: 0.6,
      }),
      createClouds('#8d5d3e', 0.85, {
        scale: 256,
        roughness: 0.76,
        threshold: 0.4,
        softness: 0.6,
        stretch: 2,
      }),
      createClouds('#b39563', 0.75, {
        roughness: 0.8,
        threshold: 1,
        softness: 0.7,
        stretch: 2.5,
      }),
      createClouds('#563524', 0.6, {
        scale: 32,
        roughness: 0.85,
        threshold: 1.5,
        softness: 0.7,
      }),
      createCleft(0.42, { flakeCount: 6 }),
      createGrain(0.04),
    ],
  },
  'himachal-green': {
    baseColor: '#68786b',
    beddingDegrees: -42,
    layers: [
      createClouds('#4a5a51', 0.8, { stretch: 3, threshold: 0.3 }),
      createClouds('#909b87', 0.65, { scale: 64, stretch: 4, roughness: 0.8 }),
      createClouds('#94825a', 0.45, { threshold: 1.5 }),
      createCleft(0.4, { stretch: 3, flakeCount: 6 }),
      createGrain(0.035),
    ],
  },
  'silver-grey': {
    baseColor: '#8f9396',
    beddingDegrees: -38,
    layers: [
      createClouds('#5f6468', 0.8, {
        scale: 64,
        stretch: 6,
        roughness: 0.8,
        threshold: 0.4,
      }),
      createClouds('#c3c6c7', 0.7, { scale: 32, stretch: 6, roughness: 0.85 }),
      createCrystals(['#e6e8e8', '#4a4e52'], {
        size: 3,
        share: 0.2,
        opacity: 0.5,
        stretch: 2,
      }),
      createCleft(0.3, { stretch: 4 }),
      createGrain(0.03),
    ],
  },
  'taj-mahal': {
    baseColor: '#e4dac8',
    beddingDegrees: -20,
    foldDistance: 26,
    layers: [
      createClouds('#c8b99f', 0.7, { stretch: 4 }),
      createStrata(['#bfad90', '#f3eee3', '#cfc8ba'], 0.55, {
        thickness: 28,
        raggedness: 4,
      }),
      createBreccia('#f7f3ea', 0.6, { size: 70, stretch: 2.5 }),
      createVeins('#a5824f', 0.6, {
        count: 8,
        width: 2.2,
        spread: 0.12,
        jaggedness: 0.25,
        mottling: 0.8,
      }),
      createGrain(0.01),
    ],
  },
  'azul-blue': {
    baseColor: '#8fa9bf',
    beddingDegrees: -30,
    foldDistance: 32,
    layers: [
      createClouds('#dfe3e1', 0.9, { stretch: 6, threshold: 0.4 }),
      createStrata(
        ['#3f6690', '#e5e7e3', '#6589ad', '#2d4d74', '#c3cfd6'],
        0.9,
        { thickness: 18, raggedness: 3 },
      ),
      createClouds('#3b5f88', 0.5, {
        scale: 16,
        stretch: 8,
        roughness: 0.85,
        threshold: 1.2,
      }),
      createVeins('#a18a63', 0.7, {
        count: 5,
        width: 3,
        spread: 0.12,
        jaggedness: 0.25,
      }),
      createVeins('#f2f3f0', 0.65, { count: 4, width: 1.8, turn: 1.2 }),
      createFlecks('#f2f4f4', 0.35, { count: 3000 }),
      createGrain(0.018),
    ],
  },
};
