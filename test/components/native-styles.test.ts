import { execFileSync } from 'node:child_process';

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
