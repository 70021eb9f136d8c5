const { loadScenes, visitScene } = require('../screenshots/scene');
const { createTestApi } = require('../support/fixtures');
const { launchBrowser, startPreview } = require('../support/preview');

const api = createTestApi(process.env.E2E_API_URL);
const VARIANT = {
  stateName: 'loaded',
  language: 'en',
  viewport: { width: 390, height: 844 },
};

let browser;
let preview;

beforeAll(async () => {
  preview = await startPreview(api.apiUrl);
  browser = await launchBrowser();
});

afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

test.each(loadScenes().filter(scene => scene.states.includes('loaded')))(
  '$name labels every control and logs no error',
  async scene => {
    const environment = { api, browser, previewUrl: preview.previewUrl };
    expect(await visitScene(environment, { ...VARIANT, scene })).toEqual([]);
  },
);
