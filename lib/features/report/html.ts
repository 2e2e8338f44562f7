import { escapeXml } from '@/lib/domain/diagram';

/** Markup that is safe to insert into a document as it is. */
export interface SafeHtml {
  readonly markup: string;
}

/** `null` and `false` render nothing, which allows `condition && html`…``. */
type HtmlValue = SafeHtml | string | null | false | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'string') return escapeXml(value);
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** Template tag that escapes every interpolated string. Nested `html` results are kept. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  const parts = values.map((value, index) => serializeValue(value) + literals[index + 1]);
  return { markup: literals[0] + parts.join('') };
}

/** Skips escaping. Only for SVG and CSS that the app builds, never for a user's text. */
export function trustMarkup(markup: string): SafeHtml {
  return { markup };
}
