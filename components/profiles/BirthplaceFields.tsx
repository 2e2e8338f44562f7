import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { PlaceFields } from '@/components/pickers/PlaceFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';

interface Props {
  form: BirthForm;
  zones: Zones;
}

export function BirthplaceFields({ form, zones }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const bindings = {
    search: useFieldBinding(form.control, 'place.pendingQuery'),
    latitude: useFieldBinding(form.control, 'place.latitude'),
    longitude: useFieldBinding(form.control, 'place.longitude'),
    zone: useFieldBinding(form.control, 'place.zone'),
    label: useFieldBinding(form.control, 'place.label'),
  };
  return (
    <PlaceFields
      zones={zones}
      value={form.values.place}
      onChange={(place) => form.changeValues({ place })}
      bindings={bindings}
      onLatitudeNext={() => form.setFocus('place.longitude')}
      manualEntryMessage={t('editor.enterManually')}
      locationNotice={
        form.values.needsPlaceReview && (
          <Notice tone="warning" message={t('editor.reviewLocation')}>
            <Button
              label={t('editor.confirmLocation')}
              onPress={() => form.changeValues({ needsPlaceReview: false })}
            />
          </Notice>
        )
      }
    />
  );
}
