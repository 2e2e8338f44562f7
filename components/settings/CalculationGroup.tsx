import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import {
  AYANAMSA_IDS,
  DASHA_YEAR_IDS,
  NODE_TYPES,
} from '@/lib/domain/astrology/calculation-options';
import { describeMethod } from '@/lib/features/chart/describe-method';
import { updateSettings, useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { StaticRow } from './StaticRow';

function CalculationRows(): ReactElement {
  const { t } = useTranslation(['settings', 'chart']);
  const options = useCalculationOptions();
  return (
    <View className="border-t border-border">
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
      <View className="px-4 pb-1 pt-1">
        <Text variant="caption">{t('calculation.effect')}</Text>
        <GlossaryLinks terms={['ayanamsa', 'mean-node', 'true-node', 'dasha-year']} />
      </View>
    </View>
  );
}

export function CalculationGroup(): ReactElement {
  const locale = useLocale();
  const options = useCalculationOptions();

  return (
    <RowGroup title={locale.t('settings:calculation.groupTitle')}>
      <DisclosureRow
        icon="calculator-outline"
        label={locale.t('settings:calculation.title')}
        description={locale.t('settings:calculation.summary', {
          method: describeMethod(options, locale),
          dashaYear: locale.t(`chart:dashaYears.${options.dashaYear}`),
        })}
      >
        <CalculationRows />
      </DisclosureRow>
    </RowGroup>
  );
}
