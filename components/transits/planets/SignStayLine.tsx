import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  /** Null while the search runs. The line keeps its height, so the list does not shift. */
  stay: TimeSpan | null;
}

function StayBound({ stay, bound }: Props & { bound: keyof TimeSpan }): ReactElement {
  const { t, formatDeviceTime } = useLocale();
  return (
    <View accessible aria-busy={!stay} className="flex-1">
      <Text variant="caption">{t(`transits:planets.stay.${bound}`)}</Text>
      <Text variant="caption" className="text-foreground">
        {stay ? formatDeviceTime(stay[bound], 'dateTime') : t('transits:planets.stay.pending')}
      </Text>
    </View>
  );
}

export function SignStayLine({ stay }: Props): ReactElement {
  return (
    <View className="flex-row gap-2 border-t border-border pt-2">
      <StayBound stay={stay} bound="from" />
      <StayBound stay={stay} bound="to" />
    </View>
  );
}
