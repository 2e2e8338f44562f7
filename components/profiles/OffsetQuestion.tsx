import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioQuestion } from '@/components/pickers/RadioQuestion';
import type { RadioRowProps } from '@/components/pickers/RadioRow';
import { UNKNOWN_BIRTH_TIME } from '@/lib/domain/time/local-time';
import type { ParsedBirth } from '@/lib/features/profiles/birth-schema';
import { describeUtcOffset, formatUtcOffset } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  birth: ParsedBirth;
  /** Receives the text of the fixed offset, which is empty to follow the zone. */
  onSelect: (offsetText: string) => void;
  unsureOption: RadioRowProps;
  error?: string;
}

/** Asks which offset is meant when the clock time, or an earlier answer, does not settle it. */
export function OffsetQuestion({
  birth,
  onSelect,
  unsureOption,
  error,
}: Props): ReactElement | null {
  const { t } = useTranslation('profiles');
  const locale = useLocale();
  const { fields, outdatedSeconds } = birth;
  const { ambiguity, offsets } = birth.offsetChoices;
  if (birth.isZoneUndecided || (ambiguity === null && outdatedSeconds === null)) return null;

  const reason = ambiguity ?? 'outdated';
  const options: RadioRowProps[] = offsets.map((offset, index) => ({
    label: describeUtcOffset(offset, locale),
    description:
      index > 1
        ? t('offset.otherClock')
        : t(`offset.reasons.${reason}.${index === 0 ? 'first' : 'second'}`),
    isChecked: offset.seconds === fields.offsetOverrideSec,
    onPress: () => onSelect(ambiguity ? formatUtcOffset(offset.seconds) : ''),
  }));
  if (outdatedSeconds !== null && offsets.every(({ seconds }) => seconds !== outdatedSeconds)) {
    const label = formatUtcOffset(outdatedSeconds);
    const description = t('offset.reasons.outdated.second');
    options.push({ label, description, isChecked: false, onPress: () => onSelect(label) });
  }
  return (
    <RadioQuestion
      question={t('offset.question')}
      reason={t(`offset.reasons.${reason}.reason`, {
        time: fields.birthTime ?? UNKNOWN_BIRTH_TIME,
      })}
      error={error}
      options={ambiguity ? [...options, unsureOption] : options}
    />
  );
}
