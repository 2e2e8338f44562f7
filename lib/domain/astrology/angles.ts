/** The equivalent angle in [0, 360). */
export function normalizeDegrees(angle: number): number {
  const remainder = angle % 360;
  // A tiny negative remainder plus 360 rounds to 360, and Math.abs removes negative zero.
  return remainder < 0 ? (remainder + 360) % 360 : Math.abs(remainder);
}

/** Signed difference `angle - origin`, in [-180, 180). */
export function subtractDegrees(angle: number, origin: number): number {
  return normalizeDegrees(angle - origin + 180) - 180;
}

/** The shorter arc between two angles, in [0, 180]. */
export function getArcDistance(angle: number, otherAngle: number): number {
  return Math.abs(subtractDegrees(angle, otherAngle));
}

/** The middle of the shorter arc between two angles, in [0, 360). */
export function getMidpoint(angle: number, otherAngle: number): number {
  return normalizeDegrees(angle + subtractDegrees(otherAngle, angle) / 2);
}

/** Ascending start angles of `sectorCount` equal sectors. */
export function divideCircle(sectorCount: number): number[] {
  return Array.from({ length: sectorCount }, (_, index) => (index * 360) / sectorCount);
}

/** Index of the sector that holds `angle`. Sector `i` starts at `edges[i]`; the last one wraps. */
export function getSectorIndex(angle: number, edges: readonly number[]): number {
  // A binary search for the first edge above `angle`: D60 has 720 edges.
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (edges[middle] > angle) high = middle;
    else low = middle + 1;
  }
  return low > 0 ? low - 1 : edges.length - 1;
}
