import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { FamilyDate } from '@/lib/features/calendar/family/family-date';
import {
  describeCandidateTithis,
  getFamilyTitle,
} from '@/lib/features/calendar/family/family-text';

import { openFamilyEditor } from './open-editor';

const OCCASION_ICONS = {
  shraddha: 'flame-outline',
  birthday: 'gift-outline',
  other: 'flower-outline',
} as const;

export function AnniversaryRow({ anniversary }: { anniversary: FamilyDate }): ReactElement {
  const { locale, reckoning } = useCalendarContext();

  return (
    <ListRow
      leading={<Icon name={OCCASION_ICONS[anniversary.occasion]} />}
      label={getFamilyTitle(anniversary, locale)}
      description={describeCandidateTithis(
        anniversary.candidates,
        anniversary.reckoning ?? reckoning,
        locale,
      )}
      onPress={() => openFamilyEditor(anniversary)}
    />
  );
}
