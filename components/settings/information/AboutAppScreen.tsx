import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaravaliMark } from '@/components/branding/TaravaliMark';
import { ExternalLinkRow } from '@/components/links/ExternalLinkRow';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { Disclosure } from '@/components/ui/Disclosure';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContent } from '@/lib/platform/query/use-content';

export function AboutAppScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const credits = useContent('credits');
  return (
    <DetailFrame title={t('about.title')}>
      <Screen>
        <View className="items-center gap-1 py-3">
          <TaravaliMark size={72} />
          <Text variant="heading" className="mt-2">
            {t('common:app.name')}
          </Text>
          <Text variant="muted" className="text-center">
            {t('common:app.tagline')}
          </Text>
          <Text variant="caption" selectable>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Text variant="muted">{t('common:app.authorship')}</Text>
        <QueryContent query={credits} skeletonHeight={420}>
          {({ groups, mitLicense }) => (
            <View className="gap-5">
              {groups.map(({ title, sources }) => (
                <RowGroup key={title} title={title}>
                  {sources.map((source) => (
                    <ExternalLinkRow key={source.url} {...source} />
                  ))}
                </RowGroup>
              ))}
              <Disclosure label={mitLicense.title}>
                <Text variant="caption">{mitLicense.text}</Text>
              </Disclosure>
            </View>
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
