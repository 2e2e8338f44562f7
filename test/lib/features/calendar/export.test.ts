import { format } from 'date-fns/format';
import nodeIcal from 'node-ical';

import { OPTIONAL_GROUPS } from '@/lib/domain/calendar';
import * as zones from '@/lib/domain/zones';
import { listCalendarEvents } from '@/lib/features/calendar/export/calendar-events';
import { formatIcs } from '@/lib/features/calendar/export/format-ics';
import { resolveAnniversary } from '@/lib/features/calendar/family/family-date';
import { DELHI_CONTEXT, DELHI_PLACE } from '@/test/support/calendar-context';
import { buildAnniversary } from '@/test/support/records';

const OPTIONS = { alarm: 'eve', createdAt: new Date('2027-01-09T10:00Z') };
const EVENT = { key: 'one', date: '2027-12-31', title: 'Title', notes: ['First', 'Second'] };
const EVERYTHING = {
  groups: ['festival', ...OPTIONAL_GROUPS],
  familyDates: [resolveAnniversary(buildAnniversary(), zones)],
};

function parseExport(events, options) {
  const components = nodeIcal.sync.parseICS(formatIcs(events, { ...OPTIONS, ...options }));
  return Object.values(components).filter(({ type }) => type === 'VEVENT');
}

function listEvents(from, to, selection, context) {
  return listCalendarEvents(
    { from, to },
    { ...EVERYTHING, ...selection },
    { ...DELHI_CONTEXT, ...context },
  );
}

test('an independent parser reads an event as one whole day', () => {
  const [{ start, end, datetype, description }] = parseExport([EVENT]);

  expect([start, end].map((date) => format(date, 'yyyy-MM-dd'))).toEqual([
    '2027-12-31',
    '2028-01-01',
  ]);
  expect({ datetype, description }).toEqual({ datetype: 'date', description: 'First\nSecond' });
});

test.each([
  ['morning', 'PT6H'],
  ['eve', '-PT6H'],
  ['week', '-P6DT6H'],
])('the alarm "%s" has the trigger %s', (alarm, trigger) => {
  expect(parseExport([EVENT], { alarm })[0].alarms).toMatchObject([
    { action: 'DISPLAY', description: 'Title', trigger },
  ]);
});

test('the alarm "none" writes no alarm', () => {
  expect(parseExport([EVENT], { alarm: 'none' })[0].alarms).toBeUndefined();
});

test.each(['Rao, Asha; "Amma": \\ <b>', 'श्रीमती अन्नपूर्णा देशपांडे 🪔'.repeat(3)])(
  'the title %s is read back unchanged',
  (title) => {
    expect(parseExport([{ ...EVENT, title }])[0].summary).toBe(title);
  },
);

test('line breaks in a title cannot start a property', () => {
  const events = parseExport([{ ...EVENT, title: 'A\rEND:VEVENT\r\nBEGIN:VEVENT' }]);

  expect(events).toMatchObject([{ summary: 'A END:VEVENT BEGIN:VEVENT' }]);
});

test('no line exceeds 75 octets', () => {
  const text = formatIcs([{ ...EVENT, title: 'श'.repeat(80), notes: ['a'.repeat(300)] }], OPTIONS);

  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

test.each([1983, 2026])('every event of %i, which has an adhika month, has its own UID', (year) => {
  const events = listEvents(`${year}-01-01`, `${year}-12-31`);

  expect(parseExport(events)).toHaveLength(events.length);
});

test('a later export keeps the UID and raises the sequence', () => {
  const [first] = parseExport([EVENT]);
  const [second] = parseExport([EVENT], { createdAt: new Date('2027-01-09T10:05Z') });

  expect(second.uid).toBe(first.uid);
  expect(Number(second.sequence)).toBeGreaterThan(Number(first.sequence));
});

test('an Ekadashi keeps its key when the tradition moves it', () => {
  const [smarta, vaishnava] = ['smarta', 'vaishnava'].flatMap((tradition) =>
    listEvents('2027-01-15', '2027-01-25', { groups: ['ekadashi'] }, { tradition }),
  );

  expect([smarta.date, vaishnava.date]).toEqual(['2027-01-18', '2027-01-19']);
  expect(vaishnava.key).toBe(smarta.key);
});

test('without festivals, the Sankashti of Karwa Chauth is still exported', () => {
  expect(listEvents('2024-10-20', '2024-10-20', { groups: ['sankashti'] })).toHaveLength(1);
});

test('a place without a label is named by its zone, not its coordinates', () => {
  const place = { ...DELHI_PLACE, placeLabel: '' };

  const [event] = listEvents('2026-10-03', '2026-10-03', { groups: [] }, { place });

  expect(event.notes.at(-1)).toBe('Calculated for Asia/Kolkata');
});

describe('the keys of family dates', () => {
  const [original] = EVERYTHING.familyDates;
  const copy = { ...original, id: 'another-id' };

  function listKeys(familyDates) {
    return listEvents('2027-01-01', '2027-12-31', { groups: [], familyDates }).map(
      ({ key }) => key,
    );
  }

  test('survive the new id that an import assigns', () => {
    const [originalKey] = listKeys([original]);

    expect(listKeys([copy])).toEqual([originalKey]);
  });

  test('differ between a record and its conflict copy', () => {
    expect(new Set(listKeys([original, copy])).size).toBe(2);
  });
});
