import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useAnniversarySnapshot } from '@/lib/features/calendar/family/use-anniversary';
import { useZones } from '@/lib/features/pickers/use-zones';

import { AnniversaryForm } from './AnniversaryForm';

/** Leaves room for the first place suggestions above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

/** Serves `/anniversary/new`, and `/anniversary/<id>` for a stored anniversary. */
export function AnniversaryScreen(): ReactElement {
  const { t } = useTranslation('familyDates');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const anniversaryQuery = useAnniversarySnapshot(id);
  const zonesQuery = useZones();
  if (!isNew && anniversaryQuery.data === null) return <UnknownRouteScreen />;

  return (
    <DetailFrame title={t(isNew ? 'editor.newTitle' : 'edit.anniversary')}>
      <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
        <QueryContent query={anniversaryQuery}>
          {(anniversary) => (
            <QueryContent query={zonesQuery}>
              {(zones) => <AnniversaryForm key={id} anniversary={anniversary} zones={zones} />}
            </QueryContent>
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
