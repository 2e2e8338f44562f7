import * as zones from '@/lib/domain/zones';
import { createDevicePlaceInput } from '@/lib/features/pickers/place-input';
import { applyFormChanges, createFormValues } from '@/lib/features/profiles/form-values';
import { buildProfile } from '@/test/support/records';

const values = createFormValues(buildProfile(), zones);

describe('a detected location', () => {
  const detected = applyFormChanges(values, {
    place: createDevicePlaceInput({ latitude: 12.97, longitude: 77.59 }),
  });

  test('still needs review after it is named', () => {
    const next = applyFormChanges(detected, { place: { ...detected.place, label: 'Home' } });

    expect(next.needsPlaceReview).toBe(true);
  });

  test('needs no review once another place replaces it', () => {
    expect(applyFormChanges(detected, { place: values.place }).needsPlaceReview).toBe(false);
  });
});
