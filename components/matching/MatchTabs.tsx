import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { useSection } from '@/components/navigation/use-section';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';

import { ComparisonTab } from './comparison/ComparisonTab';
import { KootasTab } from './kootas/KootasTab';
import { MangalTab } from './MangalTab';
import { PoruthamsTab } from './poruthams/PoruthamsTab';

const SECTIONS = ['kootas', 'poruthams', 'mangal', 'compare'] as const;
const TERMS_BY_SECTION: Record<(typeof SECTIONS)[number], TermId[]> = {
  kootas: ['ashtakoota', 'koota-exception', 'nakshatra', 'moon-sign'],
  poruthams: ['porutham', 'nakshatra', 'moon-sign'],
  mangal: ['mangal', 'koota-exception'],
  compare: ['ashtakoota', 'porutham', 'mangal'],
};

interface Props {
  charts: Partial<ProfileMatch['charts']>;
  /** Undefined until both roles have a chart. */
  match: ProfileMatch | undefined;
}

export function MatchTabs({ charts, match }: Props): ReactElement | null {
  const { t } = useTranslation('matching');
  const [section, setSection] = useSection('matchingSection', SECTIONS);
  if (!charts.bride && !charts.groom) return null;
  return (
    <>
      <ChipGroup
        role="tab"
        label={t('sections.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'compare' && (
        <ComparisonTab charts={charts} onOpenMatch={() => setSection('kootas')} />
      )}
      {section !== 'compare' && !match && <Notice message={t('needsPartner')} />}
      {section === 'kootas' && match && <KootasTab match={match} />}
      {section === 'poruthams' && match && <PoruthamsTab match={match} />}
      {section === 'mangal' && match && <MangalTab match={match} />}
      <GlossaryLinks terms={TERMS_BY_SECTION[section]} />
    </>
  );
}
