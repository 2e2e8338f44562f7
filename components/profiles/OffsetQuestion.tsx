import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioQuestion } from '@/components/pickers/RadioQuestion';
import { UNKNOWN_BIRTH_TIME } from '@/lib/domain/time/local-time';
import type { ParsedBirth } from '@/lib/features/profiles/birth-schema';
import { describeUtcOffset } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  birth: ParsedBirth;
  onSelect: (offsetSeconds: number) => void;
  error?: string;
}

/** Asks which offset is meant when the clock time does not settle it. */
export function OffsetQuestion({ birth, onSelect, error }: Props): ReactElement | null {
  const { t } = useTranslation('profiles');
  const locale = useLocale();
  const { ambiguity, offsets } = birth.offsetChoices;
  if (ambiguity === null || birth.needsZoneChoice) return null;

  const descriptions = [t(`offset.${ambiguity}.first`), t(`offset.${ambiguity}.second`)];
  return (
    <RadioQuestion
      question={t('offset.question')}
      reason={t(`offset.${ambiguity}.reason`, {
        time: birth.fields.birthTime ?? UNKNOWN_BIRTH_TIME,
      })}
      error={error}
      options={offsets.map((offset, index) => ({
        label: describeUtcOffset(offset, locale),
        description: descriptions[index],
        isChecked: offset.seconds === birth.fields.offsetOverrideSec,
        onPress: () => onSelect(offset.seconds),
      }))}
    />
  );
}
