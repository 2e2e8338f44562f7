import * as v from 'valibot';

import {
  RECORD_KINDS,
  RECORD_REGISTRY,
  type AnyContent,
  type RecordContent,
  type RecordKind,
} from '@/lib/contract/record-registry';
import { profileSchema, RECORD_SCHEMAS } from '@/lib/contract/records';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';

import type { ExportedSettings } from './exported-settings';

/** See docs/data.md. */
export const EXPORT_FORMAT_NAME = 'taravali-export';
export const EXPORT_FORMAT_VERSION = 2;
export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** The date at a birthplace is at most one day ahead of the UTC date. */
function isFutureDate(birthDate: string): boolean {
  const utcDate = new Date().toISOString().slice(0, 10);
  return birthDate > addCalendarDays(utcDate, 1);
}

export const IMPORT_SCHEMAS: { [Kind in RecordKind]: v.GenericSchema<RecordContent[Kind]> } = {
  ...RECORD_SCHEMAS,
  profile: v.pipe(
    profileSchema,
    v.forward(
      v.check((profile) => !isFutureDate(profile.birthDate)),
      ['birthDate'],
    ),
    v.forward(
      v.check((profile) => profile.timeCertainty === 'unknown' || profile.birthTime !== null),
      ['birthTime'],
    ),
    v.forward(
      v.check(
        (profile) => profile.timeCertainty !== 'approximate' || profile.timeToleranceMin !== null,
      ),
      ['timeToleranceMin'],
    ),
  ),
};

export type RecordLists = Record<RecordKind, AnyContent[]>;

export interface ExportContent {
  exportedAt: string;
  settings: ExportedSettings;
  records: RecordLists;
}

export function serializeExport({
  exportedAt,
  settings,
  records,
}: ExportContent): Uint8Array<ArrayBuffer> {
  const lists = RECORD_KINDS.map((kind) => [RECORD_REGISTRY[kind].exportList.key, records[kind]]);
  const json = {
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_FORMAT_VERSION,
    exportedAt,
    settings,
    ...Object.fromEntries(lists),
  };
  return new TextEncoder().encode(JSON.stringify(json, null, 2));
}
