import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachChartSwitch } from '@/components/chat/AttachChartSwitch';
import { PracticesSwitch } from '@/components/guidance/PracticesSwitch';
import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useSession } from '@/lib/account/session-store';
import { useSettings } from '@/lib/settings/settings-store';

import { AppearanceGroup } from './AppearanceGroup';
import { CalculationGroup } from './CalculationGroup';
import { DeleteLocalDataRow } from './data/DeleteLocalDataRow';
import { ExportRow } from './data/ExportRow';
import { ImportRow } from './data/ImportRow';
import { InformationGroup } from './InformationGroup';
import { ReminderSwitch } from './reminders/ReminderSwitch';
import { ReminderTimeRow } from './reminders/ReminderTimeRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'data']);
  const email = useSession((session) => session.user?.email);
  const remindersOn = useSettings((settings) => settings.remindersOn);

  const startColumn = (
    <View className="gap-5 pb-2">
      <RowGroup title={t('account.title')}>
        <ListRow
          icon="person-circle-outline"
          label={t('account.label')}
          description={email ? t('account.signedIn', { email }) : t('account.guest')}
          onPress={() => openRoute('/account')}
        />
      </RowGroup>
      <RowGroup title={t('reflection.title')}>
        <ReminderSwitch />
        {remindersOn && <ReminderTimeRow />}
        <PracticesSwitch />
        <AttachChartSwitch />
      </RowGroup>
      <AppearanceGroup />
    </View>
  );
  const endColumn = (
    <View className="gap-5">
      <CalculationGroup />
      <RowGroup title={t('data:title')}>
        <ExportRow />
        <ImportRow />
        <DeleteLocalDataRow />
      </RowGroup>
      <InformationGroup />
    </View>
  );

  return (
    <Screen width="page">
      <ScreenTitle title={t('common:navigation.settings')} />
      <TwoColumns start={startColumn} end={endColumn} />
    </Screen>
  );
}
