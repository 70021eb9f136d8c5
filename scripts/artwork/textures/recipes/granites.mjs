import { createCrystals, createFlecks } from '../layers/crystals.mjs';
import { createClouds, createGrain } from '../layers/sediment.mjs';
import { createVeins } from '../layers/veins.mjs';

export const GRANITE_RECIPES = {
  'black-galaxy': {
    baseColor: '#0d0d0e',
    layers: [
      createCrystals(['#060607', '#151617', '#202121'], { size: 8 }),
      createFlecks('#8b7552', 0.7, { count: 5000, radius: 0.9, elongation: 2 }),
      createCrystals(['#c9944c', '#e8c283', '#94652f'], {
        size: 5,
        share: 0.012,
        clustering: 0.004,
      }),
      createFlecks('#f3d39a', 1, { count: 330, radius: 2.6, elongation: 1.6 }),
      createGrain(0.08),
    ],
  },
  'jet-black': {
    baseColor: '#141516',
    layers: [
      createCrystals(['#09090a', '#18191b', '#242629'], { size: 7 }),
      createCrystals(['#34373b', '#44474b'], {
        size: 3.5,
        share: 0.1,
        clustering: 0.04,
        opacity: 0.8,
      }),
      createClouds('#0a0a0b', 0.35, { scale: 256 }),
      createGrain(0.08),
    ],
  },
  'tan-brown': {
    baseColor: '#1b1615',
    layers: [
      createCrystals(['#100e0e', '#2b2421', '#403b39'], { size: 8 }),
      createCrystals(['#75432d', '#8a5438', '#5d3425', '#996548'], {
        size: 26,
        share: 0.5,
        raggedness: 0.2,
      }),
      createCrystals(['#6b3c29', '#161212', '#855a42'], {
        size: 11,
        share: 0.3,
        opacity: 0.85,
      }),
      createCrystals(['#0e0c0c', '#0e0c0c', '#77726f'], {
        size: 4.5,
        share: 0.14,
      }),
      createGrain(0.09),
    ],
  },
  'steel-grey': {
    baseColor: '#45484b',
    layers: [
      createCrystals(['#2d2f32', '#505458', '#666a6e', '#3b3e41'], {
        size: 19,
      }),
      createCrystals(['#84888c', '#1f2123', '#5b5f63'], {
        size: 9,
        share: 0.35,
      }),
      createCrystals(['#17181a', '#17181a', '#a2a6a9'], {
        size: 4,
        share: 0.16,
      }),
      createGrain(0.07),
    ],
  },
  'black-pearl': {
    baseColor: '#141617',
    layers: [
      createCrystals(['#0b0c0d', '#1c2021', '#292e2f'], { size: 18 }),
      createCrystals(['#454c4e', '#5e6667', '#3a3f39'], {
        size: 12,
        share: 0.17,
        clustering: 0.06,
      }),
      createCrystals(['#090a0a', '#090a0a', '#7f8888'], {
        size: 4.5,
        share: 0.13,
        clustering: 0.06,
      }),
      createGrain(0.12),
    ],
  },
  'alaska-white': {
    baseColor: '#e2ded5',
    beddingDegrees: -30,
    foldDistance: 12,
    layers: [
      createCrystals(['#f1eee8', '#d9d4c8', '#bcbab6', '#e9e2d3'], {
        size: 42,
      }),
      createClouds('#b7976a', 0.6, {
        threshold: 1.2,
        softness: 0.9,
        roughness: 0.8,
      }),
      createCrystals(['#969593', '#b5b2ac', '#74726f'], {
        size: 14,
        share: 0.17,
        clustering: 0.22,
        stretch: 1.5,
        opacity: 0.8,
      }),
      createCrystals(['#1b1a1a', '#36322f', '#594c40'], {
        size: 8,
        share: -0.08,
        clustering: 0.36,
        stretch: 1.8,
        raggedness: 0.36,
      }),
      createCrystals(['#292726', '#7c7873'], {
        size: 3.5,
        share: 0.04,
        clustering: 0.08,
      }),
      createClouds('#8d8a85', 0.3, { scale: 16, roughness: 0.9 }),
      createCrystals(['#f4f1ea', '#a09c95'], { size: 5, opacity: 0.2 }),
      createGrain(0.022),
    ],
  },
  'lakha-red': {
    baseColor: '#8b2f27',
    layers: [
      createCrystals(['#9d382c', '#7b2621', '#ad4a39', '#8a2c25'], {
        size: 16,
      }),
      createCrystals(['#55201e', '#b9654f', '#6a4441'], {
        size: 7,
        share: 0.3,
      }),
      createCrystals(['#221414', '#331b1a'], {
        size: 4.5,
        share: 0.09,
        clustering: 0.07,
        clusterScale: 32,
      }),
      createGrain(0.06),
    ],
  },
  'sadarahalli-grey': {
    baseColor: '#bbbbb9',
    layers: [
      createCrystals(['#dcdcd9', '#a7a8a8', '#c9c9c6', '#898b8d'], {
        size: 10,
      }),
      createCrystals(['#e8e7e3', '#6f7174'], { size: 6, share: 0.22 }),
      createCrystals(['#1d1e20', '#393a3d'], {
        size: 5,
        share: 0.13,
        clustering: 0.07,
        clusterScale: 16,
        raggedness: 0.32,
      }),
      createGrain(0.035),
    ],
  },
  'rosy-pink': {
    baseColor: '#c79f8f',
    layers: [
      createCrystals(['#d6a995', '#c48f7c', '#e2c5b5', '#b9a8a0'], {
        size: 17,
      }),
      createCrystals(['#8d8683', '#e9ddd3', '#a39a96'], {
        size: 9,
        share: 0.3,
      }),
      createCrystals(['#242021', '#443c3a'], {
        size: 6,
        share: 0.08,
        clustering: 0.07,
        clusterScale: 16,
        raggedness: 0.32,
      }),
      createGrain(0.035),
    ],
  },
  'viscount-white': {
    baseColor: '#d8d8d6',
    beddingDegrees: -22,
    foldDistance: 55,
    layers: [
      createClouds('#808285', 0.8, { scale: 64, stretch: 9, threshold: 0.5 }),
      createClouds('#2c2d30', 0.85, {
        scale: 32,
        stretch: 12,
        threshold: 1.4,
        softness: 0.8,
      }),
      createVeins('#f0efec', 0.6, { count: 3, width: 8, spread: 0.1 }),
      createCrystals(['#efefec', '#a3a4a5', '#dcdcda'], {
        size: 5,
        share: 0.6,
        opacity: 0.55,
      }),
      createCrystals(['#252628', '#505154'], {
        size: 3.5,
        share: 0.08,
        clustering: 0.09,
        stretch: 2,
        clusterScale: 32,
      }),
      createGrain(0.03),
    ],
  },
};
