import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGate } from '@/components/calendar/place/CalendarGate';

import { PlaceAlmanacScreen } from './PlaceAlmanacScreen';

export function AlmanacScreen(): ReactElement {
  const { t } = useTranslation('panchanga');
  return (
    <CalendarGate title={t('title')}>
      {(openPlaceSheet) => <PlaceAlmanacScreen onChangePlace={openPlaceSheet} />}
    </CalendarGate>
  );
}
