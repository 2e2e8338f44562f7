import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { splitDate } from '@/lib/domain/input/date-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { useDateSelection, type DateSelection } from '@/lib/features/pickers/use-date-selection';

function parseDateParam(param: unknown): string | null {
  const isDate = typeof param === 'string' && /^\d{4}-\d\d-\d\d$/.test(param);
  return isDate ? getParsedValue(parseSelectableDate(splitDate(param))) : null;
}

/** A date selection that moves to the URL parameter `date`. An invalid parameter is ignored. */
export function useLinkedDate(today: string): DateSelection & { linkedDate: string | null } {
  const selection = useDateSelection(today);
  const navigation = useNavigation<{ setParams: (params: { date: undefined }) => void }>();
  const linkedDate = parseDateParam(useLocalSearchParams().date);
  const [appliedDate, setAppliedDate] = useState<string | null>(null);
  if (linkedDate !== appliedDate) {
    setAppliedDate(linkedDate);
    if (linkedDate) selection.selectDate(linkedDate);
  }

  // The screen stays mounted, so a second link to the same date works only if the first was removed.
  const hasLeftLinkedDate = linkedDate !== null && linkedDate !== selection.date;
  useEffect(() => {
    if (hasLeftLinkedDate) navigation.setParams({ date: undefined });
  }, [hasLeftLinkedDate, navigation]);

  return { ...selection, linkedDate };
}
