import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { sponsorListSchema, type Sponsor } from '@/lib/contract/sponsors';

import type { Api, ServerContext } from '../context';

async function readSponsors(filePath: string): Promise<Sponsor[]> {
  try {
    return sponsorListSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`SPONSORS_FILE "${filePath}" is not a valid sponsor list:\n${reason}`);
  }
}

export async function registerSponsorRoutes(app: Api, { config }: ServerContext): Promise<void> {
  const sponsors = config.SPONSORS_FILE ? await readSponsors(config.SPONSORS_FILE) : [];
  const schema = { summary: 'List sponsor banners', response: { 200: sponsorListSchema } };
  app.get('/sponsors', { schema }, async () => sponsors);
}
