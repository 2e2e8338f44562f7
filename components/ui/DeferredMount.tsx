import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/**
 * Mounts `children` in a later render that taps can interrupt, so that the rest of a screen shows
 * first. `fallback` is rendered until then.
 */
export function DeferredMount({
  fallback,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  const [shouldMount, setShouldMount] = useState(false);
  useEffect(() => startTransition(() => setShouldMount(true)), []);
  return shouldMount ? children : fallback;
}
