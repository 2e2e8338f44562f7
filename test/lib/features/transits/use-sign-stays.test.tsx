import { act, renderHook } from '@testing-library/react-native';

import { BODIES, DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology';
import { useSignStays } from '@/lib/features/transits/use-sign-stays';

// In events.json the Moon changes sign on 15 January 2027 at 18:21, on the 17th at 22:51 and on
// the 20th at 00:08.
const BEFORE_INGRESS = new Date('2027-01-17T12:00Z');
const AFTER_INGRESS = new Date('2027-01-18T12:00Z');

async function finishSearches() {
  while (jest.getTimerCount() > 0) await act(() => jest.runOnlyPendingTimersAsync());
}

/** Resolves once no search is left. `onRender` receives the Moon's stay of each render. */
async function renderMoonStay(initialInstant, onRender = jest.fn()) {
  jest.useFakeTimers();
  const hook = renderHook(
    ({ instant, options = DEFAULT_CALCULATION_OPTIONS }) => {
      const stay = useSignStays(instant, options)[BODIES.indexOf('moon')];
      onRender(stay);
      return stay;
    },
    { initialProps: { instant: initialInstant } },
  );
  await finishSearches();
  return hook;
}

test('the next day’s stay is known in the first render after a step', async () => {
  const { result, rerender } = await renderMoonStay(BEFORE_INGRESS);
  rerender({ instant: AFTER_INGRESS });
  expect(result.current.to.toISOString()).toMatch(/^2027-01-20T00:08/);
});

test('the previous day’s stay is known in the first render after a step', async () => {
  const { result, rerender } = await renderMoonStay(AFTER_INGRESS);
  rerender({ instant: BEFORE_INGRESS });
  expect(result.current.from.toISOString()).toMatch(/^2027-01-15T18:21/);
});

test('a search for an adjacent day does not evict the displayed stay', async () => {
  const onRender = jest.fn();
  const { rerender } = await renderMoonStay(BEFORE_INGRESS, onRender);
  onRender.mockClear();

  for (const day of [18, 19, 18, 17, 16]) {
    rerender({ instant: new Date(`2027-01-${day}T12:00Z`) });
    await finishSearches();
  }

  expect(onRender).not.toHaveBeenCalledWith(null);
});

test('a stay is not reused under another ayanamsa', async () => {
  const { result, rerender } = await renderMoonStay(BEFORE_INGRESS);
  const options = { ...DEFAULT_CALCULATION_OPTIONS, ayanamsa: 'raman' };
  rerender({ instant: BEFORE_INGRESS, options });
  expect(result.current).toBeNull();
});
