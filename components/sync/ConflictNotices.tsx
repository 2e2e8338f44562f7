import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RECORD_REGISTRY } from '@/lib/contract/record-registry';
import { describeConflict, introduceConflicts } from '@/lib/features/account/account-text';
import { deleteConflictNotices, type ConflictNotice } from '@/lib/features/sync/conflict-notices';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';

const MAX_LISTED_CONFLICTS = 10;

const COLLECTION_LINKS = [
  { collection: 'profiles', path: '/profiles', labelKey: 'conflicts.openProfiles' },
  { collection: 'journal', path: '/journal', labelKey: 'conflicts.openJournal' },
  { collection: 'family', path: '/family-dates', labelKey: 'conflicts.openFamilyDates' },
] as const;

interface Props {
  userId: string;
  conflicts: ConflictNotice[];
}

export function ConflictNotices({ userId, conflicts }: Props): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const dismissal = useLocalMutation((database) => deleteConflictNotices(database, userId));
  const unlistedCount = conflicts.length - MAX_LISTED_CONFLICTS;
  const links = COLLECTION_LINKS.filter(({ collection }) =>
    conflicts.some(({ kind }) => kind && RECORD_REGISTRY[kind].collection === collection),
  );
  return (
    <Notice icon="git-compare-outline" message={introduceConflicts(conflicts, locale)}>
      {conflicts.slice(0, MAX_LISTED_CONFLICTS).map((conflict) => (
        <Text key={conflict.id}>{describeConflict(conflict, locale)}</Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="muted">{t('conflicts.more', { count: unlistedCount })}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {links.map(({ path, labelKey }) => (
          <Button
            key={path}
            className="grow"
            variant="secondary"
            label={t(labelKey)}
            onPress={() => openRoute(path)}
          />
        ))}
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
