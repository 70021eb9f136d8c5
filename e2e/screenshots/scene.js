const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { ROOT_DIRECTORY } = require('../../dev/settings');
const {
  collectPageErrors,
  navigate,
  openApp,
  setOnline,
} = require('../support/preview');
const { findUnlabelledControls, setFontScale } = require('./pageScripts');
const { STATES } = require('./states');

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {string | ((api: object) => Promise<object>)} [login] A role in
 *   dev/logins.json, or a function that resolves to a session.
 * @property {[string, object?] | ((context: {api, session}) => Promise<[string, object?]>)} [route]
 * @property {(context: {page, t, api, session}) => Promise<void>} [steps]
 * @property {string[]} [states] Defaults to all, or to `loaded` if there are steps.
 * @property {RegExp} [requests] The paths that a state affects. Defaults to all.
 */

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const LOCALES = { en: 'en-IN', hi: 'hi-IN' };
const QUIET_PERIOD_MS = 500;
const PAGE_TIMEOUT_MS = 60_000;

/** Returns every scene, named `<area>/<scene>`. */
const loadScenes = () =>
  fs.readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
    require(path.join(SCENE_DIRECTORY, fileName)).map(scene => ({
      states: scene.steps ? ['loaded'] : Object.keys(STATES),
      ...scene,
      name: `${path.parse(fileName).name}/${scene.name}`,
    })),
  );

const createTranslator = language => {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  const areas = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.parse(fileName).name,
      require(path.join(directory, fileName)),
    ]);
  const i18n = require('i18next').createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [language]: { translation: Object.fromEntries(areas) } },
  });
  return i18n.t;
};

/** Returns a function that waits until no request has been active for a moment. */
const trackRequests = (page, isIgnored) => {
  const activeRequests = new Set();
  let eventCount = 0;
  const removeRequest = request => activeRequests.delete(request);
  page.on('request', request => {
    if (!isIgnored(request)) {
      activeRequests.add(request);
      eventCount += 1;
    }
  });
  page.on('requestfinished', removeRequest).on('requestfailed', removeRequest);

  return async () => {
    const deadline = Date.now() + PAGE_TIMEOUT_MS;
    let previousEventCount;
    do {
      previousEventCount = eventCount;
      await sleep(QUIET_PERIOD_MS);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    } while (
      (activeRequests.size > 0 || eventCount !== previousEventCount) &&
      Date.now() < deadline
    );
  };
};

const resolveValue = (value, argument) =>
  typeof value === 'function' ? value(argument) : value;

/**
 * Opens `scene` in a new browser context, calls `capture(page, waitForIdle)` and
 * resolves to the problems found: console errors and unlabelled controls.
 */
const visitScene = async (
  { api, browser, previewUrl },
  { scene, stateName, state = STATES[stateName], language, viewport },
  capture,
) => {
  const isAffected = request => {
    const { pathname } = new URL(request.url());
    return (
      request.resourceType() === 'xhr' &&
      request.method() === 'GET' &&
      pathname !== '/me' &&
      (scene.requests?.test(pathname) ?? true)
    );
  };
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Kolkata',
  });
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  const errors = collectPageErrors(page);
  const waitForIdle = trackRequests(
    page,
    request => state.holdsRequests && isAffected(request),
  );

  try {
    await page.addInitScript(setFontScale, state.fontScale);
    if (state.handleRequest) {
      await page.route('**', route =>
        isAffected(route.request())
          ? state.handleRequest(route)
          : route.continue(),
      );
    }
    const session =
      typeof scene.login === 'string'
        ? await api.getDevSession(scene.login)
        : await scene.login?.(api);
    await openApp(page, previewUrl, { session });
    if (state.offline === 'before') {
      await setOnline(page, false);
    }
    if (scene.route) {
      await navigate(
        page,
        ...(await resolveValue(scene.route, { api, session })),
      );
    }
    await scene.steps?.({ page, t: createTranslator(language), api, session });
    await waitForIdle();
    if (state.offline === 'after') {
      await setOnline(page, false);
    }
    await capture?.(page, waitForIdle);
    return [...errors, ...(await page.evaluate(findUnlabelledControls))];
  } catch (error) {
    return [...errors, error.message];
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
};

module.exports = { loadScenes, visitScene };
