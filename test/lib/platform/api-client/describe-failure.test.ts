import { onlineManager } from '@tanstack/react-query';

import { describeConnectionFailure } from '@/lib/platform/api-client/describe-failure';
import { BackendError } from '@/lib/platform/services/backend';
import { locale } from '@/test/support/locale';

afterEach(() => onlineManager.setOnline(true));

test.each([
  [undefined, 'The server is not answering.'],
  ['internal_error', 'The server ran into a problem.'],
  ['unavailable', 'The server is starting up or briefly unavailable.'],
  ['rate_limited', 'The server has had too many requests.'],
])('online, the code %s is described as "%s"', (code, expectedCause) => {
  const error = new BackendError('unreachable', { code });

  expect(describeConnectionFailure(error, locale)).toBe(`Needs a connection. ${expectedCause}`);
});

test('offline, no server fault is named', () => {
  onlineManager.setOnline(false);

  expect(describeConnectionFailure(new BackendError('unreachable'), locale)).toBe(
    'Needs a connection',
  );
});
