import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type { Fact, SectionBlock } from '@/lib/features/chart/sections/chart-section';
import { listRowFacts } from '@/lib/features/chart/sections/figures';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';

/** A figure that changes more often, such as the Moon's sign in D60, gets a count instead. */
const MAX_PRINTED_CHANGES = 12;

/** A grid is left out: its section names the few causes of its many marks. */
function listBlockFacts(block: SectionBlock): Fact[] {
  if (block.kind !== 'table') return 'facts' in block ? block.facts : [];
  return block.isGrid ? [] : block.rows.flatMap((row) => listRowFacts(block.columns, row));
}

export function renderCandidates(
  blocks: SectionBlock[],
  { profileChart, locale }: ReportInput,
): SafeHtml | null {
  const rows = blocks.flatMap(listBlockFacts).flatMap(({ figure: { subject, text } }) => {
    if (typeof text === 'string' || text.certain) return [];
    const changeCount = text.candidates.length - 1;
    const description =
      changeCount > MAX_PRINTED_CHANGES
        ? locale.t('report:manyCandidates', { count: changeCount })
        : describeCandidates(profileChart, text, locale);
    return html`<tr>
      <th scope="row" class="value">${subject}</th>
      <td>${description}</td>
    </tr>`;
  });
  if (rows.length === 0) return null;
  return html`<section class="candidates">
    <h3>${locale.t('report:uncertaintyTitle')}</h3>
    <p class="muted">
      ${locale.t('report:uncertaintyExplanation')} ${describeUnsureOffset(profileChart, locale)}
    </p>
    <table>
      ${rows}
    </table>
  </section>`;
}
