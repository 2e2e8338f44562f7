import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { PlaceFields } from '@/components/pickers/PlaceFields';
import { ZoneBorderQuestion } from '@/components/pickers/ZoneBorderQuestion';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { parseIfValid } from '@/lib/contract/parse-input';
import { createPlaceFormSchema, listZoneChoices } from '@/lib/features/panchanga/place-form';
import {
  createPlaceInput,
  EMPTY_PLACE_INPUT,
  type PlaceInput,
  type StoredPlace,
} from '@/lib/features/pickers/place-input';
import { createPlaceSchema } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { BirthplaceButton } from './BirthplaceButton';

interface Props {
  /** The form stays mounted while the sheet is closed, so that closing it loses no input. */
  isOpen: boolean;
  savedPlace: StoredPlace | null;
  zones: Zones;
  onSelect: (place: StoredPlace) => void;
  onClose: () => void;
}

export function AlmanacPlaceSheet({
  isOpen,
  savedPlace,
  zones,
  onSelect,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const today = useDeviceDate();
  const placeSchema = createPlaceSchema(zones, locale);
  const resolver = standardSchemaResolver(createPlaceFormSchema(today, zones, locale));
  const { control, handleSubmit, setFocus, setValue, trigger, formState } = useForm({
    values: { place: savedPlace ? createPlaceInput(savedPlace) : EMPTY_PLACE_INPUT },
    resolver,
  });
  const { isSubmitted, errors } = formState;
  const input = useWatch({ control, name: 'place' });
  const bindings = {
    search: useFieldBinding(control, 'place.pendingQuery'),
    latitude: useFieldBinding(control, 'place.latitude'),
    longitude: useFieldBinding(control, 'place.longitude'),
    zone: useFieldBinding(control, 'place.zone'),
    label: useFieldBinding(control, 'place.label'),
  };
  if (!isOpen) return null;

  function changeInput(nextInput: PlaceInput): void {
    setValue('place', nextInput);
    if (isSubmitted) void trigger();
  }

  const place = parseIfValid(placeSchema, input);
  return (
    <Sheet
      title={t('place.choose')}
      onClose={onClose}
      footer={
        <>
          {/* The border question can be scrolled out of view, so its error stays by the button. */}
          <FieldError message={errors.place?.zoneSource?.message} />
          <Button label={t('place.submit')} onPress={handleSubmit(onSelect)} />
        </>
      }
    >
      <PlaceFields
        zones={zones}
        value={input}
        onChange={changeInput}
        bindings={bindings}
        onLatitudeNext={() => setFocus('place.longitude')}
        locationNotice={<BirthplaceButton zones={zones} onSelect={onSelect} />}
      />
      <ZoneBorderQuestion
        borderZones={place ? listZoneChoices(place, today, zones) : []}
        value={input}
        onChange={changeInput}
      />
    </Sheet>
  );
}
