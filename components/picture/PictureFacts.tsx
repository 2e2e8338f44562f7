import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertaintyMark } from '@/components/chart/UncertaintyMark';
import { Text } from '@/components/ui/Text';
import type { Fact, Figure } from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates, getFigureText } from '@/lib/features/chart/sections/figures';

function MarkedFigure({ figure }: { figure: Figure }): ReactElement {
  const text = <Text variant="label">{getFigureText(figure)}</Text>;
  return getFigureCandidates(figure) ? <UncertaintyMark>{text}</UncertaintyMark> : text;
}

interface Props {
  facts: Fact[];
  /** True when the picture already has a legend for "?". */
  isMarkExplained?: boolean;
}

/** Facts with their "?" marks. Candidates are omitted, because their times reveal the birth time. */
export function PictureFacts({ facts, isMarkExplained }: Props): ReactElement {
  const { t } = useTranslation('picture');
  return (
    <>
      <View className="flex-row flex-wrap gap-y-2">
        {facts.map(({ label, figure }) => (
          <View key={label} accessible className="w-1/2 pr-2">
            <Text variant="caption">{label}</Text>
            <MarkedFigure figure={figure} />
          </View>
        ))}
      </View>
      {!isMarkExplained && facts.some(({ figure }) => getFigureCandidates(figure)) && (
        <Text variant="caption">{t('uncertaintyLegend')}</Text>
      )}
    </>
  );
}
