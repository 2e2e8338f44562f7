import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: 'ios' } },
);

// Tailwind also takes single words such as "table" and "shadow" from ordinary code.
const ruleSets = Object.entries(cssToReactNativeRuntime(css).rules).filter(([className]) =>
  className.includes('-'),
);

function listClassNames(predicate) {
  return ruleSets.filter(([, ruleSet]) => predicate(ruleSet)).map(([className]) => className);
}

test('no class sets italics, for which Android would substitute the system font', () => {
  expect(css).not.toMatch(/font-style: italic/);
});

test('every class compiles to a native style', () => {
  expect(listClassNames((ruleSet) => ruleSet.n)).toContain('bg-card');
  expect(listClassNames((ruleSet) => !ruleSet.n?.some((rule) => rule.d?.length))).toEqual([]);
});

// Yoga gives a row's only flexible child a basis of 0 if it both grows and shrinks, so it never wraps.
test('no component with a wrapping row combines `grow` and `shrink`', () => {
  const files = readdirSync('components', { recursive: true }).filter((name) =>
    name.endsWith('.tsx'),
  );

  const matchingFiles = files.filter((name) => {
    const source = readFileSync(`components/${name}`, 'utf8');
    const classLists = source.split(/['"`]/).map((text) => text.split(' '));
    return (
      source.includes('flex-wrap') &&
      classLists.some((classes) => classes.includes('grow') && classes.includes('shrink'))
    );
  });

  expect(matchingFiles).toEqual([]);
});
