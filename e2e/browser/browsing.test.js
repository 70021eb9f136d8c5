const { launchBrowser, openApp, startPreview } = require('../support/preview');

const HOME_BUDGET_BYTES = 250_000;
const MAX_SCROLL_COUNT = 2000;
const VIEWPORT = { width: 360, height: 640 };

let browser;
let preview;
let page;

beforeAll(async () => {
  preview = await startPreview(process.env.E2E_API_URL);
  browser = await launchBrowser();
});

beforeEach(async () => {
  page = await browser.newPage({ viewport: VIEWPORT, hasTouch: true });
  page.setDefaultTimeout(60_000);
});

afterEach(() => page.close());

afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

// Other requests are for assets that a phone has in its bundle.
const isServerResponse = response =>
  response.request().resourceType() === 'xhr' ||
  new URL(response.url()).pathname.startsWith('/media/');

const pinchOut = async () => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((direction, id) => ({
        id,
        x: VIEWPORT.width / 2,
        y: VIEWPORT.height / 2 + direction * distance,
      })),
    });
  await dispatchTouch('touchStart', 40);
  for (let distance = 50; distance <= 200; distance += 10) {
    await dispatchTouch('touchMove', distance);
  }
};

test('the first launch downloads at most 250 KB, images included', async () => {
  const responses = [];
  page.on('response', response => responses.push(response));
  const firstThumbnail = page.waitForResponse(/\/media\//);

  await openApp(page, preview.previewUrl);
  await firstThumbnail;
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );

  const bodies = await Promise.all(
    responses.filter(isServerResponse).map(response => response.body()),
  );
  expect(Buffer.concat(bodies).length).toBeLessThanOrEqual(HOME_BUDGET_BYTES);
});

test('a pinch enlarges the photo in the viewer', async () => {
  const response = await fetch(`${process.env.E2E_API_URL}/listings?limit=1`);
  const urls = (await response.json()).items.map(
    listing => listing.thumbnailUrl,
  );
  await openApp(page, preview.previewUrl, {
    route: ['ImageViewer', { urls, initialIndex: 0 }],
  });
  const photo = page.getByLabel('Photo 1 of 1');
  await photo.hover();

  await pinchOut();

  await page.waitForFunction(
    element => element.getBoundingClientRect().width > 1.5 * window.innerWidth,
    await photo.elementHandle(),
  );
  expect((await photo.boundingBox()).width).toBeGreaterThan(
    1.5 * VIEWPORT.width,
  );
});

test('scrolling the product list requests the next page', async () => {
  const cursors = [];
  page.on('request', request =>
    cursors.push(...new URL(request.url()).searchParams.getAll('cursor')),
  );
  await openApp(page, preview.previewUrl, { route: ['ProductList'] });
  await page.mouse.move(VIEWPORT.width / 2, VIEWPORT.height / 2);

  for (
    let scrollCount = 0;
    cursors.length === 0 && scrollCount < MAX_SCROLL_COUNT;
    scrollCount += 1
  ) {
    await page.mouse.wheel(0, VIEWPORT.height);
  }

  expect(cursors).not.toEqual([]);
});
