// Writes screenshots/<area>/<scene>.<state>.<language>.<size>.png.
// docs/development.md lists the flags.
const path = require('node:path');
const { parseArgs } = require('node:util');
const { ROOT_DIRECTORY } = require('../../dev/settings');
const { createTestApi } = require('../support/fixtures');
const { launchBrowser, startPreview } = require('../support/preview');
const { startTestServer } = require('../support/testServer');
const { loadScenes, visitScene } = require('./scene');
const { STATES } = require('./states');

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  large: { width: 390, height: 844 },
};

const { values: flags } = parseArgs({
  options: {
    scenes: { type: 'string', default: '' },
    states: { type: 'string' },
    sizes: { type: 'string' },
    languages: { type: 'string' },
    'api-url': { type: 'string' },
    'preview-url': { type: 'string' },
  },
});

const parseListFlag = (flagName, allowedValues) => {
  const values = flags[flagName]?.split(',') ?? allowedValues;
  if (!values.every(value => allowedValues.includes(value))) {
    throw new Error(
      `--${flagName} takes ${allowedValues.join(', ')}; got ${flags[flagName]}`,
    );
  }
  return values;
};

const listVariants = () => {
  const stateNames = parseListFlag('states', Object.keys(STATES));
  const languages = parseListFlag('languages', ['en', 'hi']);
  const variants = loadScenes()
    .filter(scene =>
      flags.scenes.split(',').some(prefix => scene.name.startsWith(prefix)),
    )
    .flatMap(scene =>
      scene.states
        .filter(stateName => stateNames.includes(stateName))
        .flatMap(stateName =>
          languages.map(language => ({ scene, stateName, language })),
        ),
    );
  if (variants.length === 0) {
    throw new Error('No scene matches --scenes and --states.');
  }
  return variants;
};

const captureVariant = async (environment, variant, sizes) => {
  const name = `${variant.scene.name}.${variant.stateName}.${variant.language}`;
  const problems = await visitScene(
    environment,
    { ...variant, viewport: VIEWPORTS[sizes[0]] },
    async (page, waitForIdle) => {
      for (const size of sizes) {
        await page.setViewportSize(VIEWPORTS[size]);
        await waitForIdle();
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${size}.png`),
        });
      }
    },
  );
  console.log(
    [
      `${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`,
      ...new Set(problems),
    ].join('\n     '),
  );
  if (problems.length > 0) {
    process.exitCode = 1;
  }
};

const main = async () => {
  const variants = listVariants();
  const sizes = parseListFlag('sizes', Object.keys(VIEWPORTS));
  let server, preview, browser;
  try {
    // A running preview proxies its API.
    const runningApiUrl = flags['api-url'] ?? flags['preview-url'];
    server = runningApiUrl ? undefined : await startTestServer();
    const apiUrl = runningApiUrl ?? server.apiUrl;
    preview = flags['preview-url'] ? undefined : await startPreview(apiUrl);
    browser = await launchBrowser();
    const environment = {
      api: createTestApi(apiUrl),
      browser,
      previewUrl: flags['preview-url'] ?? preview.previewUrl,
    };
    for (const variant of variants) {
      await captureVariant(environment, variant, sizes);
    }
  } finally {
    await Promise.all([browser?.close(), preview?.stop(), server?.stop()]);
  }
};

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
