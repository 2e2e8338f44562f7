import { html, type SafeHtml } from '../html';

export function renderFactList(
  facts: readonly { label: string; value: SafeHtml | string }[],
): SafeHtml {
  const items = facts.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="columns three">${items}</dl>`;
}
