import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import { sponsorListSchema, type Sponsor } from '@/lib/contract/sponsors';

import type { Api, ServerContext } from '../context';

async function readSponsors(filePath: string): Promise<Sponsor[]> {
  try {
    return v.parse(sponsorListSchema, JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    const reason = v.isValiError(error) ? v.summarize(error.issues) : String(error);
    throw new Error(`SPONSORS_FILE "${filePath}" is not a valid sponsor list:\n${reason}`);
  }
}

export async function registerSponsorRoutes(app: Api, { config }: ServerContext): Promise<void> {
  const sponsors = config.SPONSORS_FILE ? await readSponsors(config.SPONSORS_FILE) : [];
  const schema = { summary: 'List sponsor banners', response: { 200: sponsorListSchema } };
  app.get('/sponsors', { schema }, async () => sponsors);
}
