import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listHouseOrigins } from '@/lib/features/transits/transit-houses';
import type { EclipseEvent } from '@/lib/features/transits/use-month-events';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { NatalHouseText } from '../NatalHouseText';

interface Props {
  event: EclipseEvent;
  profileChart: ProfileChart | null;
}

export function EclipseEventRow({ event, profileChart }: Props): ReactElement {
  const locale = useLocale();
  const { t, names, formatDeviceTime } = locale;
  const { body, sign, instant, eclipse } = event;
  const params = { tab: 'eclipses', date: getDeviceDate(instant) };
  return (
    <View className="flex-row items-center gap-3 px-3 pt-3">
      <BodyGlyph body={body} color="danger" />
      <View className="flex-1">
        <Text variant="label">
          {t('calendar:eclipses.inSign', {
            eclipse: getEclipseName(eclipse, locale),
            sign: names.getSignName(sign),
          })}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption">{formatDeviceTime(instant, 'dateTime')}</Text>
          {profileChart && (
            <NatalHouseText
              profileChart={profileChart}
              body={body}
              sign={sign}
              origin={listHouseOrigins(profileChart.chartWindow)[0]}
              variant="caption"
              className="font-strong text-accent"
            />
          )}
        </View>
        <Button
          variant="plain"
          label={t('calendar:eclipses.localTimes')}
          className="-ml-2 max-w-full self-start"
          onPress={() => openRoute({ pathname: '/calendar', params })}
        />
      </View>
    </View>
  );
}
