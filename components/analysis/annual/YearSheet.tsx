import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseWholeNumber } from '@/lib/domain/input/normalize-input';
import { MAX_SUPPORTED_YEAR } from '@/lib/domain/time/supported-dates';

interface Props {
  birthYear: number;
  runningYear: number;
  onSelect: (year: number) => void;
  onClose: () => void;
}

export function YearSheet({ birthYear, runningYear, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('annual');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const year = parseWholeNumber(text);
  const isValid = year !== null && year >= birthYear && year <= MAX_SUPPORTED_YEAR;
  const range = t('picker.range', { first: birthYear, last: MAX_SUPPORTED_YEAR });

  function selectYear(selectedYear: number): void {
    onSelect(selectedYear);
    onClose();
  }
  function submitYear(): void {
    if (isValid) selectYear(year);
    else setIsSubmitted(true);
  }

  return (
    <Sheet
      title={t('picker.title')}
      onClose={onClose}
      hasUnsavedInput={text !== ''}
      footer={<Button label={t('picker.submit')} onPress={submitYear} />}
    >
      <TextField
        label={t('picker.field')}
        hint={range}
        error={isSubmitted && !isValid ? range : undefined}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitYear}
      />
      <Button
        variant="plain"
        icon="refresh-outline"
        label={t('picker.reset')}
        onPress={() => selectYear(runningYear)}
      />
    </Sheet>
  );
}
