const fs = require('node:fs');
const http = require('node:http');
const { once } = require('node:events');
const path = require('node:path');
const logins = require('../../dev/logins.json');
const { setUpDeployment } = require('./support/deployment');
const { fetchStatus } = require('./support/records');
const { waitUntil } = require('./support/waitUntil');

const deployment = setUpDeployment();

const createDatabase = async name => {
  await deployment.postgres.runTool('createdb', name);
  return deployment.variables.DATABASE_URL.replace(/postgres$/, name);
};

describe('start-up', () => {
  it.each([
    ['SECRET_KEY', ''],
    ['SECRET_KEY', 'a'.repeat(64)],
    ['PUBLIC_URL', 'http://shila.example'],
    ['OPERATOR_NAME', ''],
    ['KANNEL_PASSWORD', ''],
    ['SMTP_URL', ''],
    ['MEDIA_BUCKET', ''],
    ['FLOOR_MODEL_PATH', ''],
    ['API_PORT', 'eighty'],
  ])('refuses %s="%s" and names the variable', (name, value) => {
    expect(deployment.runCommand(['serve'], { [name]: value })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(name),
    });
  });

  it('refuses a database that is not migrated', async () => {
    const DATABASE_URL = await createDatabase('unmigrated');

    expect(deployment.runCommand(['serve'], { DATABASE_URL }).stderr).toContain(
      'shila-server migrate',
    );
  });
});

describe('the production binary', () => {
  it.each(['/dev/sms', logins.seller, 'Aravalli Marbles', 'development-only'])(
    'does not contain "%s"',
    text => {
      expect(fs.readFileSync(process.env.SERVER_BINARY).includes(text)).toBe(
        false,
      );
    },
  );

  it('serves metrics only on the metrics address', async () => {
    const instance = await deployment.startInstance();

    expect(await (await fetch(instance.metricsUrl)).text()).toContain(
      'route="/ready"',
    );
    expect(await fetchStatus(instance, '/metrics')).toBe(404);
  });

  it('logs a request as JSON under the id in its response', async () => {
    const instance = await deployment.startInstance();
    const response = await fetch(`${instance.apiUrl}/categories`);
    const requestId = response.headers.get('x-request-id');

    const line = instance
      .readLog()
      .split('\n')
      .find(logLine => logLine.includes(requestId));

    expect(JSON.parse(line).span).toMatchObject({ route: '/categories' });
  });

  it('logs no phone number, token or URL signature', async () => {
    const instance = await deployment.startInstance();
    const buyer = await instance.createUser();
    const { url } = await instance.uploadImage(buyer, 'texture');
    await fetchStatus(instance, url);

    for (const secret of [
      buyer.user.phone,
      buyer.token,
      url.split('signature=')[1],
    ]) {
      expect(instance.readLog()).not.toContain(secret);
    }
  });

  it('finishes a request in progress on SIGTERM', async () => {
    const instance = await deployment.startInstance();
    const { token } = await instance.createUser();
    const request = http.request(`${instance.apiUrl}/me`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCode = instance.stop('SIGTERM');
    await waitUntil('the port is closed', () =>
      fetchStatus(instance, '/health').then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(
      request.end('{"displayName": "Asha"}'),
      'response',
    );

    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('a backup', () => {
  it('restores the listings and their photos', async () => {
    const { postgres, directory } = deployment;
    const localStorage = name => ({
      MEDIA_BUCKET: '',
      MEDIA_DIRECTORY: path.join(directory, name),
    });
    const original = await deployment.startInstance(localStorage('media'));
    const listing = await original.createListing(await original.createSeller());

    await postgres.runTool(
      'pg_dump',
      '--format=custom',
      '--file=shila.dump',
      'postgres',
    );
    fs.cpSync(path.join(directory, 'media'), path.join(directory, 'restored'), {
      recursive: true,
    });
    const DATABASE_URL = await createDatabase('restored');
    await postgres.runTool(
      'pg_restore',
      '--exit-on-error',
      '--no-owner',
      '--dbname=restored',
      'shila.dump',
    );
    const restored = await deployment.startInstance({
      DATABASE_URL,
      ...localStorage('restored'),
    });

    const { items } = await restored.get(`/listings?q=${listing.title}`);
    expect(items[0].id).toBe(listing.id);
    expect(await fetchStatus(restored, items[0].thumbnailUrl)).toBe(200);
  });
});
