import AsyncStorage from '@react-native-async-storage/async-storage';

import { useChat } from '@/lib/features/chat/chat-store';
import { useSession } from '@/lib/platform/session/session-store';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';

const PLACE = {
  placeLabel: 'Delhi',
  latitude: 28.61,
  longitude: 77.21,
  timeZoneId: 'Asia/Kolkata',
};

async function restoreText(store, text) {
  await store.setState(store.getInitialState());
  await AsyncStorage.setItem(store.persist.getOptions().name, text);
  await store.persist.rehydrate();
  return store.getState();
}

function restoreState(store, state) {
  return restoreText(store, JSON.stringify({ state, version: store.persist.getOptions().version }));
}

test.each([
  ['theme', 'sepia'],
  ['ayanamsa', null],
  ['horoscopeSign', 12],
  ['horoscopeSign', 1.5],
  ['panchangaPlace', { ...PLACE, latitude: 91 }],
  ['panchangaPlace', 'Delhi'],
  ['reminderTime', '24:00'],
  ['attachChart', 'false'],
  ['aiDailyCount', -1],
])('an invalid %s of %j falls back alone', async (key, value) => {
  const validValues = { hasOnboarded: true, chartStyle: 'south' };

  const settings = await restoreState(useSettings, { ...validValues, [key]: value });

  expect(settings).toEqual({ ...INITIAL_SETTINGS, ...validValues });
});

test('unknown keys are dropped at every depth', async () => {
  const settings = await restoreState(useSettings, {
    zoom: 2,
    panchangaPlace: { ...PLACE, zoom: 2 },
  });

  expect(settings).toEqual({ ...INITIAL_SETTINGS, panchangaPlace: PLACE });
});

describe.each([
  ['settings', useSettings],
  ['session', useSession],
  ['chat', useChat],
])('the %s store', (_name, store) => {
  test.each(['{"state":{"the', 'null', '[]', '{"state":null,"version":1}'])(
    'has its initial state after restoring %s',
    async (text) => {
      expect(await restoreText(store, text)).toEqual(store.getInitialState());
    },
  );

  test('validates every field', async () => {
    const entries = Object.keys(store.getInitialState()).map((key) => [key, [[-0.5]]]);

    expect(await restoreState(store, Object.fromEntries(entries))).toEqual(store.getInitialState());
  });
});
