import { listAlternativeOffsets } from '@/lib/domain/zones';
import { buildProfile } from '@/test/support/records';

const STANDARD_TIME = { seconds: 19_800, kind: 'standard' };
/** 77.21° at four minutes a degree. */
const DELHI_MEAN_TIME = { seconds: 18_530, kind: 'localMeanTime' };

test.each([
  ['1990-06-15', [DELHI_MEAN_TIME]],
  ['1944-06-15', [STANDARD_TIME, DELHI_MEAN_TIME]],
  ['1946-01-15', [{ seconds: 23_400, kind: 'warTime' }, DELHI_MEAN_TIME]],
  ['1890-06-15', [STANDARD_TIME]],
])('a birth in Delhi on %s has the alternative offsets %j', (birthDate, expectedOffsets) => {
  expect(listAlternativeOffsets(buildProfile({ birthDate }))).toEqual(expectedOffsets);
});
