import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

export function AttachChartSwitch(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <SwitchRow
      icon="attach-outline"
      label={t('attach.label')}
      description={t('attach.description')}
      value={useSettings((settings) => settings.attachChart)}
      onChange={(attachChart) => updateSettings({ attachChart })}
    />
  );
}
