import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { interpolate } from '@/content/interpolation';
import { listExaminedDays } from '@/lib/domain/calendar/observances/evidence';
import type { Occurrence } from '@/lib/domain/calendar/observances/types';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { listConventionNotes } from '@/lib/features/calendar/convention-notes';
import { getBasisName } from '@/lib/features/calendar/observance-text';
import { formatPlaceSpan } from '@/lib/features/calendar/place-time';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { TimeRow } from '../TimeRow';
import { EvidenceTimeline } from './EvidenceTimeline';

function classifyCoverage(coverage: number): 'none' | 'partial' | 'full' {
  if (coverage === 0) return 'none';
  return coverage < 1 ? 'partial' : 'full';
}

/** "Why this day?": the rule, and the span of the tithi against the deciding part of each day. */
export function DayExplanation({
  basis,
  decision,
}: Pick<Occurrence, 'basis' | 'decision'>): ReactElement {
  const context = useCalendarContext();
  const { ayanamsa } = useCalculationOptions();
  const { calendar, content, locale } = context;
  const { t, formatCalendarDate } = locale;
  const { parts, reasons, related: relatedNames } = content.explanations;
  const { otherDay, related } = decision;
  const examinedDays = listExaminedDays({ basis, decision }, calendar);
  const name = getBasisName(basis, locale);
  const isIngress = basis.kind === 'ingress';
  return (
    <View className="gap-3 border-t border-border pt-3">
      <View className="gap-1">
        <Text variant="subheading" role="heading" aria-level={3}>
          {t('calendar:why.title')}
        </Text>
        {!isIngress && <Text>{interpolate(parts[decision.part].rule, { name })}</Text>}
        <Text>{reasons[decision.reason]}</Text>
        {listConventionNotes({ basis, decision }, ayanamsa, context).map((note) => (
          <Text key={note} variant="muted">
            {note}
          </Text>
        ))}
      </View>
      <EvidenceTimeline name={name} span={basis.span} examinedDays={examinedDays} />
      <View role="list" className="gap-1.5">
        <TimeRow
          tone="selected"
          label={isIngress ? t('calendar:why.ingress', { name }) : name}
          time={formatPlaceSpan(basis.span, null, context)}
        />
        {examinedDays.map(({ day, part, coverage }) => (
          <TimeRow
            key={day.date}
            tone="marked"
            label={t('calendar:why.partOnDate', {
              part: parts[decision.part].name,
              date: formatCalendarDate(day.date, 'dayMonth'),
            })}
            note={
              isIngress
                ? undefined
                : t(`calendar:why.coverage.${classifyCoverage(coverage)}`, { name })
            }
            time={formatPlaceSpan(part, day.date, context)}
          />
        ))}
        {related && (
          <TimeRow
            tone="quiet"
            label={relatedNames[related.kind]}
            time={formatPlaceSpan(related, null, context)}
          />
        )}
      </View>
      {otherDay && (
        <Notice
          message={t('calendar:why.otherDay', { date: formatCalendarDate(otherDay.date, 'full') })}
        />
      )}
    </View>
  );
}
