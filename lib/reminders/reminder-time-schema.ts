import { z } from 'zod';

import { createParserSchema } from '@/lib/input/parse-result';
import { parseTimeInput } from '@/lib/input/time-input';

export const reminderTimeFormSchema = z.object({
  reminderTime: createParserSchema(parseTimeInput),
});
