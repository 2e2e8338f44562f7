import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  describeFileBirth,
  describeProblem,
  listBirthWarnings,
} from '@/lib/features/chart-files/entry-text';
import type { PreviewEntry } from '@/lib/features/chart-files/preview-import';
import type { OffsetSource } from '@/lib/features/chart-files/profile-draft';
import { useLocale } from '@/lib/platform/settings/use-locale';

const STATUS_TONES = { new: 'accent', duplicate: 'neutral', problem: 'danger' } as const;

interface Props {
  entry: PreviewEntry;
  offsetSource: OffsetSource;
}

export function PreviewEntryCard({ entry, offsetSource }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { status, result, fileName } = entry;
  const { name, rowNumber } = result;
  const source = rowNumber === null ? fileName : t('chartFiles:source', { fileName, rowNumber });
  const warnings = status === 'new' ? listBirthWarnings(result, locale) : [];
  return (
    <Card className="mt-2 gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="subheading" className="max-w-full">
          {name || source}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`chartFiles:statuses.${status}`)} />
      </View>
      <Text>
        {status === 'problem'
          ? describeProblem(result, locale)
          : describeFileBirth(result, offsetSource, locale)}
      </Text>
      {warnings.map((warning) => (
        <View key={warning} className="flex-row gap-1.5">
          <Icon name="alert-circle-outline" size={16} color="actionText" />
          <Text className="flex-1 text-actionText">{warning}</Text>
        </View>
      ))}
      {name ? <Text variant="caption">{source}</Text> : null}
    </Card>
  );
}
