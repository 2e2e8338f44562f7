import { gte } from 'drizzle-orm';

import type { Database } from '../db/database';
import { gazetteerVersions, places } from '../db/schema';
import { ApiError } from '../http/api-error';

/** Increment it when a release changes what `readGazetteer` returns: servers then reload. */
export const GAZETTEER_VERSION = 2;

export async function isGazetteerCurrent(db: Database): Promise<boolean> {
  const isCurrent = gte(gazetteerVersions.version, GAZETTEER_VERSION);
  return (await db.$count(gazetteerVersions, isCurrent)) > 0;
}

/** Any version will do. It is stored in one transaction, so one row implies all of them. */
export async function requirePlacesLoaded(db: Database): Promise<void> {
  const rows = await db.select({ id: places.id }).from(places).limit(1);
  if (rows.length === 0) throw new ApiError('unavailable', 'Places are still being loaded');
}
