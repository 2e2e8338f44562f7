import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ResolvedKoota, ResolvedMangal } from '@/lib/domain/astrology';
import { describeException } from '@/lib/features/matching/match-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function ExceptionLines({
  exceptions,
}: Pick<ResolvedKoota | ResolvedMangal, 'exceptions'>): ReactElement[] {
  const locale = useLocale();
  return exceptions.map((exception) => (
    <Text key={exception.id} variant="caption" className="text-accent">
      {describeException(exception, locale)}
    </Text>
  ));
}
