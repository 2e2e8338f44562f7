import type { Settings } from '@/lib/platform/settings/settings';

/** Makes browser surfaces (scrollbars, selects, overscroll area) follow the app's theme. */
export function applySystemTheme(theme: Settings['theme'], backgroundColor: string): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.backgroundColor = backgroundColor;
}
