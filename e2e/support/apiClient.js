const { randomInt } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { CACHE_DIRECTORY } = require('../../dev/settings');

/** @typedef {{token: string, user: object}} Session */

const createPhoneNumber = () => `+917${randomInt(1e8, 1e9)}`;

/**
 * Calls the HTTP API at `apiUrl`, to arrange and inspect a test's data.
 *
 * @param {(phone: string) => Promise<string>} [readSmsText] Replaces `/dev/sms`.
 */
const createApiClient = (apiUrl, readSmsText) => {
  /**
   * Resolves to the response body. Rejects with `status` and `responseText` unless
   * the status is 2xx.
   *
   * @param {{session?: Session, body?: object | FormData}} [options]
   */
  const request = async (method, url, { session, body } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + url, {
      method,
      headers: {
        // Busy test processes can miss the server closing an idle connection.
        connection: 'close',
        ...(session && { authorization: `Bearer ${session.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      const { status } = response;
      const error = new Error(`${method} ${url} returned ${status}: ${text}`);
      throw Object.assign(error, { status, responseText: text });
    }
    return text ? JSON.parse(text) : null;
  };

  const get = (url, session) => request('GET', url, { session });

  const readDevSmsText = async phone => {
    const { items } = await get(`/dev/sms?phone=${encodeURIComponent(phone)}`);
    return items[0].text;
  };

  const readSmsCode = async phone => {
    const text = await (readSmsText ?? readDevSmsText)(phone);
    return text.match(/\b\d{6}\b/)[0];
  };

  /** @returns {Promise<Session>} */
  const signIn = async phone => {
    await request('POST', '/auth/send-code', { body: { phone } });
    return request('POST', '/auth/verify', {
      body: { phone, code: await readSmsCode(phone) },
    });
  };

  /**
   * Returns the session of a role in dev/logins.json. Its token is kept on disk,
   * because a number receives only five codes an hour.
   */
  const getDevSession = async role => {
    const phone = require('../../dev/logins.json')[role];
    const tokenPath = path.join(
      CACHE_DIRECTORY,
      'tokens',
      `${new URL(apiUrl).port}-${role}`,
    );
    try {
      const token = fs.readFileSync(tokenPath, 'utf8');
      return { token, user: await get('/me', { token }) };
    } catch {
      const session = await signIn(phone);
      fs.mkdirSync(path.dirname(tokenPath), { recursive: true });
      fs.writeFileSync(tokenPath, session.token);
      return session;
    }
  };

  return {
    apiUrl,
    request,
    get,
    post: (url, session, body) => request('POST', url, { session, body }),
    patch: (url, session, body) => request('PATCH', url, { session, body }),
    readSmsCode,
    signIn,
    getDevSession,
  };
};

module.exports = { createApiClient, createPhoneNumber };
