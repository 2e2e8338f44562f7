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

/** Ascending start angles of `sectorCount` equal sectors. */
export function divideCircle(sectorCount: number): number[] {
  return Array.from({ length: sectorCount }, (_, index) => (index * 360) / sectorCount);
}

/** Index of the sector that holds `angle`. Sector `i` starts at `edges[i]`; the last one wraps. */
export function getSectorIndex(angle: number, edges: readonly number[]): number {
  const nextEdgeIndex = edges.findIndex((edge) => edge > angle);
  return nextEdgeIndex > 0 ? nextEdgeIndex - 1 : edges.length - 1;
}
