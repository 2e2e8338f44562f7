import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onChange` when the app leaves the route on which the caller mounted. */
export function useRouteChange(onChange: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (pathname !== initialPathname) handleChange();
  }, [pathname, initialPathname]);
}
