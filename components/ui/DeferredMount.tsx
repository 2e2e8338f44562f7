import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts `children` in a later, low-priority render, so that the rest of a screen shows first. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const [shouldMount, setShouldMount] = useState(false);
  useEffect(() => startTransition(() => setShouldMount(true)), []);
  return shouldMount ? children : null;
}
