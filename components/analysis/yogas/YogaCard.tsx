import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertaintyChip } from '@/components/chart/UncertaintyChip';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain, type ResolvedYoga } from '@/lib/domain/astrology';
import {
  describeYogaPlacement,
  describeYogaPlacements,
} from '@/lib/features/analysis/yogas/describe-placement';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  yoga: ResolvedYoga;
  profileChart: ProfileChart;
}

export function YogaCard({ yoga: { id, status, placements }, profileChart }: Props): ReactElement {
  const { t } = useTranslation('yogas');
  const locale = useLocale();
  const name = t(`definitions.${id}.name`);
  // A possible yoga may be formed only at other times than the stated one.
  const shownPlacements = [placements.value, ...listPossibleValues(placements)].find(
    (list) => list.length > 0,
  );

  return (
    <Card
      className={mergeClasses(
        'md:grow md:basis-2/5',
        status === 'possible' && 'border-dashed border-line',
      )}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center">
          <Text variant="heading" aria-level={3} className="shrink">
            {name}
          </Text>
          <UncertaintyChip
            profileChart={profileChart}
            subject={t('subject', { name })}
            uncertain={mapUncertain(placements, (list) => describeYogaPlacements(list, locale))}
          />
          <View className="ml-auto">
            <SourceBadge source="editorial" />
          </View>
        </View>
        <Text variant="muted">{t(`definitions.${id}.rule`)}</Text>
      </View>
      <View className="gap-1.5 rounded-control bg-stripe p-3">
        <Text variant="eyebrow">
          {t(status === 'possible' ? 'possiblePlacementsLabel' : 'placementsLabel')}
        </Text>
        {shownPlacements?.map((placement) => (
          <View key={placement.planet} className="flex-row gap-2">
            <BodyGlyph body={placement.planet} size={18} />
            <Text variant="label" className="flex-1">
              {describeYogaPlacement(placement, locale)}
            </Text>
          </View>
        ))}
      </View>
      <Text>{t(`definitions.${id}.meaning`)}</Text>
    </Card>
  );
}
