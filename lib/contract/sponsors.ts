import { z } from 'zod';

const sponsorSchema = z.object({
  title: z.string().min(1).max(60),
  line: z.string().min(1).max(140),
  link: z.url({ protocol: /^https$/ }).max(2000),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export const sponsorListSchema = z.array(sponsorSchema).max(20);
