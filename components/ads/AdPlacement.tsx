import type { ReactElement } from 'react';

import { useServices } from '@/lib/platform/services/services-context';

import { CollapseOnError } from './CollapseOnError';

/** Renders the entry file's AdSlot. Only the Horoscope and Learn lists may contain it. */
export function AdPlacement(): ReactElement {
  const { AdSlot } = useServices();
  return (
    <CollapseOnError>
      <AdSlot />
    </CollapseOnError>
  );
}
