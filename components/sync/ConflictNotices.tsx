import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeConflict, introduceConflicts } from '@/lib/features/account/account-text';
import { deleteConflictNotices, type ConflictNotice } from '@/lib/features/sync/conflict-notices';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';

const MAX_LISTED_CONFLICTS = 10;

interface Props {
  userId: string;
  conflicts: ConflictNotice[];
}

export function ConflictNotices({ userId, conflicts }: Props): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const dismissal = useLocalMutation((database) => deleteConflictNotices(database, userId));
  const unlistedCount = conflicts.length - MAX_LISTED_CONFLICTS;
  return (
    <Notice icon="git-compare-outline" message={introduceConflicts(conflicts, locale)}>
      {conflicts.slice(0, MAX_LISTED_CONFLICTS).map((conflict) => (
        <Text key={conflict.id}>{describeConflict(conflict, locale)}</Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="muted">{t('conflicts.more', { count: unlistedCount })}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {conflicts.some(({ kind }) => kind === 'profile') && (
          <Button
            className="grow"
            variant="secondary"
            label={t('conflicts.openProfiles')}
            onPress={() => openRoute('/profiles')}
          />
        )}
        <Button
          className="grow"
          variant="secondary"
          label={t('conflicts.dismiss')}
          onPress={() => dismissal.mutate()}
        />
      </View>
    </Notice>
  );
}
