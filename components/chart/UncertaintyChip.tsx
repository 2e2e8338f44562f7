import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidatesButton } from './CandidatesButton';
import type { UncertainValueProps } from './CandidatesSheet';
import { UncertaintyMark } from './UncertaintyMark';

/** A "?" that opens the candidates; nothing for a certain value. `children` join its target. */
export function UncertaintyChip({
  children,
  ...props
}: PropsWithChildren<UncertainValueProps>): ReactElement | null {
  const { t } = useTranslation('chart');
  const { subject, uncertain } = props;
  if (uncertain.certain) return null;

  const labelKey = children ? 'uncertainty.chipWithValue' : 'uncertainty.chip';
  return (
    <CandidatesButton
      {...props}
      label={t(labelKey, { subject, value: uncertain.value })}
      className={children ? undefined : 'items-center'}
    >
      <UncertaintyMark>{children}</UncertaintyMark>
    </CandidatesButton>
  );
}
