import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '@/components/pickers/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  MONTH_RECKONINGS,
  OPTIONAL_GROUPS,
  TRADITIONS,
  type OptionalGroup,
} from '@/lib/domain/calendar/customs';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { updateSettings } from '@/lib/platform/settings/settings-store';

export function CalendarOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('calendar');
  const { reckoning, tradition, visibleGroups } = useCalendarContext();

  function setGroupVisibility(changedGroup: OptionalGroup, isVisible: boolean): void {
    const observanceGroups = OPTIONAL_GROUPS.filter((group) =>
      group === changedGroup ? isVisible : visibleGroups.includes(group),
    );
    void updateSettings({ observanceGroups });
  }

  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('options.reckoning')}>
        <RowGroup title={t('options.reckoning')}>
          {MONTH_RECKONINGS.map((value) => (
            <RadioRow
              key={value}
              label={t(`reckonings.${value}.name`)}
              description={t(`reckonings.${value}.description`)}
              isChecked={value === reckoning}
              onPress={() => void updateSettings({ monthReckoning: value })}
            />
          ))}
        </RowGroup>
      </View>
      <View role="radiogroup" aria-label={t('options.tradition')}>
        <RowGroup title={t('options.tradition')}>
          {TRADITIONS.map((value) => (
            <RadioRow
              key={value}
              label={t(`traditions.${value}.name`)}
              description={t(`traditions.${value}.description`)}
              isChecked={value === tradition}
              onPress={() => void updateSettings({ fastingTradition: value })}
            />
          ))}
        </RowGroup>
      </View>
      <RowGroup title={t('options.groups')}>
        {OPTIONAL_GROUPS.map((group) => (
          <SwitchRow
            key={group}
            label={t(`groups.${group}`)}
            description={t(`groupDescriptions.${group}`)}
            value={visibleGroups.includes(group)}
            onChange={(isVisible) => setGroupVisibility(group, isVisible)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
