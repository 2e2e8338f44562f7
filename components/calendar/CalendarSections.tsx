import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { useLinkedDate } from '@/components/navigation/use-linked-date';
import { useSection } from '@/components/navigation/use-section';
import { UnsupportedDateNotice } from '@/components/pickers/UnsupportedDateNotice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';

import { CalendarOptionsSheet } from './CalendarOptionsSheet';
import { EclipsesTab } from './eclipses/EclipsesTab';
import { MonthTab } from './month/MonthTab';
import { PeriodBar } from './PeriodBar';
import { PlaceTitle } from './place/PlaceTitle';
import { YearTab } from './year/YearTab';

const CALENDAR_TABS = ['month', 'festivals', 'fasts', 'eclipses'] as const;

const TAB_TERMS: Record<(typeof CALENDAR_TABS)[number], TermId[]> = {
  month: ['tithi', 'paksha', 'lunar-month', 'amanta', 'purnimanta', 'adhika-month', 'samvat'],
  festivals: [
    'tithi',
    'sankranti',
    'madhyahna',
    'aparahna',
    'nishita',
    'bhadra',
    'moonrise',
    'kshaya-month',
  ],
  fasts: ['tithi', 'vrata', 'parana', 'pradosha', 'sankashti', 'smarta-vaishnava', 'moonrise'],
  eclipses: ['eclipse', 'lunar-nodes'],
};

export function CalendarSections({ onChangePlace }: { onChangePlace: () => void }): ReactElement {
  const { t } = useTranslation('calendar');
  const { calendar } = useCalendarContext();
  const placeDate = calendar.getCivilDate(useCurrentMinute());
  const today = clampToSupportedDate(placeDate);
  const { date, selectDate } = useLinkedDate(today);
  const [activeTab, setActiveTab] = useSection('calendarSection', CALENDAR_TABS);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const period = { date, today, onSelect: selectDate };
  const year = date.slice(0, 4);

  function openOptions(): void {
    setAreOptionsOpen(true);
  }

  return (
    <Screen width="page" scrollResetKey={activeTab}>
      <PlaceTitle title={t('title')} onChangePlace={onChangePlace}>
        <IconAction
          icon="options-outline"
          color="accent"
          label={t('options.title')}
          onPress={openOptions}
        />
      </PlaceTitle>
      <View className="-my-1">
        <ChipGroup
          role="tab"
          label={t('tabs.label')}
          options={CALENDAR_TABS.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
          value={activeTab}
          onChange={setActiveTab}
        />
      </View>
      <UnsupportedDateNotice today={placeDate} />
      {activeTab === 'month' ? (
        <MonthTab {...period} />
      ) : (
        <View className="w-full max-w-column gap-3 self-center">
          <PeriodBar
            unit="year"
            className="rounded-card border border-border bg-card"
            {...period}
          />
          {activeTab === 'eclipses' ? (
            <EclipsesTab year={year} />
          ) : (
            <YearTab key={activeTab} kind={activeTab} year={year} onChooseFasts={openOptions} />
          )}
        </View>
      )}
      <GlossaryLinks terms={TAB_TERMS[activeTab]} />
      {areOptionsOpen && <CalendarOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
    </Screen>
  );
}
