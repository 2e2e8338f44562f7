import { normalizePlaceName } from '@/server/places/normalize-name';
import { buildPhoneticKey } from '@/server/places/phonetic-key';

const buildKey = (name) => buildPhoneticKey(normalizePlaceName(name));

test.each([
  ['मलिहाबाद', 'Malihabad'],
  ['रामपुर', 'Rampur'],
  ['चंबा', 'Chamba'],
  ['देवरिया', 'Deoria'],
  ['मालेगाँव', 'Malegaon'],
  ['बाड़मेर', 'Barmer'],
  ['फ़िरोज़ाबाद', 'Firozabad'],
  ['लक्ष्मणगढ़', 'Laxmangarh'],
  ['ऋषिकेश', 'Rishikesh'],
  ['Sawai Madhopur', 'Sawaimadhopur'],
  ['Vattiyoorkavu', 'Vattiyurkavu'],
])('%s and %s share a key', (left, right) => {
  expect(buildKey(left)).toBe(buildKey(right));
});

test.each([
  ['Rampur', 'Raipur'],
  ['Kakori', 'Kori'],
  ['Sector 11', 'Sector 1'],
])('%s and %s have different keys', (left, right) => {
  expect(buildKey(left)).not.toBe(buildKey(right));
});
