import type { ReactNode } from 'react';

import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { Button } from './Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeletonHeight?: number;
}

/** Renders a query's data, a skeleton while it loads, or an error with Retry. */
export function QueryContent<Data>({ query, children, skeletonHeight }: Props<Data>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        message={describeStorageError(query.error, t('errors.loadFailed'), locale)}
      >
        <Button
          variant="secondary"
          className="md:self-start"
          label={t('actions.retry')}
          onPress={() => query.refetch()}
        />
      </Notice>
    );
  }
  if (query.data === undefined) return <Skeleton height={skeletonHeight} />;
  return children(query.data);
}
