const INDEX_KEY = 'index';
const DEFAULT_LIMITS = { maxEntryCount: 300, maxCharacterCount: 4_000_000 };

const sumCharacterCounts = entries =>
  entries.reduce((total, { characterCount }) => total + characterCount, 0);

/**
 * A persistent least-recently-used cache of response bodies by URL.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 *   A database that nothing else uses.
 */
export const createResponseCache = (storage, limits = DEFAULT_LIMITS) => {
  let lastOperation = Promise.resolve();

  // Operations run in order because each rewrites the index. A storage failure,
  // such as a full disk, resolves as a cache miss.
  const enqueue = operation => {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  };

  /** Returns the index, least recently used first, without the entry of `url`. */
  const readOtherEntries = async url =>
    JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]').filter(
      entry => entry.url !== url,
    );

  const isOverLimit = entries =>
    entries.length > limits.maxEntryCount ||
    sumCharacterCounts(entries) > limits.maxCharacterCount;

  const storeAsNewest = async (url, json) => {
    const entries = [
      ...(await readOtherEntries(url)),
      { url, characterCount: json.length },
    ];
    const evictedUrls = [];
    while (isOverLimit(entries)) {
      evictedUrls.push(entries.shift().url);
    }
    await storage.setMany({
      [url]: json,
      [INDEX_KEY]: JSON.stringify(entries),
    });
    await storage.removeMany(evictedUrls);
  };

  return {
    /** Resolves to undefined on a miss. */
    read: url =>
      enqueue(async () => {
        const json = await storage.getItem(url);
        if (json === null) {
          return undefined;
        }
        await storeAsNewest(url, json);
        return JSON.parse(json);
      }),

    write: (url, body) =>
      enqueue(() => storeAsNewest(url, JSON.stringify(body))),

    remove: url =>
      enqueue(async () => {
        await storage.removeItem(url);
        await storage.setItem(
          INDEX_KEY,
          JSON.stringify(await readOtherEntries(url)),
        );
      }),

    clear: () => enqueue(() => storage.clear()),
  };
};
