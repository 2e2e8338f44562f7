import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { mapInSlices } from '@/lib/platform/query/map-in-slices';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { anniversaries, birthdays, profiles } from '@/lib/platform/storage/schema';

import { useCalendarContext } from '../calendar-context';
import { resolveAnniversary, resolveBirthday, type FamilyDate } from './family-date';
import { listFamilyDays, type FamilyDay } from './family-days';
import { selectAnniversaries, selectBirthdayProfiles } from './family-repository';

/** The selected birthdays and then the anniversaries, each by name. */
export function useFamilyDates(): UseQueryResult<FamilyDate[]> {
  const { zones } = useCalendarContext();
  const { store } = useServices();
  const userId = useUserId();
  // Not `useLocalQuery`, which would hold the store's queue during the astronomy.
  return useQuery({
    queryKey: ['local', userId, 'family-dates'],
    meta: { tableNames: [anniversaries, birthdays, profiles].map(getTableName) },
    staleTime: Infinity,
    queryFn: async ({ client, signal }) => {
      const records = await store.read(async (database) => [
        ...(await selectBirthdayProfiles(database, userId)),
        ...(await selectAnniversaries(database, userId)),
      ]);
      // One record takes about 15 ms in an interpreter, so a write resolves only those it changed.
      const resolveRecord = (record: (typeof records)[number]): Promise<FamilyDate> =>
        client.query({
          queryKey: ['family-date', record],
          queryFn: () =>
            'origin' in record ? resolveAnniversary(record, zones) : resolveBirthday(record),
          staleTime: Infinity,
        });
      return mapInSlices(records, resolveRecord, signal);
    },
  });
}

/** The family days from `from` to `to` inclusive. Empty while the records load. */
export function useFamilyDays(from: string, to: string): FamilyDay[] {
  const { calendar } = useCalendarContext();
  const familyDates = useFamilyDates().data;
  return listFamilyDays(familyDates ?? [], { from, to }, calendar);
}
