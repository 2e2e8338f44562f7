import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFrame } from '@/components/navigation/DetailFrame';
import { navigateBack } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/lib/platform/services/services-context';
import { useSession } from '@/lib/platform/session/session-store';

import { ExpiredSessionActions } from './ExpiredSessionActions';
import { SignedInPanel } from './SignedInPanel';
import { SignedOutPanel } from './SignedOutPanel';

/** Keeps the submit button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

function AccountContent(): ReactElement {
  const { t } = useTranslation('account');
  const { backend } = useServices();
  const { user, expiredAccount } = useSession();
  if (user) return <SignedInPanel user={user} />;
  if (backend.isConfigured) {
    return (
      <>
        {/* The key clears the expired account's address from the form when it signs out. */}
        <SignedOutPanel key={expiredAccount?.uid} />
        {expiredAccount && <ExpiredSessionActions account={expiredAccount} />}
      </>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('unconfigured.title')}
      message={t('unconfigured.message')}
      action={{ label: t('unconfigured.action'), onPress: navigateBack }}
    />
  );
}

export function AccountOverviewScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <DetailFrame title={t('title')}>
      <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
        <AccountContent />
      </Screen>
    </DetailFrame>
  );
}
