import { writeFileSync } from 'node:fs';

import lookUpZone from '@photostructure/tz-lookup';
import { find as findExactZones } from 'geo-tz/all';

import { isPolar } from '@/lib/domain/zones/great-circle';
import type { ZonedPlace } from '@/lib/domain/zones/types';
import { getCurrentZoneId } from '@/lib/domain/zones/zone-names';
import {
  CELLS_PER_DEGREE,
  isNauticalZone,
  rankZones,
  type ZoneCorrections,
} from '@/lib/domain/zones/zone-ranking';
import { readCountryTowns } from '@/server/places/gazetteer/town-sources';
import { listTownZones } from '@/server/places/gazetteer/town-zones';

const OUTPUT_PATH = 'lib/domain/zones/data/zone-corrections.json';
const SOURCE =
  'geo-tz (timezone-boundary-builder, © OpenStreetMap contributors, ODbL) and GeoNames (CC BY 4.0)';

/** In these countries a town's own zone must rank first. Elsewhere it must be offered. */
const HOME_ZONES: Partial<Record<string, string>> = { IN: 'Asia/Kolkata', NP: 'Asia/Kathmandu' };
const GRID_BOUNDS = { south: 6, north: 38, west: 67, east: 99 };
/** The centre and corners of a cell, as fractions of its side. */
const CELL_SAMPLES = [
  [0, 0],
  [-0.5, -0.5],
  [-0.5, 0.5],
  [0.5, -0.5],
  [0.5, 0.5],
];

function isHomeZone(zoneId: string): boolean {
  return Object.values(HOME_ZONES).includes(zoneId);
}

/** geo-tz's zone for a cell in which tz-lookup misplaces a border of a home zone; otherwise null. */
function findCellCorrection(row: number, column: number): string | null {
  const exactZones = findExactZones(row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE);
  // In a disputed area geo-tz lists the zone of each claimant.
  const exactZone = exactZones.find(isHomeZone) ?? exactZones[0];
  if (isNauticalZone(exactZone)) return null;
  const isMisplaced = CELL_SAMPLES.map(([north, east]) =>
    lookUpZone((row + north) / CELLS_PER_DEGREE, (column + east) / CELLS_PER_DEGREE),
  ).some((zoneId) => zoneId !== exactZone && [zoneId, exactZone].some(isHomeZone));
  return isMisplaced ? exactZone : null;
}

function buildGrid(): Omit<ZoneCorrections, 'towns'> {
  const [firstRow, lastRow, firstColumn, lastColumn] = Object.values(GRID_BOUNDS).map(
    (degrees) => degrees * CELLS_PER_DEGREE,
  );
  const zoneIds: string[] = [];
  const rows: ZoneCorrections['rows'] = {};
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const zoneId = findCellCorrection(row, column);
      if (zoneId === null) continue;
      if (!zoneIds.includes(zoneId)) zoneIds.push(zoneId);
      const zoneIndex = zoneIds.indexOf(zoneId);
      const runs = (rows[row] ??= []);
      const lastRun = runs.at(-1);
      if (lastRun?.[1] === column - 1 && lastRun[2] === zoneIndex) lastRun[1] = column;
      else runs.push([column, column, zoneIndex]);
    }
  }
  return { zoneIds, rows };
}

/** Each town with the zone that place search gives it. */
function readZonedTowns(): ZonedPlace[] {
  const countries = [...readCountryTowns()];
  const towns = [
    ...countries.flatMap(({ detailedTowns }) => detailedTowns),
    ...countries.flatMap(({ recentTowns }) => recentTowns),
  ];
  const searchZones = listTownZones(towns);
  return towns.map(({ latitude, longitude, countryCode }, index) => ({
    latitude,
    longitude,
    zone: HOME_ZONES[countryCode] ?? getCurrentZoneId(searchZones[index]),
  }));
}

function isRankedCorrectly(town: ZonedPlace, corrections: ZoneCorrections): boolean {
  const zoneIds = rankZones(town, corrections);
  return isHomeZone(town.zone) ? zoneIds[0] === town.zone : zoneIds.includes(town.zone);
}

/** `[latitude, longitude]` to one decimal, without duplicates. */
function listPolarPositions(towns: ZonedPlace[]): number[][] {
  const positions = towns
    .filter(isPolar)
    .map(({ latitude, longitude }) =>
      [latitude, longitude].map((value) => Number(value.toFixed(1))),
    );
  return [...new Map(positions.map((position) => [position.join(), position])).values()];
}

const towns = readZonedTowns();
const corrections: ZoneCorrections = { ...buildGrid(), towns: [] };
for (const town of towns) {
  if (!isRankedCorrectly(town, corrections)) corrections.towns.push(town);
}
const output = { source: SOURCE, ...corrections, polarTowns: listPolarPositions(towns) };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output)}\n`);
