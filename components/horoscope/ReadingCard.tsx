import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { EditorialReading, ReadingKey } from '@/lib/domain/readings';
import { buildReadingPath } from '@/lib/features/horoscope/horoscope-params';
import { formatReadingTitle, formatSavedReading } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FactorChips } from './FactorChips';

interface Props {
  readingKey: ReadingKey;
  reading: EditorialReading;
  hero: ReactNode;
}

export function ReadingCard({ readingKey, reading, hero }: Props): ReactElement {
  const locale = useLocale();
  const { t, names } = locale;
  const title = formatReadingTitle(readingKey, locale);
  const houseOrigin = t('horoscope:houseOrigin', { sign: names.getSignName(reading.sign) });
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {hero}
      <View className="gap-2 px-4 pt-3">
        {reading.text.split('\n\n').map((paragraph) => (
          <Text key={paragraph} variant="prose" selectable>
            {paragraph}
          </Text>
        ))}
      </View>
      <FactorChips reading={reading} />
      <Text variant="caption" className="-mt-1 px-4 pb-2">
        {houseOrigin}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 border-t border-border pl-4 pr-1">
        <SourceBadge source="editorial" />
        <View className="ml-auto flex-row items-center">
          <SaveToggle
            item={{
              sourceType: 'editorial',
              refId: buildReadingPath(readingKey),
              title,
              text: formatSavedReading(reading, locale),
            }}
          />
          <SharePassageButton
            subject={title}
            headline={reading.headline}
            text={reading.text}
            note={houseOrigin}
          />
        </View>
      </View>
    </Card>
  );
}
