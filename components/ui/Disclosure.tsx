import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { DisclosureRow, type DisclosureProps } from './DisclosureRow';

export function Disclosure({ children, ...rowProps }: DisclosureProps): ReactElement {
  return (
    <Card className="gap-0 p-0">
      <DisclosureRow {...rowProps}>
        <View className="gap-3 border-t border-border p-4">{children}</View>
      </DisclosureRow>
    </Card>
  );
}
