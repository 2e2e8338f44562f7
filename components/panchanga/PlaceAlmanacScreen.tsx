import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { ReturnLink } from '@/components/navigation/ReturnLink';
import { DatedScreen } from '@/components/transits/DatedScreen';
import { Button } from '@/components/ui/Button';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getPlaceName } from '@/lib/features/panchanga/place-almanac';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { AlmanacDay } from './AlmanacDay';

// prettier-ignore
const SCREEN_TERMS: TermId[] = [
  'panchanga', 'vara', 'paksha', 'lunar-month', 'sunrise', 'moonrise', 'brahma-muhurta', 'abhijit',
  'rahu-kaal', 'yamaganda', 'gulika-kaal', 'choghadiya', 'planetary-hour',
];

export function PlaceAlmanacScreen({ onChangePlace }: { onChangePlace: () => void }): ReactElement {
  const { t } = useTranslation(['panchanga', 'chart']);
  const { calendar, place, locale } = useCalendarContext();
  const { ayanamsa } = useCalculationOptions();
  const now = useCurrentMinute();
  return (
    <DatedScreen
      today={calendar.getCivilDate(now)}
      width="page"
      title={
        <View className="gap-2">
          <ReturnLink />
          <ScreenTitle title={t('title')} subtitle={getPlaceName(place, locale)}>
            <Button
              variant="plain"
              icon="location-outline"
              label={t('place.change')}
              onPress={onChangePlace}
            />
          </ScreenTitle>
        </View>
      }
      footer={
        <>
          <RuleNote rule={t('rule', { ayanamsa: t(`chart:ayanamsas.${ayanamsa}`) })} />
          <GlossaryLinks terms={SCREEN_TERMS} />
        </>
      }
    >
      {(date) => <AlmanacDay date={date} now={now} />}
    </DatedScreen>
  );
}
