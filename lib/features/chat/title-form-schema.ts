import * as v from 'valibot';

import { MAX_LABEL_LENGTH } from '@/lib/contract/records';
import type { Locale } from '@/lib/platform/i18n/locale';

export function createTitleFormSchema({ t }: Locale): v.GenericSchema<{ title: string }> {
  return v.object({
    title: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('chat:rename.required')),
      v.maxCodePoints(MAX_LABEL_LENGTH, t('chat:rename.tooLong', { maxLength: MAX_LABEL_LENGTH })),
    ),
  });
}
