import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/content/languages';

async function preloadLanguage(language: Language): Promise<void> {
  const { contentLoaders } = await LANGUAGES[language].loadPack();
  await Promise.all(Object.values(contentLoaders).map((loadContent) => loadContent()));
}

/**
 * In development Metro serves each `import()` target on first use, which fails in airplane mode.
 * A release has them in its bundle or its service worker.
 */
export function preloadOfflineModules(): void {
  void Promise.allSettled([
    ...LANGUAGE_CODES.map(preloadLanguage),
    import('@/lib/features/learn/library'),
    import('@/lib/domain/readings'),
    import('@/lib/features/report/build-report'),
    import('@/lib/domain/zones'),
    import('@/lib/features/calendar/export/format-ics'),
    import('@/components/life-timeline/LifeTimeline'),
    import('@/components/journal/EntryEditor'),
  ]);
}
