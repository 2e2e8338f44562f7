import { MATCH_ROLES, type MatchRole } from '@/lib/domain/astrology';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import { describeMethod } from '@/lib/features/chart/describe-method';
import { getMatchNames, type ProfileMatch } from '@/lib/features/matching/profile-match';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildDocument, type ReportDocument } from './document';
import { html, type SafeHtml } from './html';
import {
  renderKootas,
  renderMangal,
  renderPoruthams,
  renderTotalHours,
} from './sections/match-tables';
import { renderMasthead } from './sections/title-block';

function renderPerson({ charts }: ProfileMatch, role: MatchRole, locale: Locale): SafeHtml {
  const { profile } = charts[role];
  return html`<div>
    <p class="muted">${locale.t(`matching:roles.${role}`)}</p>
    <strong>${profile.name}</strong>
    <p>${formatBirthLine(profile, locale)}</p>
  </div>`;
}

export function buildMatchReport(match: ProfileMatch, locale: Locale, now: Date): ReportDocument {
  const { t } = locale;
  const title = t('matching:report.documentTitle', getMatchNames(match));
  const method = describeMethod(match.charts.bride.chartWindow.options, locale);
  const body = html`<header>
      ${renderMasthead(now, locale)}
      <h1>${title}</h1>
      <div class="columns">${MATCH_ROLES.map((role) => renderPerson(match, role, locale))}</div>
    </header>
    <section><p class="note">${t('matching:subtitle')}</p></section>
    ${[renderKootas, renderTotalHours, renderPoruthams, renderMangal].map((renderSection) => renderSection(match, locale))}
    <section>
      <footer class="muted">
        <p>${t('chart:methodCaption', { method })}</p>
        <p>${t('disclaimer')}</p>
      </footer>
    </section>`;
  return buildDocument(title, body, locale);
}
