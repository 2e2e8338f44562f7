import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconAction } from '@/components/ui/IconAction';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useProfileChart } from '@/lib/features/chart/use-profile-chart';
import { buildChartSummary } from '@/lib/features/chat/chart-summary';
import { useAttachedProfile, useChatProfile } from '@/lib/features/chat/chat-profile';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';
import { useCalculationOptions, useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AttachChartSwitch } from './AttachChartSwitch';
import { OutgoingSection } from './OutgoingSection';

function SummaryPreview(): ReactElement {
  const { t } = useTranslation('chat');
  const locale = useLocale();
  const today = useDeviceDate();
  const options = useCalculationOptions();
  const chartQuery = useProfileChart(useChatProfile().data);
  return (
    <QueryContent query={chartQuery}>
      {(chart) =>
        chart ? (
          <OutgoingSection title={t('attach.summaryOf', { name: chart.profile.name })}>
            <Text>
              {buildChartSummary({ chartWindow: chart.chartWindow, today, options }, locale)}
            </Text>
          </OutgoingSection>
        ) : (
          <Notice message={t('attach.noProfile')} />
        )
      }
    </QueryContent>
  );
}

/** Shows whether the chart is attached, and opens the switch with a preview of the summary. */
export function ChartAttachmentButton(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachChart = useSettings((settings) => settings.attachChart);
  const isAttached = useAttachedProfile() !== null;
  const closeSheet = (): void => setIsSheetOpen(false);
  const buttonProps = {
    className: `max-w-full gap-1 rounded-card ${isAttached ? 'bg-accentTint' : 'bg-card'}`,
    icon: isAttached ? 'checkmark-circle' : 'attach-outline',
    label: t(isAttached ? 'attach.on' : 'attach.off'),
    onPress: (): void => setIsSheetOpen(true),
  } as const;
  return (
    <>
      {isLargeText ? (
        <IconAction color="accent" {...buttonProps} />
      ) : (
        <Button variant="plain" {...buttonProps} />
      )}
      {isSheetOpen && (
        <Sheet
          title={t('attach.title')}
          onClose={closeSheet}
          footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
        >
          <RowGroup>
            <AttachChartSwitch />
          </RowGroup>
          <Text variant="muted">{t('attach.caution')}</Text>
          {attachChart && <SummaryPreview />}
        </Sheet>
      )}
    </>
  );
}
