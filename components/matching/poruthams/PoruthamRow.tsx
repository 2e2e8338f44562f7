import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { PoruthamId } from '@/lib/domain/astrology/classical/poruthams';
import type { Occurrence } from '@/lib/domain/astrology/classical/resolve-match';
import {
  describePoruthamInput,
  getPoruthamInputName,
  listPoruthamWorkings,
} from '@/lib/features/matching/porutham-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExpandableRow } from '../ExpandableRow';
import { MoonComparison } from '../MoonComparison';
import { WorkingLines } from '../WorkingLines';

const BADGE_TONES = { always: 'accent', sometimes: 'action', never: 'neutral' } as const;

interface Props {
  id: PoruthamId;
  occurrence: Occurrence;
  match: ProfileMatch;
}

export function PoruthamRow({ id, occurrence, match }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { name, topic, rule } = t(`matching:poruthams.items.${id}`, { returnObjects: true });
  const summary = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
      <View className="shrink">
        <Text variant="label">{name}</Text>
        <Text variant="caption">{topic}</Text>
      </View>
      <Badge
        tone={BADGE_TONES[occurrence]}
        label={t(`matching:poruthams.occurrences.${occurrence}`)}
      />
    </View>
  );
  return (
    <ExpandableRow summary={summary}>
      <MoonComparison
        match={match}
        title={getPoruthamInputName(id, locale)}
        describeMoon={(moon) => describePoruthamInput(id, moon, locale)}
      />
      <WorkingLines workings={listPoruthamWorkings(id, match.pairs, locale)} />
      <RuleNote rule={rule} />
    </ExpandableRow>
  );
}
