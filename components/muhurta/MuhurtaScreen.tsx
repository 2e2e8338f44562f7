import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGate } from '@/components/calendar/place/CalendarGate';

import { MuhurtaSearch } from './MuhurtaSearch';

export function MuhurtaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CalendarGate title={t('navigation.muhurta')}>
      {(openPlaceSheet) => <MuhurtaSearch onChangePlace={openPlaceSheet} />}
    </CalendarGate>
  );
}
