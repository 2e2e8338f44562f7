import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { BirthProfile } from '@/lib/contract/records';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import { useProfileConversationCount } from '@/lib/features/profiles/use-birth-profiles';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';

interface Props {
  profile: BirthProfile;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteProfileSheet({ profile, onDeleted, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const conversationCount = useProfileConversationCount(profile.id);
  const deletion = useLocalMutation(deleteBirthProfile);
  return (
    <ConfirmSheet
      isDestructive
      title={t('delete.title', { name: profile.name })}
      confirmLabel={t('common:actions.delete')}
      isConfirmDisabled={!conversationCount.isSuccess}
      isBusy={deletion.isPending}
      error={deletion.isError ? t('delete.failed') : undefined}
      onConfirm={() => deletion.mutate(profile.id, { onSuccess: onDeleted })}
      onCancel={onCancel}
    >
      <QueryContent query={conversationCount} skeletonHeight={70}>
        {(count) => <Text variant="prose">{t('delete.message', { count })}</Text>}
      </QueryContent>
    </ConfirmSheet>
  );
}
