import { type ReactElement, useState } from 'react';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { ArticleLink } from '@/components/glossary/ArticleLink';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain, SIGN_IDS } from '@/lib/domain/astrology';
import { findKundliSpans } from '@/lib/domain/printout/kundli-spans';
import type { BirthDay } from '@/lib/features/kundli-time/birth-day';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ClueRow, NOT_GIVEN } from './ClueRow';
import { KundliSpanList } from './KundliSpanList';

export function KundliTimeFinder({ dayChart, dayFacts }: BirthDay): ReactElement {
  const { t, names, formatCalendarDate } = useLocale();
  const [ascendantSign, setAscendantSign] = useState(NOT_GIVEN);
  const [navamsaSign, setNavamsaSign] = useState(NOT_GIVEN);
  const [padaIndex, setPadaIndex] = useState(NOT_GIVEN);
  const { name, birthDate } = dayChart.profile;
  const padas = listPossibleValues(mapUncertain(dayFacts, ({ moonPada }) => moonPada));
  const signLabels = SIGN_IDS.map((_, sign) =>
    t('kundli:numberedSign', { number: sign + 1, sign: names.getSignName(sign) }),
  );
  const padaLabels = padas.map(({ nakshatra, pada }) =>
    t('chart:details.nakshatraPada', { nakshatra: names.getNakshatraName(nakshatra), pada }),
  );
  const clues = {
    ascendantSign,
    navamsaSign: navamsaSign === NOT_GIVEN ? undefined : navamsaSign,
    moonPada: padas[padaIndex],
  };
  return (
    <>
      <Text variant="prose">
        {t('kundli:introduction', { name, date: formatCalendarDate(birthDate, 'long') })}
      </Text>
      <RowGroup>
        <ClueRow
          clue="ascendant"
          optionLabels={signLabels}
          selectedIndex={ascendantSign}
          onSelect={setAscendantSign}
        />
        <ClueRow
          clue="navamsa"
          optionLabels={signLabels}
          selectedIndex={navamsaSign}
          onSelect={setNavamsaSign}
        />
        <ClueRow
          clue="moonPada"
          optionLabels={padaLabels}
          selectedIndex={padaIndex}
          onSelect={setPadaIndex}
        />
      </RowGroup>
      {ascendantSign !== NOT_GIVEN && (
        <KundliSpanList dayChart={dayChart} spans={findKundliSpans(dayFacts, clues)} />
      )}
      <MethodCaption options={dayChart.chartWindow.options} />
      <ArticleLink article="old-kundli" label={t('kundli:article')} />
      <GlossaryLinks terms={['ascendant', 'navamsa', 'pada']} />
    </>
  );
}
