import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { parseTimeRange } from '@/lib/domain/input/time-range-input';
import type { BirthTimeInput } from '@/lib/features/profiles/form-values';

interface Props {
  clockText: string;
  onAccept: (changes: Partial<BirthTimeInput>) => void;
}

/** For a typed range such as "10-11 pm", offers the approximate time that covers it. */
export function TimeRangeOffer({ clockText, onAccept }: Props): ReactElement | null {
  const { t } = useTranslation('profiles');
  const range = parseTimeRange(clockText);
  if (!range) return null;

  if (range.toleranceMinutes > MAX_TOLERANCE_MINUTES) {
    return (
      <Notice icon="time-outline" message={t('range.tooWide', { max: MAX_TOLERANCE_MINUTES })}>
        <Button
          variant="secondary"
          label={t('range.useUnknown')}
          onPress={() => onAccept({ certainty: 'unknown' })}
        />
      </Notice>
    );
  }
  const { time } = range;
  const minutes = Math.max(range.toleranceMinutes, MIN_TOLERANCE_MINUTES);
  return (
    <Notice
      icon="time-outline"
      message={t(range.crossesMidnight ? 'range.offerAtMidnight' : 'range.offer', { time })}
    >
      <Button
        variant="secondary"
        label={t('range.useApproximate', { time, minutes })}
        onPress={() => onAccept({ certainty: 'approximate', clock: time, tolerance: `${minutes}` })}
      />
    </Notice>
  );
}
