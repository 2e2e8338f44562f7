import type { BirthProfile } from '@/lib/contract/records';
import type { Body, ChartWindow, DashaTimeline } from '@/lib/domain/astrology';
import type { UtcOffset } from '@/lib/domain/zones';

/** The birthplace's clock during a birth window. With it, showing a time needs no zone data. */
export interface BirthClock {
  /** The offset that turned the stated birth time into an instant. */
  offset: UtcOffset;
  /** True if the birth can stand for several offsets and the profile holds no answer. */
  isOffsetUnconfirmed: boolean;
  /** A clock change inside the window. `timestamp` is in Unix milliseconds. */
  transition: { timestamp: number; secondsBefore: number; secondsAfter: number } | null;
}

export interface ProfileChart {
  profile: BirthProfile;
  chartWindow: ChartWindow;
  clock: BirthClock;
  /** Vimshottari, or null when the birth time cannot support it. */
  dashas: DashaTimeline<Body> | null;
}
