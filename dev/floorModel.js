const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { CACHE_DIRECTORY } = require('./settings');

const FILE_NAME = 'mobile_segmenter_r4_quant_argmax_uint8.tflite';
const MODEL_URL = `https://github.com/mlcommons/mobile_open/raw/7a47838c027378f39a00239c3413931df043ffbf/vision/mosaic/models_and_checkpoints/R4/${FILE_NAME}`;
const MODEL_SHA256 =
  'da8b3822a22fde45ecaf0ff32022287eff58b500096971b04f3c1b292da66a3c';
const CACHED_MODEL_PATH = path.join(CACHE_DIRECTORY, FILE_NAME);
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Returns FLOOR_MODEL_PATH, the downloaded copy, or undefined. */
const findFloorModel = () => {
  if (process.env.FLOOR_MODEL_PATH) {
    return path.resolve(process.env.FLOOR_MODEL_PATH);
  }
  return fs.existsSync(CACHED_MODEL_PATH) ? CACHED_MODEL_PATH : undefined;
};

const fetchModel = async () => {
  const response = await fetch(MODEL_URL, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`HTTP ${response.status}`);
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  if (createHash('sha256').update(bytes).digest('hex') !== MODEL_SHA256) {
    throw new Error('SHA-256 mismatch');
  }
  return bytes;
};

/** Returns the model's path, or undefined after printing why the download failed. */
const downloadFloorModel = async () => {
  try {
    const bytes = await fetchModel();
    fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
    fs.writeFileSync(CACHED_MODEL_PATH, bytes);
    return CACHED_MODEL_PATH;
  } catch (error) {
    console.warn(
      `Could not download the floor model (${error.message}); the visualizer cannot detect floors until FLOOR_MODEL_PATH is set. See docs/visualizer.md.`,
    );
    return undefined;
  }
};

module.exports = { downloadFloorModel, findFloorModel };
