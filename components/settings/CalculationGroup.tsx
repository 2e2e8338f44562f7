import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import {
  AYANAMSA_IDS,
  DASHA_YEAR_IDS,
  NODE_TYPES,
} from '@/lib/domain/astrology/calculation-options';
import { updateSettings, useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { StaticRow } from './StaticRow';

export function CalculationGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'chart']);
  const options = useCalculationOptions();
  return (
    <RowGroup title={t('calculation.title')}>
      <StaticRow
        icon="telescope-outline"
        label={t('calculation.ayanamsa.label')}
        description={t('calculation.ayanamsa.description')}
      >
        <ChipGroup
          label={t('calculation.ayanamsa.label')}
          options={AYANAMSA_IDS.map((value) => ({ value, label: t(`chart:ayanamsas.${value}`) }))}
          value={options.ayanamsa}
          onChange={(ayanamsa) => updateSettings({ ayanamsa })}
        />
      </StaticRow>
      <StaticRow
        icon="moon-outline"
        label={t('calculation.node.label')}
        description={t('calculation.node.description')}
      >
        <ChipGroup
          label={t('calculation.node.label')}
          options={NODE_TYPES.map((value) => ({ value, label: t(`chart:nodes.${value}`) }))}
          value={options.node}
          onChange={(node) => updateSettings({ node })}
        />
      </StaticRow>
      <StaticRow
        icon="hourglass-outline"
        label={t('calculation.dashaYear.label')}
        description={t('calculation.dashaYear.description')}
      >
        <ChipGroup
          label={t('calculation.dashaYear.label')}
          options={DASHA_YEAR_IDS.map((value) => ({
            value,
            label: t(`chart:dashaYears.${value}`),
          }))}
          value={options.dashaYear}
          onChange={(dashaYear) => updateSettings({ dashaYear })}
        />
      </StaticRow>
      <View className="gap-3 px-4 pb-2.5 pt-3">
        <Text variant="caption">{t('calculation.effect')}</Text>
        <GlossaryLinks
          title={t('calculation.terms')}
          terms={['ayanamsa', 'mean-node', 'true-node', 'dasha-year']}
        />
      </View>
    </RowGroup>
  );
}
