import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigation/open-route';
import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { formatSpanBounds } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { createApproximateTime } from '@/lib/features/kundli-time/approximate-time';
import { type ProfileChanges, useUpdateProfile } from '@/lib/features/profiles/use-update-profile';
import { describeUtcOffset } from '@/lib/platform/i18n/format-place';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

function SpanCard({ dayChart, span }: { dayChart: ProfileChart; span: TimeSpan }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { profile, clock } = dayChart;
  const { mutate: updateProfile, isPending } = useUpdateProfile(profile.id);
  const approximateTime = createApproximateTime(dayChart, span);
  // `span.to` is exclusive, and can be midnight of the next date.
  const lastInstant = new Date(span.to.getTime() - 1);
  const hours = t('kundli:span', formatSpanBounds(dayChart, { ...span, to: lastInstant }, locale));

  function finishSave(undoChanges: ProfileChanges): void {
    navigateBack();
    showToast({
      message: t('kundli:saved', { name: profile.name }),
      action: { label: t('actions.undo'), onPress: () => updateProfile(undoChanges) },
    });
  }

  return (
    <Card className="gap-1">
      <Announcement message={hours} />
      <Text variant="eyebrow">{t('kundli:result')}</Text>
      <Text variant="display" className="text-accent">
        {hours}
      </Text>
      {!clock.transition && (
        <Text variant="muted">
          {t('kundli:clock', { offset: describeUtcOffset(clock.offset, locale) })}
        </Text>
      )}
      {approximateTime?.isWidened && (
        <Text variant="muted">{t('kundli:widened', { minutes: MIN_TOLERANCE_MINUTES })}</Text>
      )}
      {approximateTime ? (
        <Button
          label={t('kundli:save', {
            time: approximateTime.changes.birthTime,
            minutes: approximateTime.changes.timeToleranceMin,
          })}
          isBusy={isPending}
          onPress={() => updateProfile(approximateTime.changes, { onSuccess: finishSave })}
          className="mt-2 md:self-start"
        />
      ) : (
        <Text>{t('kundli:tooLong')}</Text>
      )}
    </Card>
  );
}

export function KundliSpanList({
  dayChart,
  spans,
}: {
  dayChart: ProfileChart;
  spans: TimeSpan[];
}): ReactElement {
  const { t } = useLocale();
  if (spans.length === 0) return <Notice tone="warning" message={t('kundli:none')} />;
  return (
    <>
      {spans.length > 1 && <Notice message={t('kundli:several')} />}
      {spans.map((span) => (
        <SpanCard key={span.from.getTime()} dayChart={dayChart} span={span} />
      ))}
    </>
  );
}
