import { getAlmanacStart } from '@/lib/domain/astrology/day-almanac';
import { Horizon } from '@/lib/domain/astrology/ephemeris/horizon';
import { createLuminaries, type Luminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import { addCalendarDays, getWeekday } from '@/lib/domain/time/calendar-date';
import { convertToLocal } from '@/lib/domain/time/local-time';
import { getInstantAtFraction, type TimeSpan } from '@/lib/domain/time/time-span';
import type { getLocalDayBounds, getOffsetAt, ZonedPlace } from '@/lib/domain/zones';

/** From a date's sunrise to the next date's. */
export interface SunriseDay extends TimeSpan {
  /** `YYYY-MM-DD`. */
  date: string;
  /** 0 for Sunday. */
  weekday: number;
  sunset: Date;
  /** When false, `from` is 06:00 on the place's clock. */
  hasSunrise: boolean;
  /** The day lacks a sunrise or a sunset, and `sunset` is halfway from `from` to `to`. */
  isPolar: boolean;
}

/** Passed in because the zone data is a separate script, loaded on first use. */
export interface ZoneRules {
  getLocalDayBounds: typeof getLocalDayBounds;
  getOffsetAt: typeof getOffsetAt;
}

interface DayStart {
  date: string;
  start: Date;
  hasSunrise: boolean;
}

/** The days of one place. It keeps what it computes, so reuse an instance for related dates. */
export class PlaceCalendar {
  /** With the Lahiri ayanamsa, whatever the user chose for charts. */
  readonly luminaries: Luminaries = createLuminaries();
  readonly horizon: Horizon;
  readonly place: ZonedPlace;
  private readonly zones: ZoneRules;
  private readonly starts = new Map<string, DayStart>();
  private readonly days = new Map<string, SunriseDay>();

  constructor(place: ZonedPlace, zones: ZoneRules) {
    this.horizon = new Horizon(this.luminaries, place);
    this.place = place;
    this.zones = zones;
  }

  /** Seconds east of UTC. */
  getOffsetSeconds(instant: Date): number {
    return this.zones.getOffsetAt(instant, this.place).seconds;
  }

  /** The date that the place's clocks show at `instant`. */
  getCivilDate(instant: Date): string {
    return convertToLocal(instant, this.getOffsetSeconds(instant)).slice(0, 10);
  }

  /** From the local midnight that starts `firstDate` to the one that ends `lastDate`. */
  getCivilSpan(firstDate: string, lastDate: string): TimeSpan {
    return {
      from: this.zones.getLocalDayBounds(firstDate, this.place).from,
      to: this.zones.getLocalDayBounds(lastDate, this.place).to,
    };
  }

  /** For a date that the place skipped when it crossed the date line, the day after it. */
  getDay(date: string): SunriseDay {
    let day = this.days.get(date);
    if (!day) this.days.set(date, (day = this.computeDay(date)));
    return day;
  }

  /** The day that contains `instant`, which before sunrise is the previous date's. */
  getDayAt(instant: Date): SunriseDay {
    let date = this.getCivilDate(instant);
    while (instant < this.getStart(date).start) date = addCalendarDays(date, -1);
    return this.getDay(date);
  }

  getNextDay({ date }: SunriseDay): SunriseDay {
    return this.getDay(addCalendarDays(date, 1));
  }

  getPreviousDay({ from }: SunriseDay): SunriseDay {
    return this.getDayAt(new Date(from.getTime() - 1));
  }

  private getStart(date: string): DayStart {
    let start = this.starts.get(date);
    if (!start) this.starts.set(date, (start = this.computeStart(date)));
    return start;
  }

  private computeStart(date: string): DayStart {
    const bounds = this.zones.getLocalDayBounds(date, this.place);
    if (bounds.from >= bounds.to) return this.getStart(addCalendarDays(date, 1));
    const sunrise = this.horizon.findRise('sun', bounds);
    return { date, start: getAlmanacStart(sunrise, bounds.from), hasSunrise: sunrise !== null };
  }

  private computeDay(requestedDate: string): SunriseDay {
    const { date, start, hasSunrise } = this.getStart(requestedDate);
    const span = { from: start, to: this.getStart(addCalendarDays(date, 1)).start };
    const sunset = hasSunrise ? this.horizon.findSet('sun', span) : null;
    return {
      ...span,
      date,
      weekday: getWeekday(date),
      sunset: sunset ?? getInstantAtFraction(span, 1 / 2),
      hasSunrise,
      isPolar: sunset === null,
    };
  }
}
