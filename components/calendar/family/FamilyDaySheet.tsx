import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { createFamilyEvent } from '@/lib/features/calendar/export/calendar-events';
import type { FamilyDay } from '@/lib/features/calendar/family/family-days';
import {
  describeCandidateTithis,
  describeCondition,
} from '@/lib/features/calendar/family/family-text';
import { describeObservanceHour } from '@/lib/features/calendar/observance-text';

import { DayActions } from '../DayActions';
import { DayHero } from '../DayHero';
import { DayExplanation } from '../observances/DayExplanation';
import { openFamilyEditor } from './open-editor';

interface Props {
  familyDay: FamilyDay;
  onClose: () => void;
}

export function FamilyDaySheet({ familyDay, onClose }: Props): ReactElement {
  const context = useCalendarContext();
  const { content, locale } = context;
  const { t } = locale;
  const { familyDate, candidateIndex, date, basis, decision, isMonthDoubled } = familyDay;
  const { candidates, occasion, source } = familyDate;
  const reckoning = familyDate.reckoning ?? context.reckoning;
  const event = createFamilyEvent(familyDay, context);
  const condition = describeCondition(familyDay, locale);

  function editRecord(): void {
    onClose();
    openFamilyEditor(familyDate);
  }

  return (
    <Sheet
      title={event.title}
      onClose={onClose}
      footer={<DayActions date={date} event={event} onClose={onClose} />}
    >
      <DayHero
        eyebrow={describeCandidateTithis([candidates[candidateIndex]], reckoning, locale)}
        headline={locale.formatCalendarDate(date, 'full')}
        description={describeObservanceHour(familyDay, context)}
      />
      {condition ? (
        <Notice
          icon="help-circle-outline"
          message={t('familyDates:conditions.explanation', { condition })}
        />
      ) : null}
      <Button
        variant="plain"
        icon="create-outline"
        label={t(`familyDates:edit.${source}`)}
        className="-my-2 -ml-2 max-w-full self-start"
        onPress={editRecord}
      />
      <DayExplanation basis={basis} decision={decision} />
      {isMonthDoubled && (
        <Notice
          message={content.family.doubledMonth[basis.month.isAdhika ? 'adhika' : 'regular']}
        />
      )}
      <Text variant="muted">
        {content.family.rules[occasion === 'shraddha' ? 'shraddha' : 'sunrise']}
      </Text>
    </Sheet>
  );
}
