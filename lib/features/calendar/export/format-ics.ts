import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import ICAL from 'ical.js';

import { normalizeLabelText } from '@/lib/domain/input/normalize-input';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import type { Choices } from '@/lib/platform/settings/choices';

import type { CalendarEvent } from './calendar-events';

interface FileOptions {
  alarm: Choices['calendarAlarm'];
  createdAt: Date;
}

/** Durations from the midnight that starts the event: 06:00 on the day, or 18:00 before it. */
const ALARM_TRIGGERS = { morning: 'PT6H', eve: '-PT6H', week: '-P6DT6H' };
const SEQUENCE_EPOCH = new Date('2026-01-01T00:00Z');

// RFC 5545 allows 75 octets a line, and the library does not count a continuation's leading space.
ICAL.foldLength = 74;

function createEventComponent(
  { key, date, title, notes }: CalendarEvent,
  { alarm, createdAt }: FileOptions,
): ICAL.Component {
  const event = new ICAL.Event();
  event.uid = `${key}@app.taravali.mobile`;
  // The library escapes punctuation and LF, but passes CR and other control characters through.
  event.summary = normalizeLabelText(title);
  event.description = notes.map(normalizeLabelText).join('\n');
  event.startDate = ICAL.Time.fromDateString(date);
  event.endDate = ICAL.Time.fromDateString(addCalendarDays(date, 1));
  // A higher sequence makes a later export supersede the event that has the same UID.
  event.sequence = Math.max(0, differenceInMinutes(createdAt, SEQUENCE_EPOCH));

  const { component } = event;
  component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(createdAt, true));
  component.addPropertyWithValue('transp', 'TRANSPARENT');
  if (alarm !== 'none') {
    const reminder = component.addSubcomponent(new ICAL.Component('valarm'));
    reminder.addPropertyWithValue('action', 'DISPLAY');
    reminder.addPropertyWithValue('description', event.summary);
    reminder.addPropertyWithValue('trigger', ICAL.Duration.fromString(ALARM_TRIGGERS[alarm]));
  }
  return component;
}

/** The text of an iCalendar (RFC 5545) file. */
export function formatIcs(events: CalendarEvent[], options: FileOptions): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Taravali//Calendar//EN');
  for (const event of events) calendar.addSubcomponent(createEventComponent(event, options));
  return `${calendar.toString()}\r\n`;
}
