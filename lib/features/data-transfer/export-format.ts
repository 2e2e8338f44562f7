import type { z } from 'zod';

import {
  conversationSchema,
  messageSchema,
  profileSchema,
  savedItemSchema,
  type Message,
} from '@/lib/contract/records';
import type { RecordKind } from '@/lib/contract/sync';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import type { RecordContent } from '@/lib/platform/storage/records';

import type { ExportedSettings } from './exported-settings';

/** See docs/export-format.md. */
export const EXPORT_FORMAT_NAME = 'taravali-export';
export const EXPORT_FORMAT_VERSION = 1;
export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

/** The key under which the file lists each kind of record. */
export const LIST_KEYS = {
  profile: 'profiles',
  conversation: 'conversations',
  message: 'messages',
  saved: 'savedItems',
} as const satisfies Record<RecordKind, string>;

export function isMessageSettled({ status }: Message): boolean {
  return status !== 'sending' && status !== 'streaming';
}

/** The date at a birthplace is at most one day ahead of the UTC date. */
function isFutureDate(birthDate: string): boolean {
  const utcDate = new Date().toISOString().slice(0, 10);
  return birthDate > addCalendarDays(utcDate, 1);
}

export const IMPORT_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordContent[Kind]> } = {
  profile: profileSchema
    .refine((profile) => !isFutureDate(profile.birthDate), { path: ['birthDate'] })
    .refine((profile) => profile.timeCertainty === 'unknown' || profile.birthTime !== null, {
      path: ['birthTime'],
    })
    .refine(
      (profile) => profile.timeCertainty !== 'approximate' || profile.timeToleranceMin !== null,
      { path: ['timeToleranceMin'] },
    ),
  conversation: conversationSchema,
  message: messageSchema.refine(isMessageSettled, { path: ['status'] }),
  saved: savedItemSchema,
};

export type RecordLists = { [Kind in RecordKind]: RecordContent[Kind][] };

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
  const json = {
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_FORMAT_VERSION,
    exportedAt,
    settings,
    [LIST_KEYS.profile]: records.profile,
    [LIST_KEYS.conversation]: records.conversation,
    [LIST_KEYS.message]: records.message,
    [LIST_KEYS.saved]: records.saved,
  };
  return new TextEncoder().encode(JSON.stringify(json, null, 2));
}
