import { MATCH_ROLES } from '@/lib/domain/astrology';
import { CUSTOMARY_KOOTA_TOTAL, type MoonTraits } from '@/lib/domain/astrology/classical/kootas';
import { MANGAL_ORIGINS } from '@/lib/domain/astrology/classical/mangal';
import type { ResolvedKoota, ResolvedMangal } from '@/lib/domain/astrology/classical/resolve-match';
import { describeKootaInput } from '@/lib/features/matching/koota-text';
import { describeMangal } from '@/lib/features/matching/mangal-text';
import {
  describeExceptions,
  describePoruthamCount,
  describeTotal,
  formatKootaScore,
  listTotalHours,
} from '@/lib/features/matching/match-text';
import { describePoruthamInput } from '@/lib/features/matching/porutham-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { formatUncertain } from '@/lib/platform/i18n/format-uncertain';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import { renderReportTable } from './table';

function listNames({ charts }: ProfileMatch): string[] {
  return MATCH_ROLES.map((role) => charts[role].profile.name);
}

function listMoonCells(
  { moons }: ProfileMatch,
  locale: Locale,
  describeMoon: (moon: MoonTraits) => string,
): string[] {
  return MATCH_ROLES.map((role) => formatUncertain(moons[role], describeMoon, locale));
}

function renderExceptions(
  { exceptions }: ResolvedKoota | ResolvedMangal,
  locale: Locale,
): SafeHtml {
  return html`${describeExceptions(exceptions, locale).map((sentence) => html`<p class="muted">${sentence}</p>`)}`;
}

export function renderKootas(match: ProfileMatch, locale: Locale): SafeHtml {
  const { t } = locale;
  const columns = t('matching:report.columns', { returnObjects: true });
  const rows = match.kootas.map((koota) => ({
    header: t(`matching:kootas.${koota.id}.name`),
    cells: [
      ...listMoonCells(match, locale, (moon) => describeKootaInput(koota.id, moon, locale)),
      html`<strong class="value">${formatKootaScore(koota, locale)}</strong
        >${renderExceptions(koota, locale)}`,
      t(`matching:kootas.${koota.id}.question`),
    ],
  }));
  return html`<section>
    <h2>${describeTotal(match, locale)}</h2>
    <p>
      ${t('matching:report.custom', { points: CUSTOMARY_KOOTA_TOTAL })} ${t('matching:report.note')}
    </p>
    ${renderReportTable([columns.koota, ...listNames(match), columns.points, columns.question], rows)}
    <p class="muted">${t('matching:rule')} ${t('matching:report.varnaNote')}</p>
  </section>`;
}

export function renderTotalHours(match: ProfileMatch, locale: Locale): SafeHtml | null {
  const rows = listTotalHours(match, locale);
  if (rows.length === 0) return null;
  const columns = locale.t('matching:report.columns', { returnObjects: true });
  const tableRows = rows.map(({ total, hours }) => ({
    header: total,
    cells: [html`${hours.map((line) => html`<p>${line}</p>`)}`],
  }));
  return html`<section>
    <h2>${locale.t('matching:total.hoursTitle')}</h2>
    ${renderReportTable([columns.points, columns.hours], tableRows)}
    <p class="muted">${locale.t('matching:total.hoursNote')}</p>
  </section>`;
}

export function renderPoruthams(match: ProfileMatch, locale: Locale): SafeHtml {
  const { t } = locale;
  const columns = t('matching:report.columns', { returnObjects: true });
  const rows = match.poruthams.map(({ id, occurrence }) => ({
    header: t(`matching:poruthams.items.${id}.name`),
    cells: [
      ...listMoonCells(match, locale, (moon) => describePoruthamInput(id, moon, locale)),
      t(`matching:poruthams.occurrences.${occurrence}`),
      t(`matching:poruthams.items.${id}.topic`),
    ],
  }));
  return html`<section>
    <h2>${describePoruthamCount(match, locale)}</h2>
    ${renderReportTable([columns.porutham, ...listNames(match), columns.result, columns.topic], rows)}
    <p class="muted">${t('matching:poruthams.note')} ${t('matching:poruthams.rule')}</p>
  </section>`;
}

export function renderMangal({ charts, mangal }: ProfileMatch, locale: Locale): SafeHtml {
  const { t } = locale;
  const originLabels = MANGAL_ORIGINS.map((origin) => t(`matching:mangal.origins.${origin}`));
  const rows = MATCH_ROLES.map((role) => {
    const results = MANGAL_ORIGINS.map((origin) => {
      const text = describeMangal(charts[role].chartWindow, origin, locale);
      return typeof text === 'string' ? text : formatUncertain(text, String, locale);
    });
    return {
      header: charts[role].profile.name,
      cells: [...results, renderExceptions(mangal[role], locale)],
    };
  });
  return html`<section>
    <h2>${t('matching:mangal.title')}</h2>
    <p>${t('matching:mangal.meaning')}</p>
    ${renderReportTable([t('matching:comparison.columns.name'), ...originLabels, t('matching:report.columns.exceptions')], rows)}
    <p class="muted">${t('matching:mangal.rule')}</p>
  </section>`;
}
