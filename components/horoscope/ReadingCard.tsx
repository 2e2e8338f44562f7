import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { buildReadingPath } from '@/lib/horoscope/horoscope-params';
import { formatReadingDates, formatSavedReading } from '@/lib/horoscope/reading-labels';
import type { EditorialReading, ReadingRequest } from '@/lib/readings';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

interface Props {
  request: ReadingRequest;
  reading: EditorialReading;
}

export function ReadingCard({ request, reading }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const signName = useAstrologyNames().getSignName(reading.sign);
  const dates = formatReadingDates(request);
  return (
    <Card className="pt-2">
      <View className="border-b border-border pb-3">
        <View className="-mr-2 flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="pt-[2px]">
            {signName}
          </Text>
          <SourceBadge source="editorial" />
          <View className="ml-auto">
            <SaveToggle
              item={{
                sourceType: 'editorial',
                refId: buildReadingPath(request),
                title: t('readingTitle', { sign: signName, dates }),
                text: formatSavedReading(reading),
              }}
            />
          </View>
        </View>
        <Text variant="eyebrow">{dates}</Text>
      </View>
      {reading.text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="prose" selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
