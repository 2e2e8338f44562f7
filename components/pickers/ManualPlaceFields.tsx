import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { changeCoordinate, changeLabel } from '@/lib/features/pickers/place-changes';
import { distributeCoordinatePair, type PlaceInput } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';

import type { FieldBinding } from './field-binding';
import { createNextKeyProps, LITERAL_KEYPAD, MIXED_KEYPAD } from './keypads';
import { PositionQuestion } from './PositionQuestion';
import { ZoneField } from './ZoneField';

export interface PlaceInputProps {
  zones: Zones;
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
  bindings: Partial<Record<'search' | 'label' | 'latitude' | 'longitude' | 'zone', FieldBinding>>;
  /** Called by the latitude's return key, to focus the longitude. */
  onLatitudeNext: () => void;
}

export function ManualPlaceFields({
  zones,
  value,
  onChange,
  bindings,
  onLatitudeNext,
}: PlaceInputProps): ReactElement {
  const { t } = useTranslation('pickers');
  const isLargeText = useIsLargeText();

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {(['latitude', 'longitude'] as const).map((axis) => (
          <TextField
            key={axis}
            {...MIXED_KEYPAD}
            {...(axis === 'latitude' && createNextKeyProps(onLatitudeNext))}
            {...bindings[axis]}
            className={isLargeText ? 'w-full' : 'flex-1'}
            label={t(`coordinates.${axis}.label`)}
            hint={t(`coordinates.${axis}.hint`)}
            value={value[axis]}
            onChangeText={(text) => onChange(changeCoordinate(value, axis, text, zones))}
            onBlur={() => onChange(distributeCoordinatePair(value))}
          />
        ))}
      </View>
      <PositionQuestion zones={zones} value={value} onChange={onChange} />
      <ZoneField {...bindings.zone} zones={zones} value={value} onChange={onChange} />
      <TextField
        {...LITERAL_KEYPAD}
        {...bindings.label}
        label={t('place.label')}
        autoCapitalize="words"
        value={value.label}
        onChangeText={(label) => onChange(changeLabel(value, label))}
      />
    </>
  );
}
