import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayActions } from '@/components/calendar/DayActions';
import { DayHero } from '@/components/calendar/DayHero';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MuhurtaPurpose } from '@/lib/domain/calendar/customs';
import { listNamedHours } from '@/lib/domain/calendar/day-hours';
import { isAccepted, type AssessedDay } from '@/lib/domain/calendar/muhurta/assess-days';
import type { MuhurtaRule } from '@/lib/domain/calendar/muhurta/rules';
import { intersectSpans } from '@/lib/domain/time/time-span';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { formatPlaceSpan } from '@/lib/features/calendar/place-time';
import {
  createMuhurtaEvent,
  createRuleVerdict,
  describeLimbs,
  describeRejection,
  describeWindows,
} from '@/lib/features/muhurta/muhurta-text';

const STATUS_ICONS = {
  met: { name: 'checkmark-circle-outline', color: 'accent' },
  partly: { name: 'contrast-outline', color: 'actionText' },
  failed: { name: 'close-circle-outline', color: 'danger' },
} as const;

export interface SearchCriteria {
  purpose: MuhurtaPurpose;
  /** The rules that are switched on. */
  rules: MuhurtaRule[];
}

interface Props extends SearchCriteria {
  day: AssessedDay;
  onClose: () => void;
}

export function MuhurtaDaySheet({ day, purpose, rules, onClose }: Props): ReactElement {
  const context = useCalendarContext();
  const { calendar, locale } = context;
  const { t } = locale;
  const event = isAccepted(day) ? createMuhurtaEvent(day, purpose, context) : null;
  const rahuKaal = listNamedHours(day, calendar).find(
    (hour) =>
      hour.id === 'rahuKaal' && day.windows.some((windowSpan) => intersectSpans(windowSpan, hour)),
  );

  function renderRule(rule: MuhurtaRule, index: number): ReactElement {
    const { name, status, details } = createRuleVerdict(rule, day, context);
    return (
      <View key={index} accessible role="listitem" className="flex-row gap-2">
        <Icon {...STATUS_ICONS[status]} size={18} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label" className="shrink">
              {name}
            </Text>
            <Text variant="caption">{t(`muhurta:verdict.${status}`)}</Text>
          </View>
          {details.map((detail) => (
            <Text key={detail} variant="muted">
              {detail}
            </Text>
          ))}
        </View>
      </View>
    );
  }

  return (
    <Sheet
      title={locale.formatCalendarDate(day.date, 'full')}
      onClose={onClose}
      footer={
        <DayActions date={day.date} event={event} returnPath="/find-a-date" onClose={onClose} />
      }
    >
      <DayHero
        eyebrow={t(`muhurta:purposes.${purpose}`)}
        headline={
          isAccepted(day) ? describeWindows(day, context) : describeRejection(day, rules, context)
        }
        description={describeLimbs(day, locale)}
      />
      {rahuKaal && !day.isPolar && (
        <Text variant="muted">
          {t('muhurta:day.rahuKaal', { time: formatPlaceSpan(rahuKaal, day.date, context) })}
        </Text>
      )}
      {rules.length > 0 && (
        <View role="list" className="gap-2.5">
          {rules.map(renderRule)}
        </View>
      )}
    </Sheet>
  );
}
