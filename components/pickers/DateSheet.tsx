import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { splitDate } from '@/lib/domain/input/date-input';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { describeInputError } from '@/lib/features/pickers/input-errors';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DatePartsField } from './DatePartsField';

interface Props {
  initialDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ initialDate, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  const [parts, setParts] = useState(() => splitDate(initialDate));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseSelectableDate(parts);

  function submitDate(): void {
    setIsSubmitted(true);
    if ('error' in result) return;
    onSelect(result.value);
    onClose();
  }

  return (
    <Sheet
      title={t('dateBar.sheetTitle')}
      onClose={onClose}
      hasUnsavedInput={!isEqual(parts, splitDate(initialDate))}
      footer={<Button label={t('dateBar.submit')} onPress={submitDate} />}
    >
      <DatePartsField
        label={t('dateBar.fieldLabel')}
        value={parts}
        onChange={setParts}
        onSubmit={submitDate}
        error={
          isSubmitted && 'error' in result ? describeInputError(result.error, locale) : undefined
        }
      />
    </Sheet>
  );
}
