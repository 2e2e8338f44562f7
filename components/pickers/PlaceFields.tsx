import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RevealButton } from '@/components/ui/RevealButton';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/contract/places';
import {
  createDevicePlaceInput,
  createPlaceInput,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import { useIsOnline } from '@/lib/platform/query/use-is-online';
import { useServices } from '@/lib/platform/services/services-context';

import { ManualPlaceFields, type PlaceInputProps } from './ManualPlaceFields';
import { PlaceSearchField } from './PlaceSearchField';

interface Props extends PlaceInputProps {
  /** Replaces the default instruction shown when the device's location is denied or unavailable. */
  manualEntryMessage?: string;
  /** Shown under the location button. */
  locationNotice?: ReactNode;
}

/** The three ways to set a place: search, the device's location, and manual entry. */
export function PlaceFields({
  manualEntryMessage,
  locationNotice,
  ...inputProps
}: Props): ReactElement {
  const { value, onChange, bindings } = inputProps;
  const { t } = useTranslation('pickers');
  const { location } = useServices();
  const isOnline = useIsOnline();
  const detection = useMutation({ mutationFn: () => location.getCurrentLocation() });
  const isDenied = detection.data?.status === 'denied';
  const hasDetectionFailed = isDenied || detection.isError;
  // Unlike `pendingQuery`, the text outlasts typed coordinates: clearing it would shift the fields.
  const [searchText, setSearchText] = useState(value.pendingQuery);
  const [isManualEntryChosen, setIsManualEntryChosen] = useState(false);
  const isManualEntryVisible =
    isManualEntryChosen ||
    !isOnline ||
    hasDetectionFailed ||
    (value.source !== 'search' && value.latitude !== '') ||
    Object.entries(bindings).some(([name, binding]) => name !== 'search' && binding.error);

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

  function changeManualInput(input: PlaceInput): void {
    // Keeps the fields visible when an edit empties the latitude or clears the last error.
    setIsManualEntryChosen(true);
    changeInput(input);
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
      {hasDetectionFailed && (
        <Notice tone="warning" message={manualEntryMessage ?? t('location.manual')}>
          <Text variant="muted" className="-mt-3 pl-7">
            {t(isDenied ? 'location.denied' : 'location.unavailable')}
          </Text>
        </Notice>
      )}
      {locationNotice}
      {isManualEntryVisible ? (
        <ManualPlaceFields {...inputProps} onChange={changeManualInput} />
      ) : (
        <RevealButton
          label={t(value.latitude === '' ? 'place.enterManually' : 'place.editManually')}
          onPress={() => setIsManualEntryChosen(true)}
        />
      )}
    </View>
  );
}
