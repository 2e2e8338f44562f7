import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '@/components/links/ExternalLinkRow';
import { RowGroup } from '@/components/ui/RowGroup';

/** The publisher's addresses that the stores require. A build shows those that it was given. */
export function PrivacyLinks(): ReactElement | null {
  const { t } = useTranslation('settings');
  const email = process.env.EXPO_PUBLIC_PRIVACY_EMAIL;
  const policyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
  const accountDeletionUrl = process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL;
  if (!email && !policyUrl && !accountDeletionUrl) return null;
  return (
    <RowGroup title={t('privacy.links.title')}>
      {email ? (
        <ExternalLinkRow
          icon="mail-outline"
          label={t('privacy.links.contact')}
          description={email}
          url={`mailto:${email}`}
        />
      ) : null}
      {policyUrl ? (
        <ExternalLinkRow icon="globe-outline" label={t('privacy.links.policy')} url={policyUrl} />
      ) : null}
      {accountDeletionUrl ? (
        <ExternalLinkRow
          icon="trash-outline"
          label={t('privacy.links.accountDeletion')}
          url={accountDeletionUrl}
        />
      ) : null}
    </RowGroup>
  );
}
