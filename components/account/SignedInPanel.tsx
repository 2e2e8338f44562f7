import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { ConflictNotices } from '@/components/sync/ConflictNotices';
import { SyncCard } from '@/components/sync/SyncCard';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { User } from '@/lib/contract/auth';
import { useSyncStatus, useSyncSummary } from '@/lib/features/account/use-sync-summary';
import { useSession } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AccountActions } from './AccountActions';
import { GuestRecordsRow } from './GuestRecordsRow';
import { OnboardingExit } from './OnboardingExit';
import { UploadSheet } from './sheets/UploadSheet';

const SYNC_CARD_HEIGHT = 204;

export function SignedInPanel({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDeviceTime } = useLocale();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const shouldOfferUpload = useSession((session) => session.shouldOfferUpload);
  const summaryQuery = useSyncSummary(user.uid);
  const hasGuestRecords = Boolean(summaryQuery.data?.guestCounts.length);
  const isAskingAboutUpload = shouldOfferUpload && hasGuestRecords;
  const { isSyncing, problem } = useSyncStatus();
  // The first sync merges the guest records that the account already has, so the sheet waits for it.
  const isFirstSyncRunning = isSyncing && !problem && !summaryQuery.data?.lastSyncedAt;

  return (
    <>
      <Card className="flex-row items-center">
        <ProfileAvatar name={user.email} />
        <View className="flex-1">
          <Text variant="subheading">{user.email}</Text>
          <Text variant="caption">
            {t('createdOn', { date: formatDeviceTime(new Date(user.createdAt), 'long') })}
          </Text>
        </View>
      </Card>
      <QueryContent query={summaryQuery} skeletonHeight={SYNC_CARD_HEIGHT}>
        {(summary) => (
          <>
            <SyncCard summary={summary} />
            {summary.conflicts.length > 0 && (
              <ConflictNotices userId={user.uid} conflicts={summary.conflicts} />
            )}
            {hasGuestRecords && <GuestRecordsRow counts={summary.guestCounts} />}
            {isAskingAboutUpload && !isFirstSyncRunning && (
              <UploadSheet user={user} counts={summary.guestCounts} />
            )}
            {from === 'onboarding' && !isAskingAboutUpload && <OnboardingExit />}
          </>
        )}
      </QueryContent>
      <AccountActions user={user} pendingCounts={summaryQuery.data?.pendingCounts ?? []} />
    </>
  );
}
