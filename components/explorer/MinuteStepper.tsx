import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import {
  applyMinuteStep,
  type MinuteScale,
  type MinuteStep,
} from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const STEP_ICONS: Record<MinuteStep, IconGlyph> = {
  previousChange: 'play-skip-back-outline',
  earlier: 'remove-outline',
  later: 'add-outline',
  nextChange: 'play-skip-forward-outline',
};

interface StepButtonProps {
  step: MinuteStep;
  scale: MinuteScale;
  disabled: boolean;
  setMinute: Dispatch<SetStateAction<number>>;
}

function MinuteStepButton({ step, scale, disabled, setMinute }: StepButtonProps): ReactElement {
  const { t } = useLocale();
  return (
    <IconAction
      icon={STEP_ICONS[step]}
      label={t(`explorer:controls.${step}`)}
      color="accent"
      disabled={disabled}
      onPress={() => setMinute((minute) => applyMinuteStep(scale, minute, step))}
    />
  );
}

interface Props extends Pick<StepButtonProps, 'scale' | 'setMinute'> {
  minute: number;
  /** The birthplace's clock time at `minute`. */
  time: string;
}

/** The explored time, between buttons that move it by a minute or to the nearest change. */
export function MinuteStepper({ scale, minute, time, setMinute }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  function renderButton(step: MinuteStep): ReactElement {
    const disabled = applyMinuteStep(scale, minute, step) === minute;
    return <MinuteStepButton step={step} scale={scale} disabled={disabled} setMinute={setMinute} />;
  }

  return (
    <View className="flex-row items-center">
      {renderButton('previousChange')}
      {renderButton('earlier')}
      <Text
        variant="subheading"
        className={mergeClasses('flex-1 pt-[3px] text-center', !isLargeText && 'text-title')}
      >
        {time}
      </Text>
      {renderButton('later')}
      {renderButton('nextChange')}
    </View>
  );
}
