import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  /** Null while the search runs. The line keeps its height, so the list does not shift. */
  stay: TimeSpan | null;
}

export function SignStayLine({ stay }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const { formatDeviceTime } = useLocale();
  return (
    <View className="flex-row gap-2 border-t border-border pt-2">
      {(['from', 'to'] as const).map((bound) => (
        <View key={bound} accessible aria-busy={!stay} className="flex-1">
          <Text variant="caption">{t(`planets.stay.${bound}`)}</Text>
          <Text variant="caption" className="text-foreground">
            {stay ? formatDeviceTime(stay[bound], 'dateTime') : t('planets.stay.pending')}
          </Text>
        </View>
      ))}
    </View>
  );
}
