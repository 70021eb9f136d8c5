import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolveMediaUrl, sendRequest, setApiUrl } from './httpClient';

let server;

const startServer = async handleRequest => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
};

describe('sendRequest', () => {
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  test('returns the code, fields and Retry-After of an API error', async () => {
    const body = {
      code: 'rate_limited',
      message: 'Wait.',
      fields: { phone: 'invalid' },
    };
    await startServer((request, response) =>
      response
        .writeHead(429, { 'retry-after': '42' })
        .end(JSON.stringify(body)),
    );

    expect(await sendRequest({ url: '/' })).toEqual({
      error: { ...body, status: 429, retryAfterSeconds: 42 },
    });
  });

  test("keeps only the status of a proxy's error page", async () => {
    await startServer((request, response) =>
      response.writeHead(502).end('<h1>Bad gateway</h1>'),
    );

    expect(await sendRequest({ url: '/' })).toEqual({
      error: { status: 502, code: 'unexpected_response' },
    });
  });

  test('reports a dropped connection as a network error', async () => {
    await startServer(request => request.destroy());

    expect(await sendRequest({ url: '/' })).toEqual({
      error: { status: 0, code: 'network' },
    });
  });

  test('reports a server that never answers as a timeout', async () => {
    await startServer(() => {});

    expect(await sendRequest({ url: '/', timeout: 10 })).toEqual({
      error: { status: 0, code: 'timeout' },
    });
  });
});

test.each([
  ['/media/a.jpg', 'https://api.example/media/a.jpg'],
  ['file:///photo.jpg', 'file:///photo.jpg'],
  [null, null],
])('resolveMediaUrl maps %s to %s', (url, expected) => {
  setApiUrl('https://api.example');
  expect(resolveMediaUrl(url)).toBe(expected);
});
