import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getEventSign } from '@/lib/domain/astrology';
import { isSlowBody } from '@/lib/domain/readings/personal';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listHouseOrigins } from '@/lib/features/transits/transit-houses';
import { describeSkyEvent } from '@/lib/features/transits/upcoming-events';
import type { UpcomingEvent } from '@/lib/features/transits/use-month-events';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { NatalHouseText } from '../NatalHouseText';

interface Props {
  event: UpcomingEvent;
  profileChart: ProfileChart | null;
}

function openEclipses(instant: Date): void {
  openRoute({ pathname: '/calendar', params: { tab: 'eclipses', date: getDeviceDate(instant) } });
}

export function SkyEventRow({ event, profileChart }: Props): ReactElement {
  const locale = useLocale();
  const isEclipse = event.kind === 'eclipse';
  const isMajor = isEclipse || (event.kind === 'ingress' && isSlowBody(event.body));
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-3 px-3 py-2',
        isMajor && 'm-1 rounded-control bg-accentTint px-2 py-3',
      )}
    >
      <BodyGlyph body={event.body} color={event.kind === 'station' ? 'actionText' : 'accent'} />
      <View className="flex-1">
        <Text variant={isMajor ? 'subheading' : 'body'}>{describeSkyEvent(event, locale)}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption">{locale.formatDeviceTime(event.instant, 'dateTime')}</Text>
          {profileChart && (
            <NatalHouseText
              isCompact
              profileChart={profileChart}
              body={event.body}
              sign={isEclipse ? event.sign : getEventSign(event)}
              origin={listHouseOrigins(profileChart.chartWindow)[0]}
              variant="caption"
              className="font-strong text-accent"
            />
          )}
        </View>
        {isEclipse && (
          <Button
            variant="plain"
            label={locale.t('calendar:eclipses.localTimes')}
            className="-mb-3 -ml-2 mt-1 max-w-full self-start"
            onPress={() => openEclipses(event.instant)}
          />
        )}
      </View>
    </View>
  );
}
