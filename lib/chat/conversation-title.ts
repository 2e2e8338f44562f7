import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '@/lib/contract/records';
import { i18n } from '@/lib/i18n/i18n';

const DERIVED_TITLE_LENGTH = 60;

export const titleFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('chat:rename.required') })
    .max(MAX_LABEL_LENGTH, {
      error: () => i18n.t('chat:rename.tooLong', { maxLength: MAX_LABEL_LENGTH }),
    }),
});

/** The start of `text` on one line. It is cut between code points, so no emoji is halved. */
export function deriveTitle(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const title = codePoints.slice(0, DERIVED_TITLE_LENGTH).join('').trim();
  return codePoints.length > DERIVED_TITLE_LENGTH ? `${title}…` : title;
}
