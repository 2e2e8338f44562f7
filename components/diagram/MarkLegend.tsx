import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { UNCERTAINTY_MARK } from '@/lib/domain/diagram';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface EntryProps {
  mark: string;
  markClassName: string;
  meaning: string;
}

function MarkEntry({ mark, markClassName, meaning }: EntryProps): ReactElement {
  return (
    <View accessible className="max-w-full flex-row items-baseline gap-1">
      <Text variant="caption" className={mergeClasses('shrink-0 font-strong', markClassName)}>
        {mark}
      </Text>
      <Text variant="caption" className="shrink">
        {meaning}
      </Text>
    </View>
  );
}

interface Props {
  hasRetrograde: boolean;
  hasUncertainty: boolean;
  hasUncertainHouses: boolean;
  hasTransits: boolean;
}

/** Explains the marks that the diagram shows. */
export function MarkLegend({
  hasRetrograde,
  hasUncertainty,
  hasUncertainHouses,
  hasTransits,
}: Props): ReactElement {
  const { t } = useTranslation('diagram');
  const { names } = useLocale();
  return (
    <View className="flex-row flex-wrap items-baseline justify-center gap-x-3 gap-y-1">
      <MarkEntry
        mark={t('legend.signRange')}
        markClassName="text-muted"
        meaning={t('legend.signs')}
      />
      <MarkEntry
        mark={names.getBodyAbbreviation('ascendant')}
        markClassName="text-actionText"
        meaning={names.getBodyName('ascendant')}
      />
      {hasRetrograde && (
        <MarkEntry
          mark={names.retrogradeMark}
          markClassName="text-accent"
          meaning={t('legend.retrograde')}
        />
      )}
      {hasUncertainty && (
        <MarkEntry
          mark={UNCERTAINTY_MARK}
          markClassName="text-actionText"
          meaning={t('legend.uncertain')}
        />
      )}
      {hasUncertainHouses && (
        <MarkEntry
          mark={names.getBodyAbbreviation('ascendant') + UNCERTAINTY_MARK}
          markClassName="text-actionText"
          meaning={t('legend.uncertainHouses')}
        />
      )}
      {hasTransits && (
        <MarkEntry
          mark={names.getBodyAbbreviation('sun')}
          markClassName="overflow-hidden rounded bg-accent px-1 pt-[2px] text-onAccent"
          meaning={t('legend.transit')}
        />
      )}
    </View>
  );
}
