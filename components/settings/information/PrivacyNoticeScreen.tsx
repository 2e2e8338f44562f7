import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailFrame } from '@/components/navigation/DetailFrame';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { GradientCard } from '@/components/ui/GradientCard';
import { type IconGlyph } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContent } from '@/lib/platform/query/use-content';

import { PrivacyLinks } from './PrivacyLinks';

interface TopicProps {
  icon: string;
  title: string;
  summary: string;
  paragraphs: string[];
}

function PrivacyTopic({ icon, title, summary, paragraphs }: TopicProps): ReactElement {
  return (
    <DisclosureRow icon={icon as IconGlyph} label={title} description={summary}>
      <View className="gap-2 px-4 pb-4">
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </View>
    </DisclosureRow>
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const notice = useContent('privacy');
  return (
    <DetailFrame title={t('privacy.title')}>
      <Screen>
        <QueryContent query={notice} skeletonHeight={480}>
          {({ headline, summary, sections }) => (
            <View className="gap-5">
              <GradientCard>
                <Text variant="heading" className="text-onHero">
                  {headline}
                </Text>
                <Text className="text-onHero">{summary}</Text>
              </GradientCard>
              {sections.map(({ title, topics }) => (
                <RowGroup key={title} title={title}>
                  {topics.map((topic) => (
                    <PrivacyTopic key={topic.title} {...topic} />
                  ))}
                </RowGroup>
              ))}
              <PrivacyLinks />
            </View>
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
