import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { THEME_CHOICES } from '@/lib/platform/settings/settings';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

export function ThemeChips(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = useSettings((settings) => settings.theme);
  return (
    <ChipGroup
      label={t('theme.label')}
      options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={selectedTheme}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}
