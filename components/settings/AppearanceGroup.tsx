import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { NAME_STYLES } from '@/lib/platform/i18n/astrology-names';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartStylePicker } from './ChartStylePicker';
import { LanguageChips } from './LanguageChips';
import { StaticRow } from './StaticRow';
import { ThemeChips } from './ThemeChips';

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const selectedNameStyle = useSettings((settings) => settings.nameStyle);
  // In Devanagari the everyday names are the Sanskrit ones.
  const hasNameStyles = useLocale().script === 'latin';
  return (
    <RowGroup title={t('appearance.title')}>
      <StaticRow icon="language-outline" label={t('common:language.label')}>
        <LanguageChips />
      </StaticRow>
      <StaticRow icon="contrast-outline" label={t('common:theme.label')}>
        <ThemeChips />
      </StaticRow>
      {hasNameStyles && (
        <StaticRow
          icon="text-outline"
          label={t('appearance.names.label')}
          description={t('appearance.names.description')}
        >
          <ChipGroup
            label={t('appearance.names.label')}
            options={NAME_STYLES.map((value) => ({
              value,
              label: t(`appearance.names.${value}`),
            }))}
            value={selectedNameStyle}
            onChange={(nameStyle) => updateSettings({ nameStyle })}
          />
        </StaticRow>
      )}
      <StaticRow
        icon="diamond-outline"
        label={t('appearance.chartStyle.label')}
        description={t('appearance.chartStyle.description')}
      >
        <ChartStylePicker />
      </StaticRow>
    </RowGroup>
  );
}
