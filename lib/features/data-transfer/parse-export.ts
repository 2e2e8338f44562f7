import * as v from 'valibot';

import { listPathKeys } from '@/lib/contract/describe-issues';
import { createIntegerSchema, timestampSchema } from '@/lib/contract/formats';
import { parseIfValid } from '@/lib/contract/parse-input';
import { removeNulCharacters } from '@/lib/contract/record-content';
import { FIELD_REFERENCES, getFieldText } from '@/lib/contract/record-references';
import {
  mapRecordKinds,
  RECORD_REGISTRY,
  type AnyContent,
  type RecordKind,
} from '@/lib/contract/record-registry';
import type { Locale } from '@/lib/platform/i18n/locale';
import type { PickedFile } from '@/lib/platform/services/device';

import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  IMPORT_SCHEMAS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  type ExportContent,
  type RecordLists,
} from './export-format';
import { exportedSettingsSchema } from './exported-settings';

/** `message` is translated and names the cause. */
export class InvalidExportError extends Error {}

const headerSchema = v.object({ format: v.literal(EXPORT_FORMAT_NAME), version: v.unknown() });

const envelopeSchema = v.looseObject({
  version: createIntegerSchema(1),
  exportedAt: timestampSchema,
  settings: exportedSettingsSchema,
});
type Envelope = v.InferOutput<typeof envelopeSchema>;

/** Drops a byte order mark. With `stream`, a truncated last character is not an encoding error. */
function decodeText(bytes: Uint8Array, { t }: Locale): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new InvalidExportError(t('data:invalid.encoding'));
  }
}

function parseJson(text: string, { t }: Locale): unknown {
  if (text.trim() === '') throw new InvalidExportError(t('data:invalid.empty'));
  try {
    return JSON.parse(text);
  } catch {
    const cause = /^\s*\{/.test(text) ? 'truncated' : 'foreign';
    throw new InvalidExportError(t(`data:invalid.${cause}`));
  }
}

function parseEnvelope(json: unknown, { t }: Locale): Envelope {
  const header = parseIfValid(headerSchema, json);
  if (!header) throw new InvalidExportError(t('data:invalid.foreign'));
  if (Number(header.version) > EXPORT_FORMAT_VERSION) {
    throw new InvalidExportError(t('data:invalid.newerVersion'));
  }
  const envelope = v.safeParse(envelopeSchema, json, { abortEarly: true });
  if (envelope.success) return envelope.output;
  // A setting is named as a whole, such as `settings.panchangaPlace`.
  const field = listPathKeys(envelope.issues[0]).slice(0, 2).join('.');
  throw new InvalidExportError(t('data:invalid.field', { field }));
}

function createRecordError(
  kind: RecordKind,
  index: number,
  field: string,
  { t }: Locale,
): InvalidExportError {
  const record = t(`data:recordNumbers.${kind}`, { number: index + 1 });
  return new InvalidExportError(t('data:invalid.record', { record, field }));
}

/** Validates one record at a time, so that a large invalid file fails at its first error. */
function parseRecords(envelope: Envelope, kind: RecordKind, locale: Locale): AnyContent[] {
  const { key, sinceVersion } = RECORD_REGISTRY[kind].exportList;
  const entries = envelope.version < sinceVersion ? [] : envelope[key];
  if (!Array.isArray(entries)) {
    throw new InvalidExportError(locale.t('data:invalid.field', { field: key }));
  }
  const seenIds = new Set<string>();
  return entries.map((entry, index) => {
    const input = entry && typeof entry === 'object' ? removeNulCharacters(entry) : entry;
    const result = v.safeParse(IMPORT_SCHEMAS[kind], input, { abortEarly: true });
    if (!result.success) {
      const [field = 'id'] = listPathKeys(result.issues[0]);
      throw createRecordError(kind, index, field, locale);
    }
    const record = result.output;
    if (seenIds.has(record.id)) throw createRecordError(kind, index, 'id', locale);
    seenIds.add(record.id);
    return record;
  });
}

function checkRequiredParents(records: RecordLists, locale: Locale): void {
  for (const { kind, field, parentKind, isRequired } of FIELD_REFERENCES) {
    if (!isRequired) continue;
    const parentIds = new Set(records[parentKind].map(({ id }) => id));
    const index = records[kind].findIndex((record) => !parentIds.has(getFieldText(record, field)));
    if (index !== -1) throw createRecordError(kind, index, field, locale);
  }
}

/** Rejects with an InvalidExportError unless the whole file is valid. */
export async function parseExportFile(file: PickedFile, locale: Locale): Promise<ExportContent> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new InvalidExportError(
      locale.t('data:invalid.tooLarge', { limit: MAX_IMPORT_MEGABYTES }),
    );
  }
  const envelope = parseEnvelope(
    parseJson(decodeText(await file.readBytes(), locale), locale),
    locale,
  );
  const records = mapRecordKinds((kind) => parseRecords(envelope, kind, locale));
  checkRequiredParents(records, locale);
  return { exportedAt: envelope.exportedAt, settings: envelope.settings, records };
}
