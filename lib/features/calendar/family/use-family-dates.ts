import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { anniversaries, birthdays, profiles } from '@/lib/platform/storage/schema';

import { useCalendarContext } from '../calendar-context';
import { resolveAnniversary, resolveBirthday, type FamilyDate } from './family-date';
import { listFamilyDays, type FamilyDay } from './family-days';
import { selectAnniversaries, selectBirthdayProfiles } from './family-repository';

/** One record takes about 15 ms in an interpreter. */
const RECORDS_PER_TASK = 3;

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
    queryFn: async ({ signal }) => {
      const records = await store.read(async (database) => [
        ...(await selectBirthdayProfiles(database, userId)),
        ...(await selectAnniversaries(database, userId)),
      ]);
      const familyDates: FamilyDate[] = [];
      for (const record of records) {
        familyDates.push(
          'origin' in record ? resolveAnniversary(record, zones) : await resolveBirthday(record),
        );
        if (familyDates.length % RECORDS_PER_TASK === 0) await yieldToEventLoop(signal);
      }
      return familyDates;
    },
  });
}

/** The family days from `from` to `to` inclusive. Empty while the records load. */
export function useFamilyDays(from: string, to: string): FamilyDay[] {
  const { calendar } = useCalendarContext();
  const familyDates = useFamilyDates().data;
  return listFamilyDays(familyDates ?? [], { from, to }, calendar);
}
