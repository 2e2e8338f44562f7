import {
  createPlaceCalendar,
  getLunarDate,
  getMonthIndex,
  listLunarMonths,
} from '@/lib/domain/calendar';
import reference from '@/test/fixtures/reference/lunar-months.json';

const delhi = createPlaceCalendar({ latitude: 28.6139, longitude: 77.209, zone: 'Asia/Kolkata' });

test.each(reference.dates)('the month and years at sunrise on $date', (expected) => {
  const lunarDate = getLunarDate(createPlaceCalendar(expected.place).getDay(expected.date).from);

  expect(lunarDate.month).toMatchObject({
    index: expected.month,
    isAdhika: expected.isAdhika,
    shakaYear: expected.shaka,
    vikramYear: expected.vikram,
  });
  expect(getMonthIndex(lunarDate, 'purnimanta')).toBe(expected.purnimantaMonth);
});

test('the adhika and kshaya months from 1950 to 2050 are those of the reference', () => {
  const irregularMonths = listLunarMonths({ from: new Date('1950'), to: new Date('2051') })
    .filter(({ isAdhika, kshayaIndex }) => isAdhika || kshayaIndex !== null)
    .map(({ isAdhika, index, kshayaIndex, to }) => ({
      kind: isAdhika ? 'adhika' : 'kshaya',
      month: kshayaIndex ?? index,
      lastDay: delhi.getDayAt(to).date,
    }));

  expect(reference.months).toMatchObject(irregularMonths);
});
