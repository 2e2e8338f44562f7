import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSections } from './CalendarSections';
import { CalendarGate } from './place/CalendarGate';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <CalendarGate title={t('title')}>
      {(openPlaceSheet) => <CalendarSections onChangePlace={openPlaceSheet} />}
    </CalendarGate>
  );
}
