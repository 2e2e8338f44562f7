import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Text } from '@/components/ui/Text';
import type { SkyEvent } from '@/lib/astrology';
import type { ProfileChart } from '@/lib/chart/types';
import { formatDeviceTime } from '@/lib/i18n/format-date';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';
import { listHouseOrigins } from '@/lib/transits/transit-houses';
import { describeSkyEvent, getEventSign } from '@/lib/transits/upcoming-events';

import { NatalHouseText } from '../NatalHouseText';

interface Props {
  event: SkyEvent;
  profileChart: ProfileChart | null;
}

export const SkyEventRow = memo(function SkyEventRow({ event, profileChart }: Props): ReactElement {
  const names = useAstrologyNames();
  return (
    <View className="flex-row items-center gap-3 px-3 py-2.5">
      <BodyGlyph body={event.body} color={event.kind === 'station' ? 'actionText' : 'accent'} />
      <View accessible className="flex-1">
        <Text variant="label">{describeSkyEvent(event, names)}</Text>
        <Text variant="caption">{formatDeviceTime(event.instant, 'dateTime')}</Text>
      </View>
      {profileChart && (
        <View className="max-w-[34%]">
          <NatalHouseText
            profileChart={profileChart}
            body={event.body}
            sign={getEventSign(event)}
            origin={listHouseOrigins(profileChart.window)[0]}
            variant="caption"
            className="text-right font-strong text-accent"
          />
        </View>
      )}
    </View>
  );
});
