import { createInstance } from 'i18next';

/** React escapes text itself, and the PDF escapes at the point where it builds HTML. */
export const INTERPOLATION_OPTIONS = { escapeValue: false };

const instance = createInstance();
void instance.init({ initAsync: false, interpolation: INTERPOLATION_OPTIONS });

/** Fills the `{{placeholders}}` of long text by the same rules as those of interface strings. */
export function interpolate(template: string, values: Record<string, string | number>): string {
  // `instance` has no resources, so every key resolves to its `defaultValue`.
  return instance.t('template', { defaultValue: template, replace: values });
}
