import path from 'node:path';

import productionConfig from '@/metro.config';

jest.mock('@/metro.shared', () => () => ({ serializer: {} }));

// Metro passes every module of the web, iOS and Android bundles through this function.
const filterModule = (filePath) =>
  productionConfig.serializer.processModuleFilter({ path: path.resolve(filePath) });

test.each(['dev/ads/PlaceholderAdSlot.tsx', 'test/fixtures/sponsors.json', 'bench/measure.ts'])(
  'a production build fails on %s',
  (filePath) => {
    expect(() => filterModule(filePath)).toThrow('A production bundle must not contain');
  },
);

test.each(['index.ts', 'lib/platform/device/files.ts', 'node_modules/expo/src/dev/index.ts'])(
  'a production build keeps %s',
  (filePath) => {
    expect(filterModule(filePath)).toBe(true);
  },
);
