import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ROW_CLASSES } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import {
  KOOTA_MAX_POINTS,
  type KootaId,
  type MatchRole,
  type PointRange,
  type ResolvedMatch,
} from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import {
  describeKootaInput,
  formatPointRange,
  listKootaWorkings,
} from '@/lib/features/matching/koota-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MoonComparison } from './MoonComparison';

interface DetailsProps {
  id: KootaId;
  match: ResolvedMatch;
  charts: Record<MatchRole, ProfileChart>;
}

function KootaDetails({ id, match, charts }: DetailsProps): ReactElement {
  const { t } = useTranslation('matching');
  const locale = useLocale();
  const name = t(`kootas.${id}.name`);
  const workings = listKootaWorkings(id, match.pairs, locale);
  return (
    <View className="gap-3 px-4 pb-1">
      <Text>{t(`kootas.${id}.meaning`)}</Text>
      <MoonComparison
        charts={charts}
        moons={match.moons}
        title={t(`kootas.${id}.input`)}
        describeMoon={(moon) => describeKootaInput(id, moon, locale)}
      />
      {workings.length > 1 && <Text className="text-actionText">{t('working.alternatives')}</Text>}
      {workings.map((working) => (
        <Text key={working}>{working}</Text>
      ))}
      <RuleNote rule={t(`kootas.${id}.rule`)} />
      <View>
        <Notice icon="chatbubbles-outline" message={t(`kootas.${id}.question`)} />
        <GlossaryTerm term={id} label={t('definition', { name })} variant="muted" />
      </View>
    </View>
  );
}

export function KootaRow({
  points,
  ...details
}: DetailsProps & { points: PointRange }): ReactElement {
  const { t } = useTranslation('matching');
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id } = details;
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={ROW_CLASSES}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink">
            <Text variant="label">{t(`kootas.${id}.name`)}</Text>
            <Text variant="caption">{t(`kootas.${id}.topic`)}</Text>
          </View>
          <Text variant="label" className="text-accent">
            {t('score', { points: formatPointRange(points, locale), max: KOOTA_MAX_POINTS[id] })}
          </Text>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          size={16}
          color="muted"
        />
      </Pressable>
      {isExpanded && <KootaDetails {...details} />}
    </>
  );
}
