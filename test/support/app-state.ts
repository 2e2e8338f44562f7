import { act } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { AppState } from 'react-native';

/** Calls each `change` listener that is still subscribed to the preset's mock. */
async function emitAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscriptions = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(status)));
}

export function resumeApp() {
  return emitAppState('active');
}

/** The clock advances but no timer fires, as in a suspended process. */
export async function suspendAppOvernight() {
  await emitAppState('background');
  jest.setSystemTime(addHours(Date.now(), 18));
  await resumeApp();
}
