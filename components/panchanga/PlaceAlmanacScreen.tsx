import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleNote } from '@/components/analysis/RuleNote';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DatedScreen } from '@/components/transits/DatedScreen';
import { Button } from '@/components/ui/Button';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { getPlaceDate, getPlaceName } from '@/lib/features/panchanga/place-almanac';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AlmanacDay } from './AlmanacDay';

interface Props {
  place: StoredPlace;
  zones: Zones;
  onChangePlace: () => void;
}

export function PlaceAlmanacScreen({ place, zones, onChangePlace }: Props): ReactElement {
  const { t } = useTranslation(['panchanga', 'chart']);
  const locale = useLocale();
  const { ayanamsa } = useCalculationOptions();
  const now = useCurrentMinute();
  return (
    <DatedScreen
      today={getPlaceDate(now, place, zones)}
      width="page"
      title={
        <ScreenTitle title={t('title')} subtitle={getPlaceName(place, locale)}>
          <Button
            variant="plain"
            icon="location-outline"
            label={t('place.change')}
            onPress={onChangePlace}
          />
        </ScreenTitle>
      }
      footer={
        <>
          <RuleNote rule={t('rule', { ayanamsa: t(`chart:ayanamsas.${ayanamsa}`) })} />
          <GlossaryLinks terms={['panchanga', 'vara', 'paksha', 'sunrise', 'rahu-kaal']} />
        </>
      }
    >
      {(date) => <AlmanacDay date={date} now={now} place={place} zones={zones} />}
    </DatedScreen>
  );
}
