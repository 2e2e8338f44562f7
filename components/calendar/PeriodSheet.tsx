import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { splitDate } from '@/lib/domain/input/date-input';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { getMonthStart } from '@/lib/domain/time/calendar-month';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { listMonthOptions } from '@/lib/features/pickers/month-options';
import { useLocale } from '@/lib/platform/settings/use-locale';

export type PeriodUnit = 'month' | 'year';

interface Props {
  unit: PeriodUnit;
  initialDate: string;
  onSelect: (monthStart: string) => void;
  onClose: () => void;
}

export function PeriodSheet({ unit, initialDate, onSelect, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [parts, setParts] = useState(() => splitDate(getMonthStart(initialDate)));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseSelectableDate(parts);

  function submitPeriod(): void {
    setIsSubmitted(true);
    if ('error' in result) return;
    onSelect(result.value);
    onClose();
  }

  return (
    <Sheet
      title={t(`calendar:period.${unit}.title`)}
      onClose={onClose}
      hasUnsavedInput={parts.year !== splitDate(initialDate).year}
      footer={<Button label={t(`calendar:period.${unit}.submit`)} onPress={submitPeriod} />}
    >
      <TextField
        label={t('pickers:date.year')}
        value={parts.year}
        onChangeText={(year) => setParts({ ...parts, year })}
        onSubmitEditing={submitPeriod}
        inputMode="numeric"
        selectTextOnFocus
        error={
          isSubmitted && 'error' in result ? describeInputError(result.error, locale) : undefined
        }
      />
      {unit === 'month' && (
        <ChipGroup
          label={t('pickers:date.month')}
          options={listMonthOptions(locale)}
          value={parts.month}
          onChange={(month) => setParts({ ...parts, month })}
        />
      )}
    </Sheet>
  );
}
