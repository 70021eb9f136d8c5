import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createResponseCache } from './responseCache';

const storage = createAsyncStorage('test');
const createCache = () =>
  createResponseCache(storage, { maxEntryCount: 2, maxCharacterCount: 20 });
const readAll = (cache, urls) => Promise.all(urls.map(cache.read));

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.clear();
});

test('a new cache reads what an earlier one stored', async () => {
  await createCache().write('/a', { id: 1 });
  expect(await createCache().read('/a')).toEqual({ id: 1 });
});

test('evicts the least recently used entry past maxEntryCount', async () => {
  const cache = createCache();
  cache.write('/a', 1);
  cache.write('/b', 2);
  cache.read('/a');
  cache.write('/c', 3);
  expect(await readAll(cache, ['/a', '/b', '/c'])).toEqual([1, undefined, 3]);
});

test('evicts entries past maxCharacterCount', async () => {
  const cache = createCache();
  cache.write('/a', 'a'.repeat(10));
  cache.write('/b', 'b'.repeat(10));
  expect(await readAll(cache, ['/a', '/b'])).toEqual([
    undefined,
    'b'.repeat(10),
  ]);
});

test('remove deletes one entry', async () => {
  const cache = createCache();
  cache.write('/a', 1);
  cache.write('/b', 2);
  cache.remove('/a');
  expect(await readAll(cache, ['/a', '/b'])).toEqual([undefined, 2]);
});

test('clear also deletes a write that was still queued', async () => {
  const cache = createCache();
  cache.write('/a', 1);
  await cache.clear();
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a storage failure does not block later operations', async () => {
  const cache = createCache();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  cache.write('/a', 1);
  cache.write('/b', 2);
  expect(await readAll(cache, ['/a', '/b'])).toEqual([undefined, 2]);
});
