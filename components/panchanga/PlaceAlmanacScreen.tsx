import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { PlaceTitle } from '@/components/calendar/place/PlaceTitle';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { ReturnLink } from '@/components/navigation/ReturnLink';
import { DatedScreen } from '@/components/transits/DatedScreen';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { AlmanacDay } from './AlmanacDay';

// prettier-ignore
const SCREEN_TERMS: TermId[] = [
  'panchanga', 'vara', 'paksha', 'brahma-muhurta', 'abhijit', 'rahu-kaal', 'yamaganda',
  'gulika-kaal', 'choghadiya', 'planetary-hour',
];

export function PlaceAlmanacScreen({ onChangePlace }: { onChangePlace: () => void }): ReactElement {
  const { t } = useTranslation(['panchanga', 'chart']);
  const { calendar } = useCalendarContext();
  const { ayanamsa } = useCalculationOptions();
  const now = useCurrentMinute();
  return (
    <DatedScreen
      today={calendar.getCivilDate(now)}
      width="page"
      title={
        <View className="gap-2">
          <ReturnLink />
          <PlaceTitle title={t('title')} onChangePlace={onChangePlace} />
        </View>
      }
      footer={
        <>
          <CalculationNote rule={t('rule', { ayanamsa: t(`chart:ayanamsas.${ayanamsa}`) })} />
          <GlossaryLinks terms={SCREEN_TERMS} />
        </>
      }
    >
      {(date) => <AlmanacDay date={date} now={now} />}
    </DatedScreen>
  );
}
