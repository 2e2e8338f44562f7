import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '@/lib/contract/records';
import type { Locale } from '@/lib/platform/i18n/locale';

export function createTitleFormSchema({ t }: Locale): z.ZodObject<{ title: z.ZodString }> {
  return z.object({
    title: z
      .string()
      .trim()
      .min(1, t('chat:rename.required'))
      .max(MAX_LABEL_LENGTH, t('chat:rename.tooLong', { maxLength: MAX_LABEL_LENGTH })),
  });
}
