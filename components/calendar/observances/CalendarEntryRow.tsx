import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { UncertaintyMark } from '@/components/chart/UncertaintyMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import type { MarkKind } from '../month/DayMark';

const TILE_TONES: Record<MarkKind, { background: string; text: string }> = {
  festival: { background: 'bg-actionTint', text: 'text-actionText' },
  fast: { background: 'bg-fill', text: 'text-foreground' },
  eclipse: { background: 'bg-dangerTint', text: 'text-danger' },
  family: { background: 'bg-accentTint', text: 'text-accent' },
};

interface Props {
  kind: MarkKind;
  date: string;
  name: string;
  description: string;
  caveat?: string;
  /** Drawn as a "?" after the name, and read whole by a screen reader. */
  uncertainty?: string;
  onPress: () => void;
}

export function CalendarEntryRow({
  kind,
  date,
  name,
  description,
  caveat,
  uncertainty,
  onPress,
}: Props): ReactElement {
  const { t, formatCalendarDate } = useLocale();
  const isLargeText = useIsLargeText();
  const tone = TILE_TONES[kind];
  const fullDate = formatCalendarDate(date, 'full');
  const nameText = (
    <Text variant="label" className="max-w-full">
      {name}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={[name, fullDate, description, caveat, uncertainty]
        .filter(Boolean)
        .join(t('list.separator'))}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-2 active:opacity-60"
    >
      {!isLargeText && (
        <View
          className={mergeClasses(
            'min-w-target items-center rounded-control px-1 pt-1.5',
            tone.background,
          )}
        >
          <Text variant="caption" className={mergeClasses('-mb-1', tone.text)}>
            {formatCalendarDate(date, 'shortWeekday')}
          </Text>
          <Text variant="subheading" className={mergeClasses('text-heading', tone.text)}>
            {formatCalendarDate(date, 'day')}
          </Text>
        </View>
      )}
      <View className="flex-1">
        {isLargeText && (
          <Text variant="caption" className={tone.text}>
            {formatCalendarDate(date, 'weekdayDayMonth')}
          </Text>
        )}
        {uncertainty ? <UncertaintyMark>{nameText}</UncertaintyMark> : nameText}
        <Text variant="caption">{description}</Text>
        {caveat ? (
          <Text variant="caption" className="text-actionText">
            {caveat}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward-outline" size={16} color="muted" />
    </Pressable>
  );
}
