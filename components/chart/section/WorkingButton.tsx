import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Figure } from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates, getFigureText } from '@/lib/features/chart/sections/figures';
import type { ProfileChart } from '@/lib/features/chart/types';

import { CandidateList } from '../CandidateList';
import { UncertaintyMark } from '../UncertaintyMark';
import { ValueButton } from '../ValueButton';

interface Props extends PropsWithChildren {
  profileChart: ProfileChart;
  figure: Figure;
  working: ReactNode;
}

/** Opens one sheet with a figure's value, or its candidates, and then its working. */
export function WorkingButton({ profileChart, figure, working, children }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { subject } = figure;
  const value = getFigureText(figure);
  const candidates = getFigureCandidates(figure);
  return (
    <ValueButton
      label={t(candidates ? 'working.openUncertain' : 'working.open', { subject, value })}
      sheetTitle={subject}
      sheetContent={
        <>
          {candidates ? (
            <CandidateList profileChart={profileChart} uncertain={candidates} />
          ) : (
            <Text variant="subheading">{value}</Text>
          )}
          {working}
        </>
      }
    >
      <View className="flex-row items-center gap-0.5">
        {candidates ? <UncertaintyMark>{children}</UncertaintyMark> : children}
        <View className="-top-0.5">
          <Icon name="chevron-forward-outline" size={14} />
        </View>
      </View>
    </ValueButton>
  );
}
