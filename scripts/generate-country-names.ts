import { readdirSync, writeFileSync } from 'node:fs';

import { tz } from 'moment-timezone';

// Hermes has no Intl.DisplayNames, so the names in Node's copy of the Unicode CLDR ship as data.
for (const directory of readdirSync('content', { withFileTypes: true })) {
  if (!directory.isDirectory()) continue;
  const displayNames = new Intl.DisplayNames(directory.name, { type: 'region' });
  const names = Object.fromEntries(tz.countries().map((code) => [code, displayNames.of(code)]));
  writeFileSync(`content/${directory.name}/countries.json`, `${JSON.stringify(names, null, 2)}\n`);
}
