import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import * as fc from 'fast-check';

import { MAX_BATCH_SIZE, MAX_BODY_BYTES } from '@/lib/contract/limits';
import sponsors from '@/test/fixtures/sponsors.json';
import {
  callApi,
  createAccount,
  generateEmail,
  startSignUp,
  TEST_PASSWORD,
} from '@/test/support/api-client';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { startTestServer } from '@/test/support/test-server';

import { waitUntil } from './support';

const APP_HTML = '<!doctype html><title>Taravali</title>';
const BUNDLE_PATH = `/js/index-${'a'.repeat(32)}.js`;
const ALLOWED_ORIGIN = 'https://app.example.com';

let server;
let token;
let webDirectory;

beforeAll(async () => {
  webDirectory = mkdtempSync(path.join(tmpdir(), 'taravali-web-'));
  mkdirSync(path.join(webDirectory, 'js'));
  writeFileSync(path.join(webDirectory, 'index.html'), APP_HTML);
  writeFileSync(path.join(webDirectory, BUNDLE_PATH), '');
  server = await startTestServer({
    env: {
      WEB_DIRECTORY: webDirectory,
      ALLOWED_ORIGINS: ALLOWED_ORIGIN,
      SPONSORS_FILE: 'test/fixtures/sponsors.json',
    },
  });
  ({ token } = await createAccount(server));
});
afterAll(async () => {
  await server?.close();
  rmSync(webDirectory, { recursive: true });
});

describe('malformed input', () => {
  test.each([
    ['GET /profiles?cursor=x', undefined],
    ['GET /profiles?limit=201', undefined],
    ['GET /places', undefined],
    ['GET /places?q=a&q=b', undefined],
    [`GET /places?q=${'a'.repeat(101)}`, undefined],
    ['GET /%E0%A4', undefined],
    ['GET /js/%00.js', undefined],
    ['PUT /profiles', '{"records": ['],
    ['PUT /profiles', ''],
    ['PUT /profiles', '{"__proto__": {}, "records": []}'],
    ['POST /auth/verify', { attemptId: 'x', code: '123456' }],
  ])('%s with body %j gives 400', async (route, body) => {
    const reply = await callApi(server, route, { token, body });
    expect(reply).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.constantFrom('\0', '\ud83d', 2 ** 53, -1, 'x'.repeat(300), `${TEST_PASSWORD}\0`, '123456'),
  );

  test('an arbitrary field value in an account request never gives 5xx', async () => {
    const paths = ['signup', 'verify', 'resend', 'signin', 'reset', 'reset/confirm', 'password'];
    const fields = {
      password: TEST_PASSWORD,
      currentPassword: 'not the password',
      newPassword: TEST_PASSWORD,
      attemptId: buildProfile().id,
      code: '000000',
    };
    const anyField = fc.constantFrom('email', ...Object.keys(fields));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        anyField,
        anyValue,
        async (name, field, value) => {
          const body = { email: generateEmail(), ...fields, [field]: value };
          expect(
            (await callApi(server, `POST /auth/${name}`, { token, body })).status,
          ).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('an arbitrary field value in a mutation never fails the request', async () => {
    const anyField = fc.constantFrom('history', 'renameId', ...Object.keys(buildEdit({})));
    await fc.assert(
      fc.asyncProperty(anyField, anyValue, async (field, value) => {
        // The JSON parser refuses the whole body if any key is `__proto__`.
        fc.pre(!JSON.stringify(value).includes('"__proto__":'));
        const body = { records: [buildEdit(buildProfile(), { [field]: value })] };
        expect((await callApi(server, 'PUT /profiles', { token, body })).status).toBe(200);
      }),
      { seed: 1 },
    );
  });

  test('an arbitrary place query never fails the request', async () => {
    const anyQuery = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
    await fc.assert(
      fc.asyncProperty(anyQuery, async (query) => {
        expect((await callApi(server, `GET /places?q=${encodeURIComponent(query)}`)).status).toBe(
          200,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('size limits', () => {
  test('an oversized body is refused with the limit', async () => {
    // Only the headers are sent: the server closes the connection, which can fail a pending write.
    const headers = { 'Content-Type': 'application/json', 'Content-Length': MAX_BODY_BYTES + 1 };
    const upload = request(`${server.url}/saved`, { method: 'PUT', headers }).end();

    const [response] = await once(upload, 'response');

    expect(response.statusCode).toBe(413);
    expect(await json(response)).toEqual({
      code: 'body_too_large',
      message: expect.stringContaining(String(MAX_BODY_BYTES)),
    });
  });

  test('an oversized batch is refused with the limit', async () => {
    const body = { records: Array(MAX_BATCH_SIZE + 1).fill(null) };
    expect(await callApi(server, 'PUT /saved', { token, body })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(String(MAX_BATCH_SIZE)) },
    });
  });
});

describe('web build', () => {
  const headers = { Accept: 'text/html,*/*;q=0.8' };

  test.each(['/', '/profiles', '/saved', '/journal', '/account', '/chat?draft=a.b', '/learn/moon'])(
    'a browser navigation to %s gets the app',
    async (url) => {
      const reply = await callApi(server, `GET ${url}`, { headers });
      expect([reply.status, reply.body]).toEqual([200, APP_HTML]);
    },
  );

  test.each(['/profiles', '/conversations', '/saved', '/journal', '/account'])(
    'an API request to %s without a token gets 401',
    async (url) => {
      expect((await callApi(server, `GET ${url}`)).status).toBe(401);
    },
  );

  test('a missing file gives 404, not the app', async () => {
    expect((await callApi(server, 'GET /js/missing.js', { headers })).status).toBe(404);
  });

  test.each([
    ['/index.html', 'no-cache'],
    [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
    ['/profiles', 'no-store'],
  ])('%s has Cache-Control: %s', async (url, expected) => {
    const reply = await callApi(server, `GET ${url}`, { token });
    expect(reply.headers.get('Cache-Control')).toBe(expected);
  });

  test('the content security policy allows no inline or third-party script', async () => {
    const reply = await callApi(server, 'GET /profiles', { headers });
    const directives = reply.headers.get('Content-Security-Policy').split(';');
    expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
  });
});

describe('CORS', () => {
  async function sendPreflight(origin) {
    const headers = { Origin: origin, 'Access-Control-Request-Method': 'PUT' };
    return (await callApi(server, 'OPTIONS /profiles', { headers })).headers;
  }

  test('a listed origin may use PUT and DELETE', async () => {
    const headers = await sendPreflight(ALLOWED_ORIGIN);
    expect(headers.get('Access-Control-Allow-Origin')).toBe(ALLOWED_ORIGIN);
    expect(headers.get('Access-Control-Allow-Methods')).toContain('PUT, DELETE');
  });

  test('any other origin is not allowed', async () => {
    const headers = await sendPreflight('https://other.example.com');
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});

test('GET /sponsors serves the configured file', async () => {
  expect((await callApi(server, 'GET /sponsors')).body).toEqual(sponsors);
});

test("the OpenAPI description carries the contract's rules", async () => {
  const { paths } = (await callApi(server, 'GET /openapi.json')).body;
  const getBodyFields = ({ requestBody }) =>
    requestBody.content['application/json'].schema.properties;
  expect(getBodyFields(paths['/auth/signup'].post).password).toMatchObject({
    minLength: 10,
    maxLength: 128,
  });
  expect(JSON.stringify(getBodyFields(paths['/profiles'].put))).toContain('baseRevision');
});

test('one log line has the route, status and duration of a request', async () => {
  await callApi(server, 'GET /conversations', { token });
  const findLine = () => server.getLog().match(/^.*"GET","route":"\/conversations".*\n/m)?.[0];
  await waitUntil(findLine);

  expect(JSON.parse(findLine())).toMatchObject({
    res: { statusCode: expect.any(Number) },
    responseTime: expect.any(Number),
  });
});

test('the log holds no credentials, address, body or query, also when a query fails', async () => {
  const email = generateEmail();
  await callApi(server, 'GET /places?q=Sringeri');
  await callApi(server, 'GET /missing?q=Sringeri');
  await callApi(server, 'PUT /profiles', {
    token,
    body: { records: [buildEdit(buildProfile({ placeLabel: 'Sringeri' }))] },
  });
  const attempt = await startSignUp(server, email);
  await server.pool.query(`ALTER TABLE users ADD CHECK (email <> '${email}')`);
  await callApi(server, 'POST /auth/verify', { body: attempt });
  await waitUntil(() => server.getLog().includes('Request failed'));

  for (const secret of [
    email,
    token,
    TEST_PASSWORD,
    attempt.attemptId,
    `"${attempt.code}"`,
    '$argon2',
    'Sringeri',
  ]) {
    expect(server.getLog()).not.toContain(secret);
  }
});
