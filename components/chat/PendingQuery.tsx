import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/ui/QueryContent';

/** Fills the message area until `query` has data: a skeleton, or the error with Retry. */
export function PendingQuery({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <View className="flex-1 p-gutter">
      <QueryContent query={query} skeletonHeight={48}>
        {() => null}
      </QueryContent>
    </View>
  );
}
