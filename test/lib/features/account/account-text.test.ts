import { describeAccountError } from '@/lib/features/account/account-text';
import { BackendError } from '@/lib/platform/services/backend';
import { locale } from '@/test/support/locale';

test.each([
  [5, 'a minute'],
  [900, '15 minutes'],
  [86_000, '24 hours'],
])('a retry delay of %i seconds is described as %s', (retryAfterSeconds, expected) => {
  const error = new BackendError('refused', { code: 'rate_limited', retryAfterSeconds });

  expect(describeAccountError(error, locale)).toBe(`Too many attempts. Try again in ${expected}.`);
});
