/**
 * In development Metro serves each `import()` target on first use, which fails in airplane mode.
 * A release has them in its bundle or its service worker.
 */
export function preloadOfflineModules(): void {
  void Promise.allSettled([
    import('@/content/en/information/credits.json'),
    import('@/content/en/information/privacy.json'),
    import('@/lib/guidance/guidance-content'),
    import('@/lib/learn/glossary'),
    import('@/lib/learn/library'),
    import('@/lib/readings'),
    import('@/lib/readings/interpretations/passages'),
    import('@/lib/readings/interpretations/transit-notes'),
    import('@/lib/report/build-report'),
    import('@/lib/zones'),
  ]);
}
