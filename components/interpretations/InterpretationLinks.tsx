import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCloseModalLayers } from '@/components/ui/use-close-modal-layers';
import {
  getSubjectId,
  type InterpretationSubject,
  type PossibleSubject,
} from '@/lib/domain/readings/interpretations';
import { formatSubjectTitle } from '@/lib/features/interpretations/subject-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** A row for each subject, which opens its card. Renders nothing when `subjects` is empty. */
export function InterpretationLinks({
  subjects,
}: {
  subjects: PossibleSubject[];
}): ReactElement | null {
  const { t } = useTranslation('interpretations');
  const locale = useLocale();
  const closeModalLayers = useCloseModalLayers();
  if (subjects.length === 0) return null;

  function openInterpretation(subject: InterpretationSubject): void {
    closeModalLayers();
    openRoute(`/interpretation/${getSubjectId(subject)}`);
  }

  return (
    <RowGroup title={t('linksTitle')}>
      {subjects.map(({ subject, isCertain }) => {
        const title = formatSubjectTitle(subject, locale);
        return (
          <ListRow
            key={getSubjectId(subject)}
            leading={<BodyGlyph body={subject.point} size={20} />}
            label={isCertain ? title : t('uncertain.cardTitle', { title })}
            onPress={() => openInterpretation(subject)}
          />
        );
      })}
    </RowGroup>
  );
}
