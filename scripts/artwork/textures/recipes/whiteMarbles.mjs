import {
  createBreccia,
  createCrystals,
  createFlecks,
} from '../layers/crystals.mjs';
import {
  createClouds,
  createGrain,
  createStrata,
} from '../layers/sediment.mjs';
import { createVeins } from '../layers/veins.mjs';

const CALCITE = createCrystals(['#ffffff', '#f1f0ec', '#c9c9c6'], {
  size: 5,
  opacity: 0.13,
});

export const WHITE_MARBLE_RECIPES = {
  'makrana-white': {
    baseColor: '#efede8',
    beddingDegrees: -32,
    layers: [
      createClouds('#d2d2cf', 0.6, { stretch: 2.5, roughness: 0.78 }),
      createClouds('#e3dac8', 0.4, { threshold: 1 }),
      createVeins('#b2b3b1', 0.45, {
        count: 6,
        width: 14,
        mottling: 0.95,
        halo: 0.8,
      }),
      createBreccia('#a9a9a5', 0.4, { size: 120, contrast: 0.007 }),
      createClouds('#f8f7f4', 0.6, { scale: 64 }),
      createVeins('#8c8d8b', 0.6, { count: 6, width: 2.6, mottling: 0.8 }),
      CALCITE,
    ],
  },
  'makrana-albeta': {
    baseColor: '#edeae3',
    beddingDegrees: -52,
    foldDistance: 34,
    layers: [
      createClouds('#b5b2ab', 0.65, { scale: 64, stretch: 7 }),
      createStrata(
        ['#77756f', '#f5f3ee', '#f5f3ee', '#a6957d', '#8f8e8b'],
        0.7,
        { thickness: 20, raggedness: 4 },
      ),
      createClouds('#f3f1ec', 0.85, {
        stretch: 4,
        threshold: 0.3,
        softness: 1,
      }),
      createVeins('#5c5955', 0.7, {
        count: 9,
        width: 4,
        spread: 0.08,
        jaggedness: 0.22,
        mottling: 0.85,
        branchProbability: 0.004,
      }),
      CALCITE,
    ],
  },
  'makrana-dungri': {
    baseColor: '#e8e4dc',
    beddingDegrees: 68,
    foldDistance: 12,
    layers: [
      createClouds('#b6ab9b', 0.6, { scale: 64, stretch: 9, roughness: 0.78 }),
      createStrata(['#9b9186', '#f1eee8', '#b7a48b', '#9fa0a0'], 0.55, {
        thickness: 26,
        raggedness: 6,
      }),
      createClouds('#86817b', 0.5, {
        scale: 16,
        stretch: 5,
        roughness: 0.85,
        threshold: 1.7,
        softness: 0.9,
      }),
      createFlecks('#7c746a', 0.5, {
        count: 4000,
        elongation: 5,
        layering: 0.97,
      }),
      CALCITE,
    ],
  },
  'morwad-white': {
    baseColor: '#eeefed',
    beddingDegrees: 24,
    layers: [
      createClouds('#c2c7c6', 0.65, { stretch: 2, roughness: 0.82 }),
      createBreccia('#8f9896', 0.55, {
        size: 90,
        width: 2.4,
        contrast: 0.01,
        raggedness: 0.2,
      }),
      createClouds('#7f8a87', 0.55, {
        scale: 32,
        stretch: 2.5,
        roughness: 0.85,
        threshold: 2,
        softness: 0.8,
      }),
      createClouds('#f5f6f4', 0.8, { threshold: 0.5, softness: 1 }),
      createVeins('#7b8582', 0.55, {
        count: 14,
        width: 2.5,
        length: 450,
        mottling: 0.9,
      }),
      CALCITE,
    ],
  },
  'banswara-white': {
    baseColor: '#f0eceb',
    beddingDegrees: 48,
    layers: [
      createClouds('#d3cad0', 0.6, { stretch: 2.5 }),
      createBreccia('#8b7688', 0.6, { size: 130, width: 2, contrast: 0.012 }),
      createVeins('#826a80', 0.75, {
        count: 5,
        width: 15,
        mottling: 0.85,
        branchProbability: 0.01,
      }),
      createVeins('#493c4c', 0.8, { count: 6, width: 3, mottling: 0.7 }),
      createVeins('#bb9c68', 0.5, { count: 4, width: 2.5, turn: 0.8 }),
      CALCITE,
    ],
  },
  'ambaji-white': {
    baseColor: '#f1efe7',
    beddingDegrees: -12,
    foldDistance: 40,
    layers: [
      createClouds('#ded7c3', 0.6, { scale: 256, stretch: 2 }),
      createClouds('#c0c4bf', 0.55, {
        scale: 64,
        stretch: 4,
        roughness: 0.8,
        threshold: 1.1,
      }),
      createVeins('#a5aaa4', 0.4, {
        count: 4,
        width: 20,
        mottling: 1,
        halo: 1,
      }),
      createVeins('#a8977a', 0.5, {
        count: 6,
        width: 1.8,
        spread: 0.5,
        mottling: 0.8,
      }),
      createCrystals(['#ffffff', '#d6d4ca'], { size: 11, opacity: 0.17 }),
      CALCITE,
    ],
  },
  statuario: {
    baseColor: '#f4f4f3',
    beddingDegrees: -50,
    layers: [
      createClouds('#dadcde', 0.55, { stretch: 2.5, threshold: 0.9 }),
      createBreccia('#a9adb2', 0.45, {
        size: 170,
        contrast: 0.005,
        stretch: 2.2,
      }),
      createVeins('#74787f', 0.9, {
        count: 3,
        width: 24,
        length: 1900,
        spread: 0.14,
        mottling: 0.6,
        branchProbability: 0.008,
        halo: 0.35,
      }),
      createVeins('#55585e', 0.75, { count: 5, width: 2.6, mottling: 0.7 }),
      createVeins('#b7a583', 0.35, { count: 3, width: 3 }),
      createGrain(0.005),
    ],
  },
  'carrara-grey': {
    baseColor: '#d9dbdd',
    beddingDegrees: 38,
    layers: [
      createClouds('#adb2b8', 0.7, { roughness: 0.8, threshold: 0.3 }),
      createClouds('#eeefef', 0.7, { scale: 64, roughness: 0.8 }),
      createBreccia('#7d838b', 0.6, {
        size: 62,
        width: 1.8,
        raggedness: 0.2,
        contrast: 0.012,
      }),
      createVeins('#686e77', 0.65, {
        count: 16,
        width: 3.4,
        length: 600,
        mottling: 0.9,
        halo: 0.8,
      }),
      createFlecks('#70757c', 0.45, { count: 900, radius: 1.6, elongation: 3 }),
      CALCITE,
    ],
  },
};
