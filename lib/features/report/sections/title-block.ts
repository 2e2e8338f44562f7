import type { BirthProfile } from '@/lib/contract/records';
import { formatCalendarDate, formatDeviceTime } from '@/lib/platform/i18n/format-date';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { i18n } from '@/lib/platform/i18n/i18n';
import { renderMarkSvg } from '@/lib/platform/theme/mark-svg';

import { html, trustMarkup, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';

function renderBirthFacts(profile: BirthProfile, hasBirthTime: boolean): SafeHtml {
  const t = i18n.getFixedT(null, 'report');
  const time = t(`birth.times.${hasBirthTime ? profile.timeCertainty : 'unknown'}`, {
    time: profile.birthTime,
    tolerance: profile.timeToleranceMin,
  });
  const place = profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude);
  return renderFactList([
    { label: t('birth.date'), value: formatCalendarDate(profile.birthDate, 'full') },
    { label: t('birth.time'), value: time },
    { label: t('birth.place'), value: place },
  ]);
}

export function renderTitleBlock({ profileChart, now }: ReportInput): SafeHtml {
  const { profile, chartWindow } = profileChart;
  return html`<header>
    <div class="masthead">
      ${trustMarkup(renderMarkSvg({ background: 'none' }))}
      <div>
        <strong>${i18n.t('app.nameStart')}<span>${i18n.t('app.nameEnd')}</span></strong>
        <p>${i18n.t('app.tagline')}</p>
      </div>
      <p>${i18n.t('report:preparedOn', { date: formatDeviceTime(now, 'long') })}</p>
    </div>
    <h1>${profile.name}</h1>
    ${renderBirthFacts(profile, chartWindow.hasBirthTime)}
  </header>`;
}
