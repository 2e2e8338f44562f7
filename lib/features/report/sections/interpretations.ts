import { listPossibleValues } from '@/lib/domain/astrology';
import {
  resolveLeadingSubjects,
  type UncertainSubject,
} from '@/lib/domain/readings/interpretations';
import { getPassage } from '@/lib/features/interpretations/passages';
import { formatSubjectTitle } from '@/lib/features/interpretations/subject-labels';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';

const CARDS_PER_ROW = 2;

function renderPlacementCards(
  placement: UncertainSubject,
  { locale, passages }: ReportInput,
): SafeHtml[] {
  const isCandidate = !placement.certain;
  const candidateLabel = locale.t('interpretations:uncertain.badge');
  return listPossibleValues(placement).map((subject) => {
    const { headline, text, question } = getPassage(subject, passages);
    return html`<article class="frame ${isCandidate && 'candidate'}">
      <header>
        <h3>${formatSubjectTitle(subject, locale)}</h3>
        ${isCandidate && html`<span class="badge uncertain">${candidateLabel}</span>`}
        <span class="badge">${locale.t('sourceLabels.editorial')}</span>
      </header>
      <p class="muted">${headline}</p>
      <p>${text}</p>
      <p class="question">${question}</p>
    </article>`;
  });
}

export function renderInterpretations(input: ReportInput): SafeHtml {
  const { locale } = input;
  const placements = resolveLeadingSubjects(input.profileChart.chartWindow);
  const hasCandidates = placements.some((placement) => !placement.certain);
  const cards = placements.flatMap((placement) => renderPlacementCards(placement, input));
  // Each row is a block of its own, so that page breaks fall between rows and never inside a grid.
  const rows: SafeHtml[] = [];
  for (let index = 0; index < cards.length; index += CARDS_PER_ROW) {
    const rowCards = cards.slice(index, index + CARDS_PER_ROW);
    rows.push(html`<div class="columns readings">${rowCards}</div>`);
  }
  const [firstRow, ...otherRows] = rows;
  return html`<section>
      <h2>${locale.t('interpretations:sections.leading')}</h2>
      <p class="muted">${locale.t('interpretations:attribution')}</p>
      ${hasCandidates && html`<p class="muted">${locale.t('report:candidatesExplanation')}</p>`}
      ${firstRow}
    </section>
    ${otherRows}`;
}
