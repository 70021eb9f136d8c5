const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const getPort = require('get-port');
const { chromium } = require('playwright-core');
const { CACHE_DIRECTORY, ROOT_DIRECTORY } = require('../../dev/settings');
const { startProcess } = require('./processes');

const VITE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/vite/bin/vite.js');
const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Builds the browser preview and serves it on a free port in front of `apiUrl`. */
const startPreview = async apiUrl => {
  const port = await getPort({ host: '127.0.0.1' });
  const previewUrl = `http://127.0.0.1:${port}`;
  const outputDirectory = path.join(CACHE_DIRECTORY, `preview-${port}`);
  const flags = [
    '--config',
    'dev/vite.config.mjs',
    '--outDir',
    outputDirectory,
  ];
  const options = {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development', SHILA_API_URL: apiUrl },
  };

  execFileSync(
    process.execPath,
    [VITE_PATH, 'build', ...flags, '--logLevel', 'error'],
    options,
  );
  const stopProcess = await startProcess({
    name: 'preview',
    command: process.execPath,
    commandArguments: [VITE_PATH, 'preview', ...flags, '--port', port],
    readyUrl: previewUrl,
    ...options,
  });
  const stop = async () => {
    await stopProcess();
    fs.rmSync(outputDirectory, { recursive: true });
  };
  return { previewUrl, stop };
};

const launchBrowser = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath });
};

/** Loads the app in `page`, then applies the session and route if given. */
const openApp = async (page, previewUrl, { session, route } = {}) => {
  await page.goto(previewUrl);
  await page.waitForFunction(() =>
    window.shilaPreview?.navigationRef.isReady(),
  );
  if (session) {
    await page.evaluate(
      ({ token, user }) => window.shilaPreview.startSession({ token, user }),
      session,
    );
  }
  if (route) {
    await navigate(page, ...route);
  }
};

const navigate = (page, ...route) =>
  page.evaluate(
    ([name, params]) =>
      window.shilaPreview.navigationRef.navigate(name, params),
    route,
  );

const setOnline = (page, isOnline) =>
  page.evaluate(
    type => window.dispatchEvent(new Event(type)),
    isOnline ? 'online' : 'offline',
  );

/** Returns an array that collects the page's exceptions and console errors. */
const collectPageErrors = page => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    // Chromium logs each 4xx and 5xx response, including the expected ones.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
};

module.exports = {
  collectPageErrors,
  launchBrowser,
  navigate,
  openApp,
  setOnline,
  startPreview,
};
