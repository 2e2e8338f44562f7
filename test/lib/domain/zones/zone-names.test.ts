import hindiCountryNames from '@/content/hi/countries.json';
import { createZoneSearch, findZoneId } from '@/lib/domain/zones';

const searchZones = createZoneSearch([hindiCountryNames]);

test.each([
  ['ASIA/KOLKATA', 'Asia/Kolkata'],
  [' asia/calcutta ', 'Asia/Kolkata'],
  ['america/new york', 'America/New_York'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['US/East-Indiana', 'America/Indiana/Indianapolis'],
  ['Iceland', 'Atlantic/Reykjavik'],
  ['Africa/Asmera', 'Africa/Asmara'],
  ['Europe/Oslo', 'Europe/Oslo'],
  ['utc', 'UTC'],
  ['Asia/Delhi', null],
  ['constructor', null],
])('findZoneId maps %j to %j', (name, expectedId) => {
  expect(findZoneId(name)).toBe(expectedId);
});

test.each([
  ['calcutta', 'Asia/Kolkata'],
  ['nepal', 'Asia/Kathmandu'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['america/new_y', 'America/New_York'],
  ['नेपाल', 'Asia/Kathmandu'],
  ['कोलकाता', 'Asia/Kolkata'],
  ['मिस्र', 'Africa/Cairo'],
])('searchZones finds only one zone for %j', (query, expectedId) => {
  expect(searchZones(query)).toEqual([expectedId]);
});
