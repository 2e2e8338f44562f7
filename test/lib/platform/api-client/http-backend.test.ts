import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpBackend } from '@/lib/platform/api-client/http-backend';

jest.mock('@/lib/contract/limits', () => ({
  ...jest.requireActual('@/lib/contract/limits'),
  REQUEST_TIMEOUT_MS: 2000,
}));

let server;
let backend;
let respond;

beforeAll(async () => {
  server = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  backend = createHttpBackend(`http://127.0.0.1:${server.address().port}`);
});
afterAll(() => server.close().closeAllConnections());

const formatError = (code, fields = {}) => JSON.stringify({ code, message: code, ...fields });

test.each([
  [401, formatError('unauthorized'), { kind: 'unauthorized' }],
  [403, formatError('invalid_credentials'), { kind: 'refused', code: 'invalid_credentials' }],
  [
    429,
    formatError('rate_limited', { retryAfterSeconds: 9 }),
    { kind: 'refused', retryAfterSeconds: 9 },
  ],
  [501, formatError('mail_not_configured'), { kind: 'refused', code: 'mail_not_configured' }],
  [503, formatError('unavailable'), { kind: 'unreachable' }],
  [502, '<html>Bad gateway</html>', { kind: 'unreachable', code: 'unavailable' }],
  [200, '<html>Captive portal</html>', { kind: 'unreachable' }],
])('status %i with body %s rejects with %j', async (status, body, expected) => {
  respond = (response) => response.writeHead(status).end(body);
  await expect(backend.getUser('token')).rejects.toMatchObject(expected);
});

test('a dropped connection is unreachable', async () => {
  respond = (response) => response.destroy();
  await expect(backend.getSponsors()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a server that never answers times out as unreachable', async () => {
  respond = () => {};
  await expect(backend.getSponsors()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a build without a server address is unconfigured', async () => {
  await expect(createHttpBackend(null).getSponsors()).rejects.toMatchObject({
    kind: 'unconfigured',
  });
});
