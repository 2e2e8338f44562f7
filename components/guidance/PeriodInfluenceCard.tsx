import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type {
  LordInfluence,
  PeriodInfluence,
} from '@/lib/domain/readings/interpretations/period-influence';
import type { PeriodNotes } from '@/lib/features/guidance/guidance-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  influence: PeriodInfluence;
  notes: PeriodNotes;
}

function LordNote({ lord, levels, links, note }: LordInfluence & { note: string }): ReactElement {
  const { t, names, formatList } = useLocale();
  const name = names.getBodyName(lord);
  const linkLabels = links.map(({ kind, house, isCertain }) =>
    t(`guidance:period.${isCertain ? 'links' : 'possibleLinks'}.${kind}`, {
      house: names.getHouseName(house),
    }),
  );
  return (
    <View>
      <Text variant="label" className="text-onHeroAccent">
        {formatList(levels.map((level) => t(`chart:dasha.periodNames.${level}`, { name })))}
      </Text>
      <Text className="text-onHero">{links.length > 0 ? note : t('guidance:period.unlinked')}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {linkLabels.map((label) => (
          <Badge key={label} label={label} className="mt-1.5" />
        ))}
      </View>
    </View>
  );
}

/** Whether the running mahadasha and antardasha touch a topic, and through which houses. */
export function PeriodInfluenceCard({ influence, notes }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const { emphasis, lords, uncertainLevels } = influence;
  return (
    <GradientCard contentClassName="gap-3 pt-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="eyebrow" className="text-onHeroAccent">
            {t('period.title')}
          </Text>
          <SourceBadge source="editorial" />
        </View>
        <Text variant="title" aria-level={2} className="text-onHero">
          {t(`period.emphasis.${emphasis}`)}
        </Text>
        {emphasis === 'untouched' && <Text className="text-onHero">{notes.untouched}</Text>}
      </View>
      {lords.map((lordInfluence) => (
        <LordNote key={lordInfluence.lord} {...lordInfluence} note={notes[lordInfluence.lord]} />
      ))}
      {uncertainLevels.map((level) => (
        <Text key={level} variant="caption" className="text-onHero">
          {t(`period.uncertain.${level}`)}
        </Text>
      ))}
    </GradientCard>
  );
}
