import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BorderZone } from '@/lib/domain/zones';
import type { PlaceInput } from '@/lib/features/pickers/place-input';
import { describeUtcOffset } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { RadioQuestion } from './RadioQuestion';

interface Props {
  /** The result of `listBorderZones`. Nothing is rendered when it is empty. */
  borderZones: BorderZone[];
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
  error?: string;
}

export function ZoneBorderQuestion({
  borderZones,
  value,
  onChange,
  error,
}: Props): ReactElement | null {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  if (borderZones.length === 0) return null;
  return (
    <RadioQuestion
      question={t('zone.borderQuestion')}
      reason={t('zone.borderReason')}
      error={error}
      options={borderZones.map(({ zone, country, offsets }, index) => ({
        label: index === 0 ? t('zone.likeliest', { zone }) : zone,
        description: [country, ...offsets.map((offset) => describeUtcOffset(offset, locale))].join(
          ' · ',
        ),
        isChecked: zone === value.zone,
        onPress: () => onChange({ ...value, zone, zoneSource: 'border' }),
      }))}
    />
  );
}
