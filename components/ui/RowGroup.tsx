import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A card of rows with separators between them, under an optional eyebrow. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      <Card className="gap-0 p-0">
        {rows.map((row, rowIndex) => (
          <View key={row.key} className={rowIndex > 0 ? 'border-t border-border' : 'border-border'}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
