import { NavigationRouteContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { create } from 'zustand';

interface OpenLayer {
  /** The key of the route that renders the layer. Undefined outside the navigators. */
  routeKey: string | undefined;
}

export const useOpenLayers = create<OpenLayer[]>(() => []);

/** Lists the caller in `useOpenLayers` for as long as it is mounted. */
export function useLayerRegistration(): void {
  const routeKey = use(NavigationRouteContext)?.key;
  useEffect(() => {
    const layer = { routeKey };
    useOpenLayers.setState((layers) => [...layers, layer], true);
    return () =>
      useOpenLayers.setState((layers) => layers.filter((other) => other !== layer), true);
  }, [routeKey]);
}
