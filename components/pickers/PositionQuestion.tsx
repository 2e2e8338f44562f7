import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatCoordinateInputs,
  parsePosition,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { RadioQuestion } from './RadioQuestion';

interface Props {
  zones: Zones;
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
}

/** Asks about typed coordinates that look swapped or wrongly signed. Otherwise renders nothing. */
export function PositionQuestion({ zones, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  const position = value.isPositionConfirmed ? null : parsePosition(value);
  const corrections = position ? zones.listPositionCorrections(position) : [];
  if (!position || corrections.length === 0) return null;

  const coordinates = formatCoordinates(position.latitude, position.longitude, locale);
  return (
    <RadioQuestion
      question={t('position.question')}
      reason={t('position.reason', { coordinates })}
      options={[
        ...corrections.map(({ kind, latitude, longitude }) => ({
          label: formatCoordinates(latitude, longitude, locale),
          description: t(`position.corrections.${kind}`, {
            zone: zones.findNearbyZones(latitude, longitude)[0],
          }),
          isChecked: false,
          onPress: () =>
            onChange({
              ...value,
              ...formatCoordinateInputs({ latitude, longitude }),
              anchor: null,
            }),
        })),
        {
          label: coordinates,
          description: t('position.keep'),
          isChecked: false,
          onPress: () => onChange({ ...value, isPositionConfirmed: true }),
        },
      ]}
    />
  );
}
