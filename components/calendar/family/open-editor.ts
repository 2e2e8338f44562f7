import { openRoute } from '@/components/navigation/open-route';
import type { FamilyDate } from '@/lib/features/calendar/family/family-date';

/** Opens the editor of the record behind a family date. The id `new` opens an empty one. */
export function openFamilyEditor({ source, id }: Pick<FamilyDate, 'source' | 'id'>): void {
  openRoute({
    pathname: source === 'profile' ? '/profile/[id]' : '/anniversary/[id]',
    params: { id },
  });
}
