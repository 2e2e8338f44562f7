import {
  createPlaceCalendar,
  getChandrabala,
  getTarabala,
  listChoghadiyas,
  listHoras,
  listNamedHours,
} from '@/lib/domain/calendar';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';

const delhi = createPlaceCalendar({ latitude: 28.61, longitude: 77.21, zone: 'Asia/Kolkata' });
const weekFromSunday = Array.from({ length: 7 }, (_, index) =>
  delhi.getDay(addCalendarDays('2027-01-10', index)),
);
const [sunday] = weekFromSunday;

const findHour = (day, id) => listNamedHours(day, delhi).find((hour) => hour.id === id);

test.each([
  ['yamaganda', [5, 4, 3, 2, 1, 7, 6]],
  ['gulika', [7, 6, 5, 4, 3, 2, 1]],
])('%s takes the eighths %j of the daylight from Sunday on', (id, expected) => {
  const eighths = weekFromSunday.map((day) =>
    Math.round((8 * (findHour(day, id).to - day.from)) / (day.sunset - day.from)),
  );

  expect(eighths).toEqual(expected);
});

test('Abhijit is centred on midday', () => {
  const { from, to } = findHour(sunday, 'abhijit');

  expect(from - sunday.from).toBeCloseTo(sunday.sunset - to, -1);
});

test('only Wednesday has no Abhijit', () => {
  expect(weekFromSunday.filter((day) => !findHour(day, 'abhijit'))).toMatchObject([{ weekday: 3 }]);
});

test('Brahma muhurta ends one muhurta before the sunrise of its date', () => {
  const { from, to } = findHour(sunday, 'brahma');

  expect(sunday.from - to).toBeCloseTo(to - from, -1);
});

test.each([
  ['day', ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'char', 'kaal']],
  ['night', ['shubh', 'char', 'kaal', 'udveg', 'amrit', 'rog', 'labh']],
])('the first choghadiyas of the %s from Sunday on', (half, expected) => {
  expect(weekFromSunday.map((day) => listChoghadiyas(day, half)[0].id)).toEqual(expected);
});

test.each([
  ['day', ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog', 'udveg']],
  ['night', ['shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg', 'shubh']],
])('the choghadiyas of Sunday’s %s', (half, expected) => {
  expect(listChoghadiyas(sunday, half).map(({ id }) => id)).toEqual(expected);
});

test('the horas of a week repeat the seven planets without a break', () => {
  const cycle = ['sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter', 'mars'];
  const horas = weekFromSunday.flatMap((day) => [
    ...listHoras(day, 'day'),
    ...listHoras(day, 'night'),
  ]);

  expect(horas.map(({ lord }) => lord)).toEqual(Array(24).fill(cycle).flat());
});

test.each([
  ['Ashwini to Shravana', 0, 21, 4, 'favorable'],
  ['Revati to Bharani', 26, 1, 3, 'unfavorable'],
  ['Rohini to Hasta', 3, 12, 1, 'mixed'],
])('tarabala from %s', (_name, birthNakshatra, nakshatra, count, favorability) => {
  expect(getTarabala(birthNakshatra, nakshatra)).toEqual({ count, favorability });
});

test.each([
  ['Aries to Taurus', 0, 1, 2, 'mixed'],
  ['Pisces to Taurus', 11, 1, 3, 'favorable'],
  ['Leo to Pisces', 4, 11, 8, 'unfavorable'],
])('chandrabala from %s', (_name, birthSign, sign, count, favorability) => {
  expect(getChandrabala(birthSign, sign)).toEqual({ count, favorability });
});

test('a day of polar night runs from 06:00, with 18:00 for its sunset', () => {
  const tromso = createPlaceCalendar({ latitude: 69.65, longitude: 18.96, zone: 'Europe/Oslo' });

  expect(tromso.getDay('2026-12-21')).toMatchObject({
    isPolar: true,
    from: new Date('2026-12-21T06:00+01:00'),
    sunset: new Date('2026-12-21T18:00+01:00'),
  });
});

test('29 and 31 December 2011 are consecutive days in Samoa', () => {
  const apia = createPlaceCalendar({ latitude: -13.83, longitude: -171.77, zone: 'Pacific/Apia' });

  expect(apia.getNextDay(apia.getDay('2011-12-29')).date).toBe('2011-12-31');
  expect(apia.getPreviousDay(apia.getDay('2011-12-31')).date).toBe('2011-12-29');
});
