import { LANGUAGES } from '@/content/languages';

/**
 * In development Metro serves each `import()` target on first use, which fails in airplane mode.
 * A release has them in its bundle or its service worker.
 */
export function preloadOfflineModules(): void {
  const contentLoaders = Object.values(LANGUAGES).flatMap((pack) =>
    Object.values(pack.contentLoaders),
  );
  void Promise.allSettled([
    ...contentLoaders.map((loadContent) => loadContent()),
    import('@/lib/features/learn/library'),
    import('@/lib/domain/readings'),
    import('@/lib/features/report/build-report'),
    import('@/lib/domain/zones'),
    import('@/lib/features/calendar/export/format-ics'),
    import('@/components/life-timeline/LifeTimeline'),
    import('@/components/journal/EntryEditor'),
  ]);
}
