import { usePathname } from 'expo-router';
import { useEffect } from 'react';

let previousPath: string | undefined;

/** The path of the screen before the current one. Undefined on the first screen. */
export function getPreviousPath(): string | undefined {
  return previousPath;
}

export function PreviousPathObserver(): null {
  const pathname = usePathname();
  useEffect(() => {
    return () => {
      previousPath = pathname;
    };
  }, [pathname]);
  return null;
}
