import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { DatePartsField } from '@/components/pickers/DatePartsField';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { splitDate, type DateParts } from '@/lib/domain/input/date-input';
import type { DateRange } from '@/lib/domain/time/calendar-month';
import { getComingMonths } from '@/lib/domain/time/supported-dates';
import { parseSearchRange, PRESET_MONTH_COUNTS } from '@/lib/features/muhurta/search-range';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

function splitRange({ from, to }: DateRange): Record<keyof DateRange, DateParts> {
  return { from: splitDate(from), to: splitDate(to) };
}

function RangeSheet({
  range,
  today,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [parts, setParts] = useState(() => splitRange(range));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseSearchRange(parts, locale);
  const getPreset = (monthCount: number): typeof parts =>
    splitRange(getComingMonths(today, monthCount));

  function submitRange(): void {
    setIsSubmitted(true);
    if (!('range' in result)) return;
    onChange(result.range);
    onClose();
  }

  return (
    <Sheet
      title={t('muhurta:range.title')}
      onClose={onClose}
      hasUnsavedInput={!isEqual(parts, splitRange(range))}
      footer={<Button label={t('muhurta:range.submit')} onPress={submitRange} />}
    >
      <ChipField
        label={t('muhurta:range.presets')}
        options={PRESET_MONTH_COUNTS.map((count) => ({
          value: count,
          label: t('muhurta:range.months', { count }),
        }))}
        value={PRESET_MONTH_COUNTS.find((count) => isEqual(parts, getPreset(count))) ?? null}
        onChange={(count) => setParts(getPreset(count))}
      />
      {(['from', 'to'] as const).map((field) => (
        <DatePartsField
          key={field}
          label={t(`muhurta:range.${field}`)}
          value={parts[field]}
          onChange={(value) => setParts({ ...parts, [field]: value })}
          onSubmit={submitRange}
          error={
            isSubmitted && 'field' in result && result.field === field ? result.message : undefined
          }
        />
      ))}
    </Sheet>
  );
}

export function RangeRow(props: Props): ReactElement {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [from, to] = [props.range.from, props.range.to].map((date) =>
    locale.formatCalendarDate(date, 'medium'),
  );
  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={locale.t('muhurta:range.title')}
        description={formatTextRange(from, to, locale)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
