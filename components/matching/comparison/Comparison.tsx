import { type ReactElement, useState } from 'react';

import { ProfileMultiPickerSheet } from '@/components/profiles/picker/ProfileMultiPickerSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { MatchRole } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { buildComparisonRow, MAX_COMPARED_PROFILES } from '@/lib/features/matching/comparison-rows';
import { getOtherRole } from '@/lib/features/matching/profile-match';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ComparisonTable } from './ComparisonTable';

interface Props {
  person: ProfileChart;
  matchRole: MatchRole;
  partners: ProfileChart[];
  onOpenMatch: () => void;
}

export function Comparison({ person, matchRole, partners, onOpenMatch }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id, name } = person.profile;
  const rows = partners
    .filter(({ profile }) => profile.id !== person.profile.id)
    .map((partner) => buildComparisonRow(person, matchRole, partner, locale));
  const title = t('matching:comparison.title', { name });
  const chooseAction = {
    label: t('matching:comparison.choose'),
    onPress: () => setIsPickerOpen(true),
  };

  function openMatch(partnerId: string): void {
    const partnerRole = getOtherRole(matchRole);
    const matchingProfileIds = { [matchRole]: id, [partnerRole]: partnerId };
    void updateSettings({ matchingProfileIds, comparedRole: matchRole });
    onOpenMatch();
  }

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('matching:comparison.emptyTitle')}
          message={t('matching:comparison.emptyMessage', { name, max: MAX_COMPARED_PROFILES })}
          action={chooseAction}
        />
      ) : (
        <>
          <ComparisonTable label={title} rows={rows} onOpenMatch={openMatch} />
          <Text variant="caption">{t('matching:comparison.note')}</Text>
          <Button {...chooseAction} variant="secondary" className="md:self-start" />
        </>
      )}
      {isPickerOpen && (
        <ProfileMultiPickerSheet
          title={title}
          selectedIds={rows.map(({ profile }) => profile.id)}
          maxCount={MAX_COMPARED_PROFILES}
          excludedId={id}
          onConfirm={(comparedProfileIds) => updateSettings({ comparedProfileIds })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
