import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Explanation } from '@/lib/features/printout/diagnose-printout';
import { describeCauses } from '@/lib/features/printout/explanation-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ApplySheet } from './ApplySheet';

interface Props {
  explanation: Explanation;
  current: Explanation;
  rank: 'simplest' | 'equallySimple' | 'alternative';
  onApply: () => void;
}

export function ExplanationCard({ explanation, current, rank, onApply }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const causes = describeCauses(explanation, current, locale);

  function confirmChange(): void {
    setIsSheetOpen(false);
    onApply();
  }

  return (
    <Card>
      {rank === 'simplest' && (
        <Announcement message={locale.formatList(causes.map(({ name }) => name))} />
      )}
      <Text variant="eyebrow">{t(`printout:${rank}`)}</Text>
      {causes.map(({ name, description }) => (
        <View key={name} className="gap-1">
          <Text variant="heading">{name}</Text>
          <Text>{description}</Text>
        </View>
      ))}
      <Button
        variant={rank === 'simplest' ? 'primary' : 'secondary'}
        label={t('printout:review')}
        onPress={() => setIsSheetOpen(true)}
        className="md:self-start"
      />
      {isSheetOpen && (
        <ApplySheet
          explanation={explanation}
          current={current}
          onConfirm={confirmChange}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
