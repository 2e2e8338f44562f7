import { z } from 'zod';

import type { RecordKind } from '@/lib/contract/sync';
import type { Locale } from '@/lib/platform/i18n/locale';
import type { PickedFile } from '@/lib/platform/services/device';
import type { RecordContent } from '@/lib/platform/storage/records';

import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  IMPORT_SCHEMAS,
  LIST_KEYS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  type ExportContent,
} from './export-format';
import { exportedSettingsSchema } from './exported-settings';

/** `message` is translated and names the cause. */
export class InvalidExportError extends Error {}

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT_NAME), version: z.unknown() });

// Records are validated one at a time, so that a large invalid file fails at its first error.
const unparsedList = z.array(z.unknown());
const envelopeSchema = z.object({
  version: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  settings: exportedSettingsSchema,
  [LIST_KEYS.profile]: unparsedList,
  [LIST_KEYS.conversation]: unparsedList,
  [LIST_KEYS.message]: unparsedList,
  [LIST_KEYS.saved]: unparsedList,
});
type Envelope = z.infer<typeof envelopeSchema>;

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
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidExportError(t('data:invalid.foreign'));
  if (Number(header.data.version) > EXPORT_FORMAT_VERSION) {
    throw new InvalidExportError(t('data:invalid.newerVersion'));
  }
  const envelope = envelopeSchema.safeParse(json);
  if (envelope.success) return envelope.data;
  const field = envelope.error.issues[0].path.join('.');
  throw new InvalidExportError(t('data:invalid.field', { field }));
}

function createRecordError(
  kind: RecordKind,
  index: number,
  field: PropertyKey,
  { t }: Locale,
): InvalidExportError {
  const record = t(`data:recordNumbers.${kind}`, { number: index + 1 });
  return new InvalidExportError(t('data:invalid.record', { record, field: String(field) }));
}

function parseRecords<Kind extends RecordKind>(
  envelope: Envelope,
  kind: Kind,
  locale: Locale,
): RecordContent[Kind][] {
  const entries: unknown[] = envelope[LIST_KEYS[kind]];
  const seenIds = new Set<string>();
  return entries.map((entry, index) => {
    const record = IMPORT_SCHEMAS[kind].safeParse(entry);
    if (!record.success)
      throw createRecordError(kind, index, record.error.issues[0].path[0] ?? 'id', locale);
    if (seenIds.has(record.data.id)) throw createRecordError(kind, index, 'id', locale);
    seenIds.add(record.data.id);
    return record.data;
  });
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
  const records = {
    profile: parseRecords(envelope, 'profile', locale),
    conversation: parseRecords(envelope, 'conversation', locale),
    message: parseRecords(envelope, 'message', locale),
    saved: parseRecords(envelope, 'saved', locale),
  };

  const conversationIds = new Set(records.conversation.map(({ id }) => id));
  const orphanIndex = records.message.findIndex(
    ({ conversationId }) => !conversationIds.has(conversationId),
  );
  if (orphanIndex !== -1) throw createRecordError('message', orphanIndex, 'conversationId', locale);

  return { exportedAt: envelope.exportedAt, settings: envelope.settings, records };
}
