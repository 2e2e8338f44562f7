import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Schools differ, so every classical result names the rule behind it. */
export function RuleNote({ rule }: { rule: string }): ReactElement {
  const { t } = useTranslation('condition');
  return (
    <View className="gap-1 pt-1">
      <Text variant="eyebrow">{t('ruleTitle')}</Text>
      <Text variant="muted">{rule}</Text>
    </View>
  );
}
