import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { MATCH_ROLES } from '@/lib/domain/astrology';
import { getOtherRole, type ProfileMatch } from '@/lib/features/matching/profile-match';
import { useProfileCharts } from '@/lib/features/chart/use-profile-charts';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { Comparison } from './Comparison';

interface Props {
  charts: Partial<ProfileMatch['charts']>;
  onOpenMatch: () => void;
}

export function ComparisonTab({ charts, onOpenMatch }: Props): ReactElement {
  const { t } = useTranslation('matching');
  const [selectedRole, setSelectedRole] = useChoice('comparedRole');
  const partnersQuery = useProfileCharts(useSettings((settings) => settings.comparedProfileIds));
  const role = charts[selectedRole] ? selectedRole : getOtherRole(selectedRole);
  const person = charts[role];
  const options = MATCH_ROLES.flatMap((value) =>
    charts[value] ? { value, label: charts[value].profile.name } : [],
  );
  return (
    <>
      {options.length > 1 && (
        <View>
          <Text variant="label">{t('comparison.person')}</Text>
          <ChipGroup
            label={t('comparison.person')}
            options={options}
            value={role}
            onChange={setSelectedRole}
          />
        </View>
      )}
      <QueryContent query={partnersQuery}>
        {(partners) =>
          person && (
            <Comparison
              person={person}
              matchRole={role}
              partners={partners}
              onOpenMatch={onOpenMatch}
            />
          )
        }
      </QueryContent>
    </>
  );
}
