import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { openRoute } from '@/components/navigation/open-route';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TwoColumns } from '@/components/ui/TwoColumns';
import {
  GUIDANCE_TOPIC_IDS,
  PRACTICE_IDS,
  type GuidanceTopicId,
  type PracticeId,
} from '@/lib/features/guidance/guidance-params';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { PracticesSwitch } from './PracticesSwitch';

const GUIDANCE_ICONS: Record<GuidanceTopicId | PracticeId, IconGlyph> = {
  career: 'compass-outline',
  relationships: 'people-outline',
  'health-habits': 'sunny-outline',
  money: 'wallet-outline',
  'inner-growth': 'leaf-outline',
  breathing: 'radio-button-on-outline',
  gratitude: 'heart-outline',
  mantra: 'flower-outline',
};

function GuidanceIcon({ id }: { id: GuidanceTopicId | PracticeId }): ReactElement {
  return (
    <GlyphTile>
      <Icon name={GUIDANCE_ICONS[id]} />
    </GlyphTile>
  );
}

export function GuidanceScreen(): ReactElement {
  const { t } = useTranslation('guidance');
  const practicesOn = useSettings((settings) => settings.practicesOn);
  const topicRows = GUIDANCE_TOPIC_IDS.map((id) => (
    <ListRow
      key={id}
      leading={<GuidanceIcon id={id} />}
      label={t(`topics.${id}.title`)}
      description={t(`topics.${id}.summary`)}
      onPress={() => openRoute(`/guidance/${id}`)}
    />
  ));
  const practiceRows = PRACTICE_IDS.map((id) => (
    <ListRow
      key={id}
      leading={<GuidanceIcon id={id} />}
      label={t(`practices.${id}.title`)}
      description={t(`practices.${id}.summary`)}
      onPress={() => openRoute(`/practice/${id}`)}
    />
  ));
  return (
    <Screen width="page">
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      <TwoColumns
        start={<RowGroup title={t('topicsTitle')}>{topicRows}</RowGroup>}
        end={
          <>
            <RowGroup title={t('practicesTitle')}>
              <PracticesSwitch />
            </RowGroup>
            {practicesOn && <RowGroup>{practiceRows}</RowGroup>}
          </>
        }
      />
    </Screen>
  );
}
