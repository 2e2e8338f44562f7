import names from '@/content/hi/strings/names.json';
import { i18n } from '@/lib/platform/i18n/i18n';

i18n.addResourceBundle('hi', 'names', names);

test.each([
  ['{{value}}', 'पहला भाव', 'पहला भाव'],
  ['{{value, oblique}} में', 'लग्न से पहला भाव', 'लग्न से पहले भाव में'],
  ['{{value, oblique}} भाव पर', 'चौथा, सातवाँ और आठवाँ', 'चौथे, सातवें और आठवें भाव पर'],
  ['{{value, feminine}} राशि', 'पाँचवाँ', 'पाँचवीं राशि'],
])('%s with %s gives %s', (defaultValue, value, expected) => {
  expect(i18n.t('template', { lng: 'hi', defaultValue, value })).toBe(expected);
});
