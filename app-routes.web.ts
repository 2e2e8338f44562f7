// The routes up to the first screen stay in the first bundle, where they load without suspending.
import './app/_layout';
import './app/(main)/_layout';
import './app/(main)/index';
import './app/onboarding';

import { runAfterFirstScreen } from '@/lib/features/startup/first-screen';

/** In production each other route is a script of its own. See `asyncRoutes` in app.config.ts. */
export function getRoutes(): ReturnType<typeof require.context> {
  return __DEV__
    ? require.context('./app', true, /\.tsx$/)
    : require.context('./app', true, /\.tsx$/, 'lazy');
}

/** React delays a suspended route by up to 300 ms, so each route is loaded before it is opened. */
function preloadRoutes(): void {
  const routes = getRoutes();
  // A route that fails to load here is requested again when it is opened.
  void Promise.allSettled(routes.keys().map((key) => routes(key)));
}

runAfterFirstScreen(preloadRoutes);
