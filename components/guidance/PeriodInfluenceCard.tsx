import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import type {
  LordInfluence,
  PeriodInfluence,
} from '@/lib/domain/readings/interpretations/period-influence';
import type { PeriodNotes } from '@/lib/features/guidance/guidance-content';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  influence: PeriodInfluence;
  notes: PeriodNotes;
  /** False when `influence` assumes one of several possible ascendants. */
  isAscendantCertain: boolean;
}

/** For example "Rahu period and Venus sub-period". */
function formatPeriodNames(lords: LordInfluence[], { t, names, formatList }: Locale): string {
  return formatList(
    lords.flatMap(({ lord, levels }) =>
      levels.map((level) => t(`guidance:period.names.${level}`, { body: names.getBodyName(lord) })),
    ),
  );
}

function LordNote({ influence, note }: { influence: LordInfluence; note: string }): ReactElement {
  const locale = useLocale();
  const { t, names } = locale;
  const linkLabels = influence.links.map(({ kind, house, isCertain }) =>
    t(`guidance:period.${isCertain ? 'links' : 'possibleLinks'}.${kind}`, {
      house: names.getHouseName(house),
    }),
  );
  return (
    <View>
      <Text variant="label" className="text-onHeroAccent">
        {formatPeriodNames([influence], locale)}
      </Text>
      <Text className="text-onHero">{note}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {linkLabels.map((label) => (
          <Badge key={label} label={label} className="mt-1.5" />
        ))}
      </View>
    </View>
  );
}

/** Whether the running mahadasha and antardasha touch a topic, and through which houses. */
export function PeriodInfluenceCard({ influence, notes, isAscendantCertain }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const locale = useLocale();
  const { emphasis, lords, uncertainLevels } = influence;
  const linkedLords = lords.filter(({ links }) => links.length > 0);
  const unlinkedLords = lords.filter(({ links }) => links.length === 0);
  return (
    <GradientCard contentClassName="gap-3 pt-3">
      <View>
        <Text variant="eyebrow" className="text-onHeroAccent">
          {t('period.title')}
        </Text>
        <Text variant="title" aria-level={2} className="text-onHero">
          {t(`period.emphasis.${emphasis}`)}
        </Text>
        {emphasis === 'untouched' && <Text className="text-onHero">{notes.untouched}</Text>}
      </View>
      {linkedLords.map((lordInfluence) => (
        <LordNote
          key={lordInfluence.lord}
          influence={lordInfluence}
          note={notes[lordInfluence.lord]}
        />
      ))}
      {unlinkedLords.length > 0 && (
        <Text variant="caption" className="text-onHero">
          {t(isAscendantCertain ? 'period.unlinked' : 'period.possiblyUnlinked', {
            periods: formatPeriodNames(unlinkedLords, locale),
            count: unlinkedLords.length,
          })}
        </Text>
      )}
      {uncertainLevels.map((level) => (
        <Text key={level} variant="caption" className="text-onHero">
          {t(`period.uncertain.${level}`)}
        </Text>
      ))}
    </GradientCard>
  );
}
