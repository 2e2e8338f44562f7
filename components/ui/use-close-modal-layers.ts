import { createContext, use } from 'react';

export const CloseModalLayersContext = createContext<() => void>(() => {});

/** Returns a function that closes every enclosing modal, so that none covers the next screen. */
export function useCloseModalLayers(): () => void {
  return use(CloseModalLayersContext);
}
