import type { ReactElement } from 'react';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';

interface Props {
  eyebrow?: string;
  headline: string;
  description: string;
}

/** The first card of a sheet about one day. */
export function DayHero({ eyebrow, headline, description }: Props): ReactElement {
  return (
    <GradientCard contentClassName="gap-0 py-3">
      {eyebrow ? (
        <Text variant="caption" className="text-onHeroAccent">
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="subheading" className="text-onHero">
        {headline}
      </Text>
      <Text className="text-onHero">{description}</Text>
    </GradientCard>
  );
}
