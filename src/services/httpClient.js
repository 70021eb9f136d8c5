import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/**
 * @typedef {object} ApiError
 * @property {number} status HTTP status, or 0 if no response arrived.
 * @property {string} code The server's code, `network` or `timeout`.
 * @property {string} [message]
 * @property {Record<string, string>} [fields] Error codes by field name.
 * @property {number} [retryAfterSeconds]
 */

/** @type {ApiError} */
export const NETWORK_ERROR = { status: 0, code: 'network' };

const httpClient = axios.create({
  transitional: { clarifyTimeoutError: true },
});

export const setApiUrl = apiUrl => {
  httpClient.defaults.baseURL = apiUrl;
};

export const getApiUrl = () => httpClient.defaults.baseURL;

/** Makes a root-relative server URL absolute. Returns other values unchanged. */
export const resolveMediaUrl = url =>
  url?.startsWith('/') ? `${getApiUrl()}${url}` : url;

export const getRequestUrl = ({ url, params }) =>
  httpClient.getUri({ url, params });

/** @returns {ApiError} */
const normalizeError = ({ response, code }) => {
  if (!response) {
    return code === 'ETIMEDOUT'
      ? { status: 0, code: 'timeout' }
      : NETWORK_ERROR;
  }
  const { status, data, headers } = response;
  return {
    status,
    // A proxy's error page has none of these properties.
    code: data?.code ?? 'unexpected_response',
    message: data?.message,
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
};

/**
 * Never rejects. Other properties of `request` are axios options.
 *
 * @param {{url: string, method?: string, params?: object, body?: unknown}} request
 * @returns {Promise<{data: unknown} | {error: ApiError}>}
 */
export const sendRequest = async ({ body, headers, ...options }, token) => {
  const isUpload = body instanceof FormData;
  try {
    const response = await httpClient.request({
      data: body,
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Android refuses FormData under axios's default content type.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
        ...headers,
      },
      ...options,
    });
    return { data: response.data || null };
  } catch (error) {
    return { error: normalizeError(error) };
  }
};
