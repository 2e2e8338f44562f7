import type { BirthProfile } from '@/lib/contract/records';
import { formatBirthTime, listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import { describePossibleOffsets, formatCoordinates } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';
import { renderMarkSvg } from '@/lib/platform/theme/mark-svg';

import { html, trustMarkup, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';

function renderBirthFacts(profile: BirthProfile, hasBirthTime: boolean, locale: Locale): SafeHtml {
  const { t } = locale;
  const unsureOffsets = listUnsureOffsets(profile);
  const variant = unsureOffsets.length > 0 ? 'timesWithUnsureOffset' : 'times';
  const time = t(`report:birth.${variant}.${hasBirthTime ? profile.timeCertainty : 'unknown'}`, {
    time: formatBirthTime(profile),
    offsets: describePossibleOffsets(unsureOffsets, locale),
    tolerance: profile.timeToleranceMin,
  });
  const place =
    profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude, locale);
  return renderFactList([
    { label: t('report:birth.date'), value: locale.formatCalendarDate(profile.birthDate, 'full') },
    { label: t('report:birth.time'), value: time },
    { label: t('report:birth.place'), value: place },
  ]);
}

export function renderMasthead(now: Date, locale: Locale): SafeHtml {
  return html`<div class="masthead">
    ${trustMarkup(renderMarkSvg({ background: 'none' }))}
    <div>
      <strong>${locale.t('app.nameStart')}<span>${locale.t('app.nameEnd')}</span></strong>
      <p>${locale.t('app.tagline')}</p>
    </div>
    <p>${locale.t('report:preparedOn', { date: locale.formatDeviceTime(now, 'long') })}</p>
  </div>`;
}

export function renderTitleBlock({ profileChart, now, locale }: ReportInput): SafeHtml {
  const { profile, chartWindow } = profileChart;
  return html`<header>
    ${renderMasthead(now, locale)}
    <h1>${profile.name}</h1>
    ${renderBirthFacts(profile, chartWindow.hasBirthTime, locale)}
  </header>`;
}
