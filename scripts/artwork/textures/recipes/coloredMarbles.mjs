import { createBreccia, createFlecks } from '../layers/crystals.mjs';
import {
  createClouds,
  createGrain,
  createStrata,
} from '../layers/sediment.mjs';
import { createVeins } from '../layers/veins.mjs';

export const COLORED_MARBLE_RECIPES = {
  'katni-beige': {
    baseColor: '#dccbb0',
    beddingDegrees: -24,
    foldDistance: 30,
    layers: [
      createClouds('#bfa684', 0.7, { stretch: 4, roughness: 0.78 }),
      createStrata(['#b0966f', '#eee3cf', '#b5ab93'], 0.5, {
        thickness: 22,
        raggedness: 5,
      }),
      createClouds('#ece1cd', 0.6, { scale: 64, stretch: 2 }),
      createVeins('#8f6f4a', 0.65, {
        count: 11,
        width: 3,
        spread: 0.15,
        mottling: 0.85,
      }),
      createGrain(0.012),
    ],
  },
  botticino: {
    baseColor: '#e2d5bd',
    beddingDegrees: 8,
    layers: [
      createClouds('#cbb897', 0.7, { scale: 64, roughness: 0.8 }),
      createClouds('#f1e9d9', 0.65, {
        scale: 32,
        threshold: 0.9,
        softness: 0.4,
      }),
      createFlecks('#f4eee1', 0.6, { count: 900, radius: 4, elongation: 2 }),
      createVeins('#a3865c', 0.65, {
        count: 7,
        width: 1.5,
        spread: 0.12,
        jaggedness: 0.75,
        branchProbability: 0.003,
      }),
      createVeins('#faf6ec', 0.7, {
        count: 4,
        width: 2,
        turn: 1.1,
        jaggedness: 0.15,
      }),
      createGrain(0.01),
    ],
  },
  'dyna-beige': {
    baseColor: '#d7bf9f',
    beddingDegrees: 55,
    layers: [
      createClouds('#bb9d78', 0.65, { roughness: 0.8 }),
      createClouds('#e9dac2', 0.7, { scale: 64, softness: 0.7 }),
      createBreccia('#9d774e', 0.6, {
        size: 150,
        contrast: 0.025,
        stretch: 1.3,
      }),
      createBreccia('#f3eadb', 0.6, { size: 60, stretch: 1.3 }),
      createVeins('#f6efe2', 0.8, { count: 8, width: 3, spread: 0.7 }),
      createGrain(0.012),
    ],
  },
  'udaipur-green': {
    baseColor: '#22473a',
    beddingDegrees: -35,
    layers: [
      createClouds('#0e241d', 0.85, { roughness: 0.8, threshold: 0.3 }),
      createClouds('#4d7a63', 0.7, { scale: 64, roughness: 0.86, stretch: 2 }),
      createBreccia('#0a1b15', 0.8, {
        size: 70,
        width: 2.5,
        contrast: 0.09,
        raggedness: 0.18,
      }),
      createBreccia('#83ab95', 0.5, {
        size: 36,
        width: 0.9,
        contrast: 0.05,
        raggedness: 0.22,
      }),
      createVeins('#c4dbcc', 0.75, {
        count: 10,
        width: 2.2,
        length: 800,
        spread: 0.6,
        mottling: 0.85,
      }),
      createGrain(0.05),
    ],
  },
  'rainforest-brown': {
    baseColor: '#a67f53',
    beddingDegrees: 40,
    layers: [
      createClouds('#c9ab7d', 0.8, { roughness: 0.78, threshold: 0.3 }),
      createClouds('#716640', 0.7),
      createBreccia('#5b3820', 0.8, { size: 75, contrast: 0.07 }),
      createVeins('#4a2715', 0.95, {
        count: 10,
        width: 7,
        spread: 0.5,
        jaggedness: 0.26,
        mottling: 0.25,
        branchProbability: 0.009,
        halo: 0.7,
      }),
      createVeins('#3b2114', 0.85, {
        count: 9,
        width: 3,
        turn: 1.3,
        jaggedness: 0.25,
        mottling: 0.3,
      }),
      createVeins('#eee2cb', 0.75, {
        count: 5,
        width: 2,
        spread: 0.9,
        halo: 0.1,
      }),
      createGrain(0.035),
    ],
  },
  'black-marquina': {
    baseColor: '#151517',
    beddingDegrees: -48,
    layers: [
      createClouds('#2e2f32', 0.7, { roughness: 0.82 }),
      createBreccia('#77787a', 0.4, { size: 110, width: 0.8, contrast: 0.08 }),
      createVeins('#b9b9b7', 0.6, {
        count: 20,
        width: 1.1,
        length: 450,
        spread: 0.7,
        jaggedness: 0.22,
        halo: 0.15,
      }),
      createVeins('#f3f1ec', 1, {
        count: 5,
        width: 5,
        length: 1500,
        spread: 0.25,
        jaggedness: 0.25,
        halo: 0.14,
        mottling: 0.35,
        branchProbability: 0.005,
      }),
      createFlecks('#d8d8d4', 0.5, { count: 260, radius: 0.9, elongation: 4 }),
      createGrain(0.05),
    ],
  },
  'dark-emperador': {
    baseColor: '#49301f',
    beddingDegrees: 20,
    layers: [
      createClouds('#26170f', 0.85, { roughness: 0.8, threshold: 0.3 }),
      createClouds('#775437', 0.7, { scale: 64, roughness: 0.84 }),
      createBreccia('#c2a37c', 0.8, {
        size: 130,
        width: 2,
        stretch: 1.2,
        contrast: 0.12,
      }),
      createBreccia('#a9875f', 0.6, {
        size: 44,
        width: 0.9,
        stretch: 1.2,
        contrast: 0.09,
      }),
      createVeins('#e5d3b5', 0.85, {
        count: 9,
        width: 2.8,
        length: 700,
        spread: 1,
        mottling: 0.7,
        halo: 0.3,
      }),
      createGrain(0.04),
    ],
  },
  'udaipur-pink': {
    baseColor: '#dfb8ac',
    beddingDegrees: -28,
    foldDistance: 38,
    layers: [
      createClouds('#c8948a', 0.75, { stretch: 4, roughness: 0.78 }),
      createStrata(['#f0ddd4', '#c48f86', '#f3e6df', '#98938b'], 0.65, {
        thickness: 24,
        raggedness: 5,
      }),
      createVeins('#6f736a', 0.6, {
        count: 7,
        width: 4,
        spread: 0.1,
        jaggedness: 0.25,
        mottling: 0.9,
      }),
      createGrain(0.016),
    ],
  },
};
