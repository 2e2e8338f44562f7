import { addYears } from 'date-fns/addYears';

import type { CycleFactor } from '@/lib/domain/readings/personal';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { qualifyText } from '@/lib/features/for-you/factor-names';
import type { Locale } from '@/lib/platform/i18n/locale';

const TRACK_IDS = ['sade-sati', 'saturn', 'jupiter', 'rahu'] as const;
type TrackId = (typeof TRACK_IDS)[number];

interface CycleTrack {
  title: string;
  stays: TimeSpan[];
}

function getTrackTitle(id: TrackId, { t, names }: Locale): string {
  if (id === 'sade-sati') return t('forYou:names.sadeSati.whole');
  if (id === 'rahu') return t('forYou:timeline.nodes');
  return t('forYou:timeline.returns', { body: names.getBodyName(id) });
}

/** `cycles` cover a lifetime, so no track is empty. */
export function listCycleTracks(cycles: CycleFactor[], locale: Locale): CycleTrack[] {
  return TRACK_IDS.map((id) => {
    const stays = cycles.filter(({ kind, body }) => (kind === 'sade-sati' ? kind : body) === id);
    return { title: qualifyText(getTrackTitle(id, locale), stays[0], locale), stays };
  });
}

/** Joins stays across their pauses, which last under a year: too short to draw in a whole life. */
export function joinStays(stays: readonly TimeSpan[]): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const { from, to } of stays) {
    const previous = spans.at(-1);
    if (previous && from < addYears(previous.to, 1)) previous.to = to;
    else spans.push({ from, to });
  }
  return spans;
}
