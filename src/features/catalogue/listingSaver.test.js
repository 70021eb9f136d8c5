import { configureStore } from '@reduxjs/toolkit';
import { NETWORK_ERROR, sendRequest } from '../../services/httpClient';
import { baseApi } from '../../store/baseApi';
import { rootReducer } from '../../store/rootReducer';
import { createListingSaver } from './listingSaver';

jest.mock('../../services/httpClient');

const createSaver = () => {
  const { dispatch } = configureStore({
    reducer: rootReducer,
    // Batching would leave a timer running after the test.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware().concat(baseApi.middleware),
  });
  return createListingSaver({
    dispatch,
    listingId: 'lot',
    isNew: true,
    isResumed: false,
  });
};

const getRequests = () =>
  sendRequest.mock.calls.map(([{ method, body }]) => [method, body]);

beforeEach(() => sendRequest.mockReset().mockResolvedValue({ data: {} }));

test('overlapping saves create the listing once, then update it', async () => {
  const saveListing = createSaver();

  await Promise.all([saveListing({ title: 'A' }), saveListing({ title: 'B' })]);

  expect(getRequests()).toEqual([
    ['POST', { id: 'lot', title: 'A' }],
    ['PATCH', { title: 'B' }],
  ]);
});

test('after a lost response, the retry repeats the id and then sends the newer content', async () => {
  const saveListing = createSaver();
  sendRequest.mockResolvedValueOnce({ error: NETWORK_ERROR });
  await expect(saveListing({ title: 'A' })).rejects.toEqual(NETWORK_ERROR);

  await saveListing({ title: 'B' });

  expect(getRequests().slice(1)).toEqual([
    ['POST', { id: 'lot', title: 'B' }],
    ['PATCH', { title: 'B' }],
  ]);
});
