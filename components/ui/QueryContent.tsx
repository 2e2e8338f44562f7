import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeletonHeight?: number;
}

/** Renders a query's data, a skeleton while it loads, or an error with Retry. */
export function QueryContent<Data>({ query, children, skeletonHeight }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Notice tone="danger" message={t('errors.loadFailed')}>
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
