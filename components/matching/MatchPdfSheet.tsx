import { type ReactElement, useState } from 'react';

import { BirthDetailsSwitch } from '@/components/picture/BirthDetailsSwitch';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useExportMatchPdf } from '@/lib/features/report/use-export-match-pdf';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  match: ProfileMatch;
  onClose: () => void;
}

export function MatchPdfSheet({ match, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const [hasBirthDetails, setHasBirthDetails] = useState(false);
  const { mutate: exportPdf, isPending, isError } = useExportMatchPdf();
  return (
    <ConfirmSheet
      title={t('report:export')}
      confirmLabel={t('matching:report.share')}
      isBusy={isPending}
      error={isError ? t('report:exportFailed') : undefined}
      onConfirm={() => exportPdf({ match, hasBirthDetails }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <BirthDetailsSwitch
        value={hasBirthDetails}
        disabled={isPending}
        onChange={setHasBirthDetails}
      />
    </ConfirmSheet>
  );
}
