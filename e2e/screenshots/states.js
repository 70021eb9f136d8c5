const LONG_TEXT =
  'Premium Rajasthani Makrana Albeta mirror-polished bookmatched slabs ';
const LONGEST_LENGTHS = {
  title: 120,
  listingTitle: 120,
  firmName: 100,
  name: 100,
  message: 1000,
};

const lengthenText = (key, value) =>
  typeof value === 'string' && key in LONGEST_LENGTHS
    ? `${value} `
        .padEnd(LONGEST_LENGTHS[key], LONG_TEXT)
        .slice(0, LONGEST_LENGTHS[key])
    : value;

const emptyLists = (key, value) =>
  value?.items ? { ...value, items: [], nextCursor: null } : value;

const rewriteResponse = reviver => async route => {
  const response = await route.fetch();
  const json = response.ok()
    ? JSON.parse(await response.text(), reviver)
    : undefined;
  await route.fulfill({ response, json });
};

/**
 * How each state is derived from a scene. `handleRequest` intercepts the API's
 * GET requests; `offline` says whether the network goes before or after loading.
 */
const STATES = {
  loaded: {},
  loading: { handleRequest: () => {}, holdsRequests: true },
  empty: { handleRequest: rewriteResponse(emptyLists) },
  error: {
    handleRequest: route =>
      route.fulfill({
        status: 503,
        json: { code: 'unavailable', message: 'Unavailable' },
      }),
  },
  offline: { offline: 'after' },
  uncached: { handleRequest: route => route.abort(), offline: 'before' },
  long: { handleRequest: rewriteResponse(lengthenText), fontScale: 1.3 },
};

module.exports = { STATES };
