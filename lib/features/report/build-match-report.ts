import { isExactWindow, MATCH_ROLES, type MatchRole } from '@/lib/domain/astrology';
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

export interface MatchReportInput {
  match: ProfileMatch;
  /** Includes each birth's date, time and place, and the birth times that give each total. */
  hasBirthDetails: boolean;
}

function renderPerson(
  { match, hasBirthDetails }: MatchReportInput,
  role: MatchRole,
  locale: Locale,
): SafeHtml {
  const { profile } = match.charts[role];
  return html`<div>
    <p class="muted">${locale.t(`matching:roles.${role}`)}</p>
    <strong>${profile.name}</strong>
    ${hasBirthDetails ? html`<p>${formatBirthLine(profile, locale)}</p>` : null}
  </div>`;
}

export function buildMatchReport(
  input: MatchReportInput,
  locale: Locale,
  now: Date,
): ReportDocument {
  const { match, hasBirthDetails } = input;
  const { t } = locale;
  const title = t('matching:report.documentTitle', getMatchNames(match));
  const method = describeMethod(match.charts.bride.chartWindow.options, locale);
  const areBirthsExact = MATCH_ROLES.every((role) => isExactWindow(match.charts[role].chartWindow));
  const body = html`<header>
      ${renderMasthead(now, locale)}
      <h1>${title}</h1>
      <div class="columns">${MATCH_ROLES.map((role) => renderPerson(input, role, locale))}</div>
    </header>
    <section><p class="note">${t('matching:subtitle')}</p></section>
    ${renderKootas(match, locale)} ${hasBirthDetails ? renderTotalHours(match, locale) : null}
    ${renderPoruthams(match, locale)} ${renderMangal(match, locale)}
    <section>
      <footer class="muted">
        ${areBirthsExact ? null : html`<p>${t('matching:uncertain')}</p>`}
        <p>${t('chart:methodCaption', { method })}</p>
        <p>${t('disclaimer')}</p>
      </footer>
    </section>`;
  return buildDocument(title, body, locale);
}
