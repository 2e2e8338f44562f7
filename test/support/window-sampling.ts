import { castChartWindow } from '@/lib/domain/astrology';

/** `birth` has the fields of the reference fixtures. */
export function toChartInput({ utc, lat, lon }) {
  return { instant: new Date(utc), latitude: lat, longitude: lon };
}

export function castWindow(birth, toleranceMinutes = 0, options = undefined) {
  const input = toChartInput(birth);
  const [from, to] = [-1, 1].map(
    (side) => new Date(input.instant.getTime() + side * toleranceMinutes * 60_000),
  );
  return castChartWindow({ ...input, from, to, hasBirthTime: true }, options);
}

/** `stepCount + 1` evenly spaced births, from the start of the window to its end. */
export function listBirthsInWindow({ from, to, latitude, longitude }, stepCount) {
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    instant: new Date(from.getTime() + ((to - from) * step) / stepCount),
    latitude,
    longitude,
  }));
}

export function getValueAt({ candidates }, instant) {
  return candidates.findLast(({ from }) => from <= instant).value;
}
