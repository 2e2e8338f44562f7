import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import { useSyncStatus, type SyncSummary } from '@/lib/features/account/use-sync-summary';
import { requestSync, type SyncStatus } from '@/lib/features/sync/sync-runner';
import { describeServerFault } from '@/lib/platform/api-client/describe-failure';
import { useIsOnline } from '@/lib/platform/query/use-is-online';
import { TokenReadError } from '@/lib/platform/services/device';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { isDatabaseDamage } from '@/lib/platform/storage/database-damage';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const SYNC_STATES = {
  synced: { icon: 'cloud-done-outline', isProblem: false },
  syncing: { icon: 'sync-outline', isProblem: false },
  pending: { icon: 'cloud-upload-outline', isProblem: false },
  connection: { icon: 'cloud-offline-outline', isProblem: true },
  storage: { icon: 'alert-circle-outline', isProblem: true },
  damage: { icon: 'alert-circle-outline', isProblem: true },
  keychain: { icon: 'alert-circle-outline', isProblem: true },
  record_limit: { icon: 'alert-circle-outline', isProblem: true },
  malformed: { icon: 'alert-circle-outline', isProblem: true },
} satisfies Record<string, { icon: IconGlyph; isProblem: boolean }>;

function getSyncState(
  { isSyncing, problem, error }: SyncStatus,
  isOnline: boolean,
  hasPendingChanges: boolean,
): keyof typeof SYNC_STATES {
  if (!isOnline) return 'connection';
  if (isSyncing) return 'syncing';
  if (problem === 'storage' && isDatabaseDamage(error)) return 'damage';
  if (problem === 'storage' && error instanceof TokenReadError) return 'keychain';
  return problem ?? (hasPendingChanges ? 'pending' : 'synced');
}

export function SyncCard({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const { lastSyncedAt, pendingCounts } = summary;
  const hasPendingChanges = pendingCounts.length > 0;
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const state = getSyncState(status, isOnline, hasPendingChanges);
  const { icon, isProblem } = SYNC_STATES[state];
  const title = t(`sync.states.${state}.title`);
  useAnnouncement(title);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View
          className={mergeClasses(
            'h-[36px] w-[36px] items-center justify-center rounded-full',
            isProblem ? 'bg-actionTint' : 'bg-accentTint',
          )}
        >
          <Icon name={icon} color={isProblem ? 'actionText' : 'accent'} />
        </View>
        <View role="status" className="flex-1">
          <Text variant="subheading">{title}</Text>
          {state === 'connection' && isOnline && (
            <Text variant="caption">{describeServerFault(status.error, locale)}</Text>
          )}
          <Text variant="caption">{t(`sync.states.${state}.description`)}</Text>
        </View>
      </View>
      <View className="gap-2 border-t border-border pt-3">
        <LabeledValue
          label={t('sync.lastSync')}
          value={
            lastSyncedAt
              ? locale.formatDeviceTime(new Date(lastSyncedAt), 'dateTime')
              : t('sync.never')
          }
        />
        {hasPendingChanges && (
          <LabeledValue
            label={t('sync.pending')}
            value={describeRecordCounts(pendingCounts, locale)}
          />
        )}
      </View>
      <Button
        variant="secondary"
        icon="sync-outline"
        label={t('sync.syncNow')}
        isBusy={status.isSyncing}
        onPress={requestSync}
      />
    </Card>
  );
}
