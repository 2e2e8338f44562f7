import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The question that ends a passage. `children` continue under it, inside its rule. */
export function QuestionText({
  question,
  children,
}: PropsWithChildren<{ question: string }>): ReactElement {
  return (
    <View className="border-l-2 border-line pl-3">
      <Text variant="prose" className="text-accent" selectable>
        {question}
      </Text>
      {children}
    </View>
  );
}
