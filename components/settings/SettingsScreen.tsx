import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachChartSwitch } from '@/components/chat/AttachChartSwitch';
import { DamagedDataNotice } from '@/components/data-transfer/DamagedDataNotice';
import { DeleteLocalDataRow } from '@/components/data-transfer/DeleteLocalDataRow';
import { ExportRow } from '@/components/data-transfer/ExportRow';
import { ImportRow } from '@/components/data-transfer/ImportRow';
import { PracticesSwitch } from '@/components/guidance/PracticesSwitch';
import { openRoute } from '@/components/navigation/open-route';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { ReminderTimeRow } from '@/components/reminders/ReminderTimeRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useSession } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { AppearanceGroup } from './AppearanceGroup';
import { CalculationGroup } from './CalculationGroup';
import { InformationGroup } from './InformationGroup';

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
      <DamagedDataNotice />
      <TwoColumns start={startColumn} end={endColumn} />
    </Screen>
  );
}
