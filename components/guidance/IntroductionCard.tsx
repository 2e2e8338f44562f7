import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  path: string;
  title: string;
  paragraphs: string[];
  label: ReactElement;
}

/** The text that introduces a topic or a practice, with its label and actions. */
export function IntroductionCard({ path, title, paragraphs, label }: Props): ReactElement {
  const { t } = useTranslation();
  const text = paragraphs.join('\n\n');
  return (
    <Card className="gap-2 pt-2">
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        {label}
        <View className="flex-row items-center">
          <SaveToggle item={{ sourceType: 'guidance', refId: path, title, text }} />
          <SharePassageButton subject={t('navigation.guidance')} headline={title} text={text} />
        </View>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="prose">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
