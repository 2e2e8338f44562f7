import * as v from 'valibot';

import { createListSchema, createTextSchema, createUrlSchema } from './formats';

const sponsorSchema = v.object({
  title: v.pipe(createTextSchema(60), v.nonEmpty()),
  line: v.pipe(createTextSchema(140), v.nonEmpty()),
  link: v.pipe(
    createTextSchema(2000),
    v.metadata({ format: 'uri' }),
    createUrlSchema(/^https:\/\//i, 'Expected an https:// URL'),
  ),
});
export type Sponsor = v.InferOutput<typeof sponsorSchema>;

export const sponsorListSchema = createListSchema(sponsorSchema, 20);
