import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '@/lib/contract/records';
import { i18n } from '@/lib/platform/i18n/i18n';

export const titleFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('chat:rename.required') })
    .max(MAX_LABEL_LENGTH, {
      error: () => i18n.t('chat:rename.tooLong', { maxLength: MAX_LABEL_LENGTH }),
    }),
});
