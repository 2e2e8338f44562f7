import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { BODIES, type Body, type BodyPosition } from '@/lib/domain/astrology';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** In the order of `BODIES`. Positions change on every day step, and bypass the views around them. */
export const TransitPositionsContext = createContext<readonly BodyPosition[]>([]);

function useTransitPosition(body: Body): BodyPosition {
  return use(TransitPositionsContext)[BODIES.indexOf(body)];
}

export function TransitDegree({ body }: { body: Body }): ReactElement {
  const { degree } = useTransitPosition(body);
  return (
    <Text variant="mono" className="min-w-14 text-right">
      {formatDegree(degree)}
    </Text>
  );
}

function NakshatraLine({ nakshatra }: { nakshatra: number }): ReactElement {
  const { t } = useTranslation('transits');
  const name = useLocale().names.getNakshatraName(nakshatra);
  return (
    <Text variant="caption" className="-mt-2.5 pb-1.5" style={{ pointerEvents: 'none' }}>
      {t('planets.nakshatra', { name })}
    </Text>
  );
}

export function TransitNakshatra({ body }: { body: Body }): ReactElement {
  return <NakshatraLine nakshatra={useTransitPosition(body).nakshatra} />;
}
