import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useFamilyDates } from '@/lib/features/calendar/family/use-family-dates';

import { CalendarGate } from '../place/CalendarGate';
import { FamilyRecords } from './FamilyRecords';
import { FamilyYear } from './FamilyYear';

function FamilyDates(): ReactElement {
  const { t } = useTranslation('familyDates');
  const query = useFamilyDates();
  return (
    <Screen width={query.data?.length ? 'page' : undefined}>
      <Text variant="muted">{t('introduction')}</Text>
      <QueryContent query={query} skeletonHeight={200}>
        {(familyDates) => {
          const records = <FamilyRecords familyDates={familyDates} />;
          if (familyDates.length === 0) return records;
          return <TwoColumns start={records} end={<FamilyYear familyDates={familyDates} />} />;
        }}
      </QueryContent>
      <GlossaryLinks terms={['janma-tithi', 'shraddha', 'aparahna', 'adhika-month']} />
    </Screen>
  );
}

export function FamilyDatesScreen(): ReactElement {
  const { t } = useTranslation('familyDates');
  return (
    <DetailFrame title={t('title')}>
      <CalendarGate>{() => <FamilyDates />}</CalendarGate>
    </DetailFrame>
  );
}
