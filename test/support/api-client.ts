import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'saffron lantern at dusk';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** `route` is a method and a path, such as `GET /health`. A string `body` is sent unchanged. */
export async function callApi(server, route, { body, token, headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** Returns the request body of POST /auth/verify. */
export async function startSignUp(server, email, password = TEST_PASSWORD) {
  const { body } = await callApi(server, 'POST /auth/signup', { body: { email, password } });
  return { attemptId: body.attemptId, code: await server.mailbox.waitForCode(email) };
}

/** Signs up through the API and the e-mailed code. Returns `{ email, token, user }`. */
export async function createAccount(server, email = generateEmail()) {
  const verification = await startSignUp(server, email);
  const { body } = await callApi(server, 'POST /auth/verify', { body: verification });
  return { email, ...body };
}
