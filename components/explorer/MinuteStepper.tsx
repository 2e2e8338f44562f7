import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import type { MinuteScale } from '@/lib/explorer/minute-scale';

interface Props {
  scale: MinuteScale;
  minute: number;
  /** The birthplace's clock time at `minute`. */
  time: string;
  onChange: (minute: number) => void;
}

/** The explored time, between buttons that move it by a minute or to the nearest change. */
export function MinuteStepper({ scale, minute, time, onChange }: Props): ReactElement {
  const { t } = useTranslation('explorer');
  const { changeMinutes, lastMinute } = scale;
  // Going back lands on the last minute before a change, so that each press shows a new value.
  const previousChange = changeMinutes.filter((change) => change <= minute).pop();
  const minuteBeforeChange = previousChange === undefined ? minute : previousChange - 1;
  const minuteOfNextChange = changeMinutes.find((change) => change > minute) ?? minute;

  function renderStep(icon: IconGlyph, label: string, targetMinute: number): ReactElement {
    return (
      <IconAction
        icon={icon}
        label={label}
        color="accent"
        disabled={targetMinute === minute}
        onPress={() => onChange(targetMinute)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {renderStep('play-skip-back-outline', t('controls.previousChange'), minuteBeforeChange)}
      {renderStep('remove-outline', t('controls.earlier'), Math.max(minute - 1, 0))}
      <Text variant="mono" className="flex-1 text-center text-title">
        {time}
      </Text>
      {renderStep('add-outline', t('controls.later'), Math.min(minute + 1, lastMinute))}
      {renderStep('play-skip-forward-outline', t('controls.nextChange'), minuteOfNextChange)}
    </View>
  );
}
