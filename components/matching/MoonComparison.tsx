import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import { Text } from '@/components/ui/Text';
import { mapUncertain, MATCH_ROLES } from '@/lib/domain/astrology';
import type { MoonTraits } from '@/lib/domain/astrology/classical/kootas';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';

interface Props {
  match: ProfileMatch;
  /** What is compared, for example "Gana". */
  title: string;
  describeMoon: (moon: MoonTraits) => string;
}

/** One fact about each person's Moon, side by side. */
export function MoonComparison({
  match: { charts, moons },
  title,
  describeMoon,
}: Props): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <View className="flex-row flex-wrap gap-2">
      {MATCH_ROLES.map((role) => {
        const subject = t('subject', { name: charts[role].profile.name, title });
        const uncertain = mapUncertain(moons[role], describeMoon);
        return (
          <View
            key={role}
            className="min-w-[48%] max-w-full grow rounded-control bg-stripe px-3 pt-3"
          >
            <Text variant="caption">{subject}</Text>
            <View className={uncertain.certain ? 'pb-3 pt-1' : '-mt-2'}>
              <UncertainText
                profileChart={charts[role]}
                subject={subject}
                uncertain={uncertain}
                variant="label"
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}
