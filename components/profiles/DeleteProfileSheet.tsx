import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { BirthProfile } from '@/lib/contract/records';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import { discardEventDrafts } from '@/lib/features/journal/draft-store';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import { useProfileDependents } from '@/lib/features/profiles/use-birth-profiles';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

interface Props {
  profile: BirthProfile;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteProfileSheet({ profile, onDeleted, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const locale = useLocale();
  const dependents = useProfileDependents(profile.id);
  const deletion = useLocalMutation(deleteBirthProfile);

  function finishDeletion(): void {
    discardEventDrafts(profile.id);
    onDeleted();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('delete.title', { name: profile.name })}
      confirmLabel={t('common:actions.delete')}
      isConfirmDisabled={!dependents.isSuccess}
      isBusy={deletion.isPending}
      error={
        deletion.isError
          ? describeStorageError(deletion.error, t('delete.failed'), locale)
          : undefined
      }
      onConfirm={() => deletion.mutate(profile.id, { onSuccess: finishDeletion })}
      onCancel={onCancel}
    >
      <QueryContent query={dependents} skeletonHeight={70}>
        {(counts) => (
          <Text variant="prose">
            {counts.length === 0
              ? t('delete.message')
              : t('delete.messageWithRecords', { records: describeRecordCounts(counts, locale) })}
          </Text>
        )}
      </QueryContent>
    </ConfirmSheet>
  );
}
