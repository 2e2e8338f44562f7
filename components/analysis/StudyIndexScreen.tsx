import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { openRoute } from '@/components/navigation/open-route';
import { ReportRow } from '@/components/report/ReportRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import {
  STUDY_ENTRIES,
  STUDY_GROUPS,
  type StudyEntry,
} from '@/lib/features/analysis/study-entries';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

const GROUP_CLASSES = 'md:grow md:basis-2/5';

interface EntryGroupProps extends Pick<StudyEntry, 'group'> {
  hasBirthTime: boolean;
}

function EntryGroup({ group, hasBirthTime }: EntryGroupProps): ReactElement {
  const { t } = useTranslation('study');
  const entries = STUDY_ENTRIES.filter((entry) => entry.group === group);
  return (
    <View className={GROUP_CLASSES}>
      <RowGroup title={t(`groups.${group}`)}>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.icon}
            label={t(`entries.${entry.id}.title`)}
            description={
              entry.needsBirthTime && !hasBirthTime
                ? t('needsBirthTime')
                : t(`entries.${entry.id}.description`)
            }
            onPress={() => openRoute('path' in entry ? entry.path : `/study/${entry.id}`)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function StudyIndexScreen(): ReactElement {
  const { t } = useTranslation(['study', 'report']);
  const profile = useActiveProfile().data;
  return (
    <Screen width="page">
      <ScreenTitle title={t('title')} subtitle={profile?.name} />
      <ActiveChartContent>
        {(profileChart) => (
          <>
            <Text>{t('introduction')}</Text>
            <View className="gap-4 md:flex-row md:flex-wrap">
              {STUDY_GROUPS.map((group) => (
                <EntryGroup
                  key={group}
                  group={group}
                  hasBirthTime={profileChart.chartWindow.hasBirthTime}
                />
              ))}
              <View className={GROUP_CLASSES}>
                <RowGroup title={t('report:export')}>
                  <ReportRow profileChart={profileChart} length="short" />
                  <ReportRow profileChart={profileChart} length="full" />
                </RowGroup>
              </View>
            </View>
          </>
        )}
      </ActiveChartContent>
    </Screen>
  );
}
