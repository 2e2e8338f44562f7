import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends `active` to each `change` listener that is still subscribed to the preset's mock. */
export async function resumeApp() {
  const { calls, results } = AppState.addEventListener.mock;
  const subscriptions = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}
