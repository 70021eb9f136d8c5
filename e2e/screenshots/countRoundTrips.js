// Prints how many API round trips in sequence each scene without steps needs, from an empty cache.
const { createTestApi } = require('../support/fixtures');
const { launchBrowser, startPreview } = require('../support/preview');
const { startTestServer } = require('../support/testServer');
const { loadScenes, visitScene } = require('./scene');

const VARIANT = { language: 'en', viewport: { width: 390, height: 844 } };

/** Holds every request until the screen is idle, then answers them together: one round trip. */
const measureScene = async (environment, scene) => {
  const heldRoutes = [];
  const roundTrips = [];
  const answeredUrls = new Set();
  const state = {
    holdsRequests: true,
    handleRequest: route => {
      const url = route.request().url();
      // A further page or a refresh arrives after the screen is shown.
      const isBackground = url.includes('cursor=') || answeredUrls.has(url);
      return isBackground ? route.continue() : heldRoutes.push(route);
    },
  };
  const problems = await visitScene(
    environment,
    { ...VARIANT, scene: { ...scene, requests: undefined }, state },
    async (page, waitForIdle) => {
      while (heldRoutes.length > 0) {
        const routes = heldRoutes.splice(0);
        routes.forEach(route => answeredUrls.add(route.request().url()));
        roundTrips.push(
          routes.map(route => new URL(route.request().url()).pathname),
        );
        await Promise.all(
          routes.map(async route =>
            route.fulfill({ response: await route.fetch() }),
          ),
        );
        await waitForIdle();
      }
    },
  );
  console.log(
    roundTrips.length,
    scene.name,
    ...roundTrips.slice(1).flat(),
    ...problems,
  );
};

const main = async () => {
  const server = await startTestServer();
  let preview, browser;
  try {
    preview = await startPreview(server.apiUrl);
    browser = await launchBrowser();
    const environment = {
      api: createTestApi(server.apiUrl),
      browser,
      previewUrl: preview.previewUrl,
    };
    for (const scene of loadScenes().filter(({ steps }) => !steps)) {
      await measureScene(environment, scene);
    }
  } finally {
    await Promise.all([browser?.close(), preview?.stop(), server.stop()]);
  }
};

main();
