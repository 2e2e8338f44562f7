import type { ReactElement } from 'react';

import { FactList } from '@/components/chart/section/FigureText';
import { ArticleLink } from '@/components/glossary/ArticleLink';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeSunSigns } from '@/lib/features/interpretations/sun-signs-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ReasonButton } from './ReasonButton';

export function SunSignsRow({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isLargeText = useIsLargeText();
  const { chartWindow } = profileChart;
  const { title, comparison, facts, reason } = describeSunSigns(chartWindow, locale);
  return (
    <ReasonButton
      body="sun"
      headline={
        <Text variant={isLargeText ? 'subheading' : 'display'} className="text-onHero">
          {title}
        </Text>
      }
      sheetTitle={t('interpretations:portrait.sun.sheetTitle')}
      reason={
        <>
          <FactList profileChart={profileChart} facts={facts} />
          <Text variant="prose">{reason}</Text>
          <ArticleLink
            article="sidereal-and-western"
            label={t('interpretations:portrait.sun.link')}
          />
        </>
      }
    >
      <Text className="text-onHero">{comparison}</Text>
    </ReasonButton>
  );
}
