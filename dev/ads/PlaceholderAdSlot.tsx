import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function PlaceholderAdSlot(): ReactElement {
  return (
    <Card className="items-center border-dashed border-line bg-fill">
      <Text variant="eyebrow">Ad placeholder</Text>
    </Card>
  );
}
