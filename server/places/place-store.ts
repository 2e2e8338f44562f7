import type { Database } from '../db/database';
import { places } from '../db/schema';
import { ApiError } from '../http/api-error';

/** The gazetteer is stored in one transaction, so one row implies all of them. */
export async function hasPlaces(db: Database): Promise<boolean> {
  const rows = await db.select({ id: places.id }).from(places).limit(1);
  return rows.length > 0;
}

export async function requirePlacesLoaded(db: Database): Promise<void> {
  if (!(await hasPlaces(db))) throw new ApiError('unavailable', 'Places are still being loaded');
}
