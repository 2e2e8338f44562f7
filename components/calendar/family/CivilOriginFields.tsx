import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { ClockTimeField } from '@/components/pickers/ClockTimeField';
import { DatePartsField } from '@/components/pickers/DatePartsField';
import { useFieldBinding } from '@/components/pickers/field-binding';
import { PlaceFields } from '@/components/pickers/PlaceFields';
import { ZoneBorderQuestion } from '@/components/pickers/ZoneBorderQuestion';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { parseIfValid } from '@/lib/contract/parse-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import type {
  AnniversaryValues,
  OriginValues,
} from '@/lib/features/calendar/family/anniversary-form';
import { getPlaceName } from '@/lib/features/panchanga/place-almanac';
import { listZoneChoices } from '@/lib/features/panchanga/place-form';
import { createPlaceInput } from '@/lib/features/pickers/place-input';
import { createPlaceSchema } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function CivilOriginFields({
  dateLabel,
  zones,
}: {
  dateLabel: string;
  zones: Zones;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const calendarPlace = useSettings((settings) => settings.panchangaPlace);
  const placeSchema = createPlaceSchema(zones, locale);
  const { control, getValues, setFocus, setValue, trigger } = useFormContext<AnniversaryValues>();
  const { errors, isSubmitted } = useFormState({ control });
  const origin = useWatch({ control, name: 'origin' });
  const dateBinding = useFieldBinding(control, 'origin.date');
  const timeBinding = useFieldBinding(control, 'origin.time');
  const placeBindings = {
    search: useFieldBinding(control, 'origin.place.pendingQuery'),
    latitude: useFieldBinding(control, 'origin.place.latitude'),
    longitude: useFieldBinding(control, 'origin.place.longitude'),
    zone: useFieldBinding(control, 'origin.place.zone'),
    label: useFieldBinding(control, 'origin.place.label'),
  };
  const parsedDate = getParsedValue(parseSelectableDate(origin.date));
  const parsedPlace = parseIfValid(placeSchema, origin.place);

  function changeOrigin(changes: Partial<OriginValues>): void {
    setValue('origin', { ...getValues('origin'), ...changes }, { shouldDirty: true });
    if (isSubmitted) void trigger();
  }

  const calendarPlaceButton = calendarPlace && (
    <Button
      variant="secondary"
      icon="location-outline"
      label={t('calendar:place.useSuggestion', { place: getPlaceName(calendarPlace, locale) })}
      onPress={() => changeOrigin({ place: createPlaceInput(calendarPlace) })}
    />
  );
  return (
    <>
      <DatePartsField
        {...dateBinding}
        label={dateLabel}
        value={origin.date}
        onChange={(date) => changeOrigin({ date })}
      />
      <ClockTimeField
        {...timeBinding}
        label={t('familyDates:editor.time')}
        value={origin.time}
        onChangeText={(time) => changeOrigin({ time })}
      />
      <PlaceFields
        zones={zones}
        value={origin.place}
        onChange={(place) => changeOrigin({ place })}
        bindings={placeBindings}
        onLatitudeNext={() => setFocus('origin.place.longitude')}
        locationNotice={calendarPlaceButton}
      />
      <ZoneBorderQuestion
        borderZones={
          parsedPlace && parsedDate ? listZoneChoices(parsedPlace, parsedDate, zones) : []
        }
        value={origin.place}
        onChange={(place) => changeOrigin({ place })}
      />
      <FieldError message={errors.origin?.place?.zoneSource?.message} />
    </>
  );
}
