import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listTotalHours } from '@/lib/features/matching/match-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** Renders nothing when every birth time gives the same total. */
export function TotalHours({ match }: { match: ProfileMatch }): ReactElement | null {
  const locale = useLocale();
  const rows = listTotalHours(match, locale);
  if (rows.length === 0) return null;
  return (
    <Card className="gap-2">
      <Text variant="heading">{locale.t('matching:total.hoursTitle')}</Text>
      {rows.map(({ total, hours }, index) => (
        <View
          accessible
          key={index}
          className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control bg-stripe px-3 py-2"
        >
          <Text className="shrink">{hours.join('\n')}</Text>
          <Text variant="label">{total}</Text>
        </View>
      ))}
      <Text variant="caption">{locale.t('matching:total.hoursNote')}</Text>
    </Card>
  );
}
