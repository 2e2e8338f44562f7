import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Place } from '@/lib/contract/places';
import { changeCoordinate, changeLabel } from '@/lib/features/pickers/place-changes';
import {
  createDevicePlaceInput,
  createPlaceInput,
  distributeCoordinatePair,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useServices } from '@/lib/platform/services/services-context';

import type { FieldBinding } from './field-binding';
import { createNextKeyProps, LITERAL_KEYPAD, MIXED_KEYPAD } from './keypads';
import { PlaceSearchField } from './PlaceSearchField';
import { PositionQuestion } from './PositionQuestion';
import { ZoneField } from './ZoneField';

interface Props {
  zones: Zones;
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
  bindings: Partial<Record<'search' | 'label' | 'latitude' | 'longitude' | 'zone', FieldBinding>>;
  /** Called by the latitude's return key, to focus the longitude. */
  onLatitudeNext: () => void;
  /** Replaces the default instruction shown when the device's location is denied or unavailable. */
  manualEntryMessage?: string;
  /** Shown under the location button. */
  locationNotice?: ReactNode;
}

/** The three ways to set a place: search, the device's location, and manual entry. */
export function PlaceFields({
  zones,
  value,
  onChange,
  bindings,
  onLatitudeNext,
  manualEntryMessage,
  locationNotice,
}: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const isLargeText = useIsLargeText();
  const { location } = useServices();
  const detection = useMutation({ mutationFn: () => location.getCurrentLocation() });
  const isDenied = detection.data?.status === 'denied';
  // Unlike `pendingQuery`, the text outlasts typed coordinates: clearing it would shift the fields.
  const [searchText, setSearchText] = useState(value.pendingQuery);

  function replaceInput(input: PlaceInput): void {
    setSearchText('');
    onChange(input);
  }

  function detectLocation(): void {
    Keyboard.dismiss();
    detection.mutate(undefined, {
      onSuccess: (result) =>
        result.status === 'found' && replaceInput(createDevicePlaceInput(result)),
    });
  }

  function changeInput(input: PlaceInput): void {
    if (isEqual(input, value)) return;
    // A position that arrives late must not replace what the user has entered meanwhile.
    if (detection.isPending) detection.reset();
    onChange(input);
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    changeInput({ ...value, pendingQuery: text });
  }

  function selectPlace(place: Place): void {
    detection.reset();
    replaceInput(createPlaceInput({ ...place, placeLabel: place.label }, 'search'));
  }

  return (
    <View className="gap-3">
      <PlaceSearchField
        {...bindings.search}
        text={searchText}
        onChangeText={changeSearchText}
        onSelect={selectPlace}
      />
      {value.source === 'search' && value.label !== '' && (
        <Notice icon="checkmark-circle-outline" message={value.label} />
      )}
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t('location.use')}
        isBusy={detection.isPending}
        onPress={detectLocation}
      />
      {(isDenied || detection.isError) && (
        <Notice tone="warning" message={manualEntryMessage ?? t('location.manual')}>
          <Text variant="muted" className="-mt-3 pl-7">
            {t(isDenied ? 'location.denied' : 'location.unavailable')}
          </Text>
        </Notice>
      )}
      {locationNotice}
      <View className="mt-1 flex-row items-center gap-3">
        <Text variant="eyebrow" className="shrink">
          {t('place.manual')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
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
            onChangeText={(text) => changeInput(changeCoordinate(value, axis, text, zones))}
            onBlur={() => changeInput(distributeCoordinatePair(value))}
          />
        ))}
      </View>
      <PositionQuestion zones={zones} value={value} onChange={changeInput} />
      <ZoneField {...bindings.zone} zones={zones} value={value} onChange={changeInput} />
      <TextField
        {...LITERAL_KEYPAD}
        {...bindings.label}
        label={t('place.label')}
        autoCapitalize="words"
        value={value.label}
        onChangeText={(label) => changeInput(changeLabel(value, label))}
      />
    </View>
  );
}
