import { describeAccountError, introduceConflicts } from '@/lib/features/account/account-text';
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

test('"Nothing was lost" is said when both versions were kept', () => {
  expect(introduceConflicts([{ resolution: 'keptBoth' }], locale)).toContain('Nothing was lost');
});

test.each(['recovered', 'renamed', 'deleted'])(
  '"Nothing was lost" is not said of a %s record',
  (resolution) => {
    const notices = [{ resolution: 'keptBoth' }, { resolution }];

    expect(introduceConflicts(notices, locale)).not.toContain('Nothing was lost');
  },
);
