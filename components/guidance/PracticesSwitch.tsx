import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

export function PracticesSwitch(): ReactElement {
  const { t } = useTranslation('guidance');
  const practicesOn = useSettings((settings) => settings.practicesOn);
  return (
    <SwitchRow
      icon="leaf-outline"
      label={t('practicesSwitch.label')}
      description={t('practicesSwitch.description')}
      value={practicesOn}
      onChange={(value) => void updateSettings({ practicesOn: value })}
    />
  );
}
