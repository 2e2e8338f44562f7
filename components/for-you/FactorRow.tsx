import type { ReactElement } from 'react';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { openRoute } from '@/components/navigation/open-route';
import { ListRow } from '@/components/ui/ListRow';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import { buildFactorPath } from '@/lib/features/for-you/factor-path';

interface Props {
  factor: PersonalFactor;
  profileId: string;
  label: string;
  description: string;
}

/** A row that opens the passage of `factor`. */
export function FactorRow({ factor, profileId, ...content }: Props): ReactElement {
  return (
    <ListRow
      {...content}
      leading={
        <GlyphTile>
          <BodyGlyph body={factor.body} />
        </GlyphTile>
      }
      onPress={() => openRoute(buildFactorPath(factor, profileId))}
    />
  );
}
