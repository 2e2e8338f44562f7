import * as zones from '@/lib/domain/zones';
import { createDevicePlaceInput } from '@/lib/features/pickers/place-input';
import { applyFormChanges, createFormValues } from '@/lib/features/profiles/form-values';
import { buildProfile } from '@/test/support/records';

const values = createFormValues(buildProfile({ offsetOverrideSec: 3600 }), zones);

test.each([
  ['date', { day: '16' }],
  ['time', { clock: '07:30' }],
  ['time', { certainty: 'unknown' }],
  ['place', { latitude: '19' }],
  ['place', { zone: 'Asia/Dhaka' }],
])('changing the %s to %j drops the chosen offset', (fieldName, changes) => {
  const next = applyFormChanges(values, { [fieldName]: { ...values[fieldName], ...changes } });

  expect(next.offset).toBe('');
});

test.each([
  ['time', { certainty: 'approximate', tolerance: '30' }],
  ['place', { label: 'New Delhi' }],
])('changing the %s to %j keeps the chosen offset', (fieldName, changes) => {
  const next = applyFormChanges(values, { [fieldName]: { ...values[fieldName], ...changes } });

  expect(next.offset).toBe('UTC+01:00');
});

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
