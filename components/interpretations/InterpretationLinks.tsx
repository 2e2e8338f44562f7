import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCloseModalLayers } from '@/components/ui/use-close-modal-layers';
import { getSubjectId, type PossibleSubject } from '@/lib/domain/readings/interpretations';
import { formatQualifiedTitle } from '@/lib/features/interpretations/subject-labels';
import { buildSubjectPath } from '@/lib/features/interpretations/subject-path';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  /** The profile whose chart has `subjects`. */
  profileId: string;
  subjects: PossibleSubject[];
}

/** A row for each subject, which opens its card. Renders nothing when `subjects` is empty. */
export function InterpretationLinks({ profileId, subjects }: Props): ReactElement | null {
  const { t } = useTranslation('interpretations');
  const locale = useLocale();
  const closeModalLayers = useCloseModalLayers();
  if (subjects.length === 0) return null;

  function openInterpretation({ subject, isCertain }: PossibleSubject): void {
    closeModalLayers();
    openRoute(buildSubjectPath(subject, { profileId, isCandidate: !isCertain }));
  }

  return (
    <RowGroup title={t('linksTitle')}>
      {subjects.map((possible) => (
        <ListRow
          key={getSubjectId(possible.subject)}
          leading={<BodyGlyph body={possible.subject.point} size={20} />}
          label={formatQualifiedTitle(possible, locale)}
          onPress={() => openInterpretation(possible)}
        />
      ))}
    </RowGroup>
  );
}
