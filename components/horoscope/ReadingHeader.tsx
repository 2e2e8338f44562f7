import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignGlyph } from '@/components/glyphs/SignGlyph';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { getAdjacentDate, type ReadingRequest } from '@/lib/domain/readings/reading-request';
import { formatReadingDates } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

const STEP_ICONS = { previous: 'chevron-back-outline', next: 'chevron-forward-outline' } as const;

export interface ReadingHeaderProps {
  request: ReadingRequest;
  onDateChange: (date: string) => void;
}

function StepButton({
  direction,
  request,
  onDateChange,
}: ReadingHeaderProps & { direction: keyof typeof STEP_ICONS }): ReactElement {
  const { t } = useTranslation('horoscope');
  const date = getAdjacentDate(request, direction);
  return (
    <IconAction
      icon={STEP_ICONS[direction]}
      color="accent"
      label={t(`${direction}.${request.period}`)}
      disabled={date === null}
      onPress={() => date && onDateChange(date)}
    />
  );
}

export function ReadingHeader(props: ReadingHeaderProps): ReactElement {
  const locale = useLocale();
  const { request } = props;
  const isLargeText = useIsLargeText();
  const signName = useLocale().names.getSignName(request.sign);
  const dates = formatReadingDates(request, locale);
  useAnnouncement(dates);
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-border bg-accentTint py-1.5 pl-4 pr-1">
      {!isLargeText && (
        <View className="hidden pr-3 min-[360px]:flex">
          <SignGlyph sign={request.sign} size={30} />
        </View>
      )}
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="heading">{signName}</Text>
        <Text variant="caption" role="status">
          {dates}
        </Text>
      </View>
      <StepButton direction="previous" {...props} />
      <StepButton direction="next" {...props} />
    </View>
  );
}
