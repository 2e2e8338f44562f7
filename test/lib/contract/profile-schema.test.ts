import * as v from 'valibot';

import { profileSchema } from '@/lib/contract/records';
import { buildProfile } from '@/test/support/records';

test.each(['1800-01-01', '2100-12-31'])(
  'a profile record accepts the birth date %s',
  (birthDate) => {
    expect(v.parse(profileSchema, buildProfile({ birthDate })).birthDate).toBe(birthDate);
  },
);

test.each(['1799-12-31', '2101-01-01'])(
  'a profile record refuses the birth date %s',
  (birthDate) => {
    expect(() => v.parse(profileSchema, buildProfile({ birthDate }))).toThrow(
      'birthDate must be from 1800-01-01 to 2100-12-31',
    );
  },
);
