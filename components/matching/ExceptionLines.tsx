import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ResolvedKoota, ResolvedMangal } from '@/lib/domain/astrology/classical/resolve-match';
import { describeExceptions } from '@/lib/features/matching/match-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function ExceptionLines({
  exceptions,
}: Pick<ResolvedKoota | ResolvedMangal, 'exceptions'>): ReactElement[] {
  const locale = useLocale();
  return describeExceptions(exceptions, locale).map((sentence) => (
    <Text key={sentence} variant="caption" className="text-accent">
      {sentence}
    </Text>
  ));
}
