import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClockTimeField } from '@/components/pickers/ClockTimeField';
import { useFieldBinding } from '@/components/pickers/field-binding';
import { createNextKeyProps } from '@/components/pickers/keypads';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { profileSchema } from '@/lib/contract/records';
import type { BirthTimeInput } from '@/lib/features/profiles/form-values';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';

import { TimeRangeOffer } from './TimeRangeOffer';
import { ToleranceField } from './ToleranceField';

interface Props {
  form: BirthForm;
  /** Called by the return key of the last input. */
  onNext: () => void;
}

export function BirthTimeFields({ form, onNext }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const clockBinding = useFieldBinding(form.control, 'time.clock');
  const toleranceBinding = useFieldBinding(form.control, 'time.tolerance');
  const { time } = form.values;
  const isApproximate = time.certainty === 'approximate';

  function changeTime(changes: Partial<BirthTimeInput>): void {
    form.changeValues({ time: { ...time, ...changes } });
  }

  return (
    <>
      <View className="gap-0.5">
        <Text variant="label">{t('editor.certainty')}</Text>
        <ChipGroup
          label={t('editor.certainty')}
          options={profileSchema.entries.timeCertainty.options.map((value) => ({
            value,
            label: t(`certainty.${value}.option`),
          }))}
          value={time.certainty}
          onChange={(certainty) => changeTime({ certainty })}
        />
        <Text variant="caption">{t(`certainty.${time.certainty}.hint`)}</Text>
      </View>
      {time.certainty !== 'unknown' && (
        <>
          <ClockTimeField
            {...createNextKeyProps(isApproximate ? () => form.setFocus('time.tolerance') : onNext)}
            {...clockBinding}
            label={t('editor.time')}
            value={time.clock}
            onChangeText={(clock) => changeTime({ clock })}
          />
          <TimeRangeOffer clockText={time.clock} onAccept={changeTime} />
        </>
      )}
      {isApproximate && (
        <ToleranceField
          {...createNextKeyProps(onNext)}
          {...toleranceBinding}
          value={time.tolerance}
          onChangeText={(tolerance) => changeTime({ tolerance })}
        />
      )}
    </>
  );
}
