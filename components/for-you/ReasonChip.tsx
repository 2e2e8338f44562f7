import { useState, type ReactElement } from 'react';

import { FactChip } from '@/components/ui/FactChip';
import { summarizeReason } from '@/lib/features/for-you/factor-reason';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ReasonSheet, type ReasonProps } from './ReasonSheet';

export function ReasonChip(props: ReasonProps): ReactElement {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const fact = summarizeReason(props.factor, locale);
  return (
    <>
      <FactChip label={locale.t('forYou:reason.chip', { fact })} onPress={() => setIsOpen(true)} />
      {isOpen && <ReasonSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
