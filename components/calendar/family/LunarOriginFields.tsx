import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipField } from '@/components/ui/ChipField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MONTH_RECKONINGS } from '@/lib/domain/calendar/customs';
import { TITHIS_PER_PAKSHA } from '@/lib/domain/calendar/sky-spans';
import { PAKSHA_OFFSETS, type OriginValues } from '@/lib/features/calendar/family/anniversary-form';
import { getTithiNameInPaksha } from '@/lib/features/calendar/lunar-date-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

const PAKSHAS = ['waxing', 'waning'] as const;

interface OriginField<Value> {
  value: Value;
  onChange: (value: NonNullable<Value>) => void;
  error?: string;
}

function useOriginField<Name extends keyof OriginValues>(
  name: Name,
): OriginField<OriginValues[Name]> {
  const { field, fieldState } = useController({ name: `origin.${name}` });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function LunarOriginFields(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const reckoning = useOriginField('reckoning');
  const month = useOriginField('month');
  const adhika = useOriginField('isAdhika');
  const paksha = useOriginField('paksha');
  const tithi = useOriginField('tithiInPaksha');
  const tithiOptions = Array.from({ length: TITHIS_PER_PAKSHA }, (_, index) => {
    const number = index + 1;
    const name = getTithiNameInPaksha(PAKSHA_OFFSETS[paksha.value ?? 'waxing'] + number, locale);
    return { value: number, label: t('familyDates:editor.numberedTithi', { number, name }) };
  });
  return (
    <>
      <ChipField
        {...reckoning}
        label={t('familyDates:editor.reckoning')}
        hint={t(`calendar:reckonings.${reckoning.value}.description`)}
        options={MONTH_RECKONINGS.map((value) => ({
          value,
          label: t(`calendar:reckonings.${value}.name`),
        }))}
      />
      <ChipField
        {...month}
        label={t('calendar:options.reckoning')}
        options={t('calendar:months', { returnObjects: true }).map((label, value) => ({
          value,
          label,
        }))}
      />
      <RowGroup>
        <SwitchRow
          label={t('familyDates:editor.adhika')}
          value={adhika.value}
          onChange={adhika.onChange}
        />
      </RowGroup>
      <ChipField
        {...paksha}
        label={t('familyDates:editor.paksha')}
        options={PAKSHAS.map((value) => ({
          value,
          label: t(`familyDates:editor.pakshas.${value}`),
        }))}
      />
      <ChipField {...tithi} label={t('learn:terms.tithi')} options={tithiOptions} />
    </>
  );
}
