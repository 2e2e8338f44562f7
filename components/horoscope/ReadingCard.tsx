import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { EditorialReading } from '@/lib/domain/readings';
import { buildReadingPath } from '@/lib/features/horoscope/horoscope-params';
import { formatReadingDates, formatSavedReading } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ReadingHeader, type ReadingHeaderProps } from './ReadingHeader';

interface Props extends ReadingHeaderProps {
  reading: EditorialReading;
}

export function ReadingCard({ request, reading, onDateChange }: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const locale = useLocale();
  const signName = useLocale().names.getSignName(reading.sign);
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <ReadingHeader request={request} onDateChange={onDateChange} />
      <View className="gap-3 px-4 pt-3">
        {reading.text.split('\n\n').map((paragraph) => (
          <Text key={paragraph} variant="prose" selectable>
            {paragraph}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between py-1 pl-4 pr-2">
        <SourceBadge source="editorial" />
        <SaveToggle
          item={{
            sourceType: 'editorial',
            refId: buildReadingPath(request),
            title: t('readingTitle', {
              sign: signName,
              dates: formatReadingDates(request, locale),
            }),
            text: formatSavedReading(reading, locale),
          }}
        />
      </View>
    </Card>
  );
}
