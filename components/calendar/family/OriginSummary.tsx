import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { parseIfValid } from '@/lib/contract/parse-input';
import {
  createOriginSchema,
  type AnniversaryValues,
} from '@/lib/features/calendar/family/anniversary-form';
import { listOriginCandidates } from '@/lib/features/calendar/family/family-date';
import { describeCandidateTithis } from '@/lib/features/calendar/family/family-text';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** States the tithi that the form's input gives. Renders nothing while the input is invalid. */
export function OriginSummary({ zones }: { zones: Zones }): ReactElement | null {
  const locale = useLocale();
  const preferredReckoning = useSettings((settings) => settings.monthReckoning);
  const schema = createOriginSchema(zones, locale);
  const origin = parseIfValid(schema, useWatch<AnniversaryValues>({ name: 'origin' }));
  if (!origin) return null;

  const candidates = listOriginCandidates(origin, zones);
  const reckoning = origin.kind === 'lunar' ? origin.reckoning : preferredReckoning;
  const tithis = describeCandidateTithis(candidates, reckoning, locale);
  const certainty = candidates.length > 1 ? 'uncertain' : 'certain';
  return (
    <Notice
      icon="moon-outline"
      message={locale.t(`familyDates:editor.summary.${certainty}`, { tithis })}
    />
  );
}
