import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BorderZone } from '@/lib/domain/zones';
import { changeZone } from '@/lib/features/pickers/place-changes';
import type { PlaceInput } from '@/lib/features/pickers/place-input';
import { describeUtcOffset } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { RadioQuestion } from './RadioQuestion';
import type { RadioRowProps } from './RadioRow';

interface Props {
  /** The result of `listBorderZones`. Nothing is rendered when it is empty. */
  borderZones: BorderZone[];
  value: PlaceInput;
  onChange: (value: PlaceInput) => void;
  unsureOption?: RadioRowProps;
  error?: string;
}

export function ZoneBorderQuestion({
  borderZones,
  value,
  onChange,
  unsureOption,
  error,
}: Props): ReactElement | null {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  if (borderZones.length === 0) return null;
  const options = borderZones.map(({ zone, offsets }, index) => ({
    label: index === 0 ? t('zone.likeliest', { zone }) : zone,
    description: offsets.map((offset) => describeUtcOffset(offset, locale)).join(' · '),
    isChecked: zone === value.zone,
    onPress: () => onChange(changeZone(value, { zone, zoneSource: 'border' })),
  }));
  return (
    <RadioQuestion
      question={t('zone.borderQuestion')}
      reason={t('zone.borderReason')}
      error={error}
      options={unsureOption ? [...options, unsureOption] : options}
    />
  );
}
