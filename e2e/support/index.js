import { createTestApi } from './fixtures';

export { createPhoneNumber } from './apiClient';
export {
  createGstin,
  createJpeg,
  createTestApi,
  createUniqueName,
} from './fixtures';
export { navigate, renderApp } from './renderApp';
export { createPickedFile, createTestDevice } from './testDevice';
export { startTestServer } from './testServer';

/** The client of the dev server that the global setup started. */
export const testApi = createTestApi(process.env.E2E_API_URL);
