import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { Keyboard, Modal, Platform } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { TAB_ROLE } from '@/components/ui/tab-roles';
import { useCloseModalLayers } from '@/components/ui/use-close-modal-layers';
import * as savedItems from '@/lib/features/saved/use-saved-items';
import { resumeApp } from '@/test/support/app-state';
import { createMemoryStore } from '@/test/support/memory-store';
import { finishModalDismissal } from '@/test/support/modals';
import { buildConversation, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Kolkata' }]),
}));

// `restoreAllMocks` would also reset the preset's mocks of native modules.
const spies = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

test('the avatar switches the active profile', async () => {
  const profile = [buildProfile({ name: 'Asha' }), buildProfile({ name: 'Ravi' })];
  await renderApp('/saved', { records: { profile }, settings: { activeProfileId: profile[0].id } });

  fireEvent.press(await screen.findByRole('button', { name: 'Switch profile, now Asha' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Ravi/ }));

  expect(await screen.findByRole('button', { name: 'Switch profile, now Ravi' })).toBeVisible();
});

test('an unknown link offers a way back', async () => {
  await renderApp('/no-such-route');

  expect(await screen.findByRole('button', { name: 'Go to the start' })).toBeVisible();
});

test('after a deep link to a detail screen, switching tabs keeps the tabs mounted', async () => {
  const getTabsKey = () => screen.getRouterState().routes[0].state.routes.at(-1).key;
  await renderApp('/account');
  await screen.findByRole('button', { name: 'Back' });
  act(() => openRoute('/saved'));
  const initialKey = getTabsKey();

  fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Chart' }));

  expect(screen).toHavePathname('/');
  expect(getTabsKey()).toBe(initialKey);
});

test('the crash screen leads to the start, not to the screen that crashed', async () => {
  spies.push(
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(savedItems, 'useSavedItems').mockImplementation(() => {
      throw new Error('Render failure');
    }),
  );
  await renderApp('/saved');

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));

  expect(await screen.findByRole('heading', { name: 'Chart' })).toBeVisible();
});

test('a tap beside a sheet hides the keyboard and keeps the sheet open', async () => {
  await renderApp('/saved');
  fireEvent.press(await screen.findByRole('button', { name: 'Switch profile' }));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  spies.push(dismissKeyboard, jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true));

  fireEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'responderRelease');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Switch profile' })).toBeVisible();
});

test('nested modals close one after the other on iOS, and together on Android', async () => {
  const closeOuterModal = jest.fn();
  const CloseAllButton = () => <Button label="Close all" onPress={useCloseModalLayers()} />;
  render(
    <ModalLayer label="Outer" edge="bottom" onClose={closeOuterModal}>
      <ModalLayer label="Inner" edge="bottom" onClose={jest.fn()}>
        <CloseAllButton />
      </ModalLayer>
    </ModalLayer>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Close all' }));
  finishModalDismissal();
  expect(closeOuterModal).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  finishModalDismissal();

  expect(closeOuterModal).toHaveBeenCalledTimes(1);
});

test('nested sheets close when a link opens another tab, although hidden tabs freeze', async () => {
  await renderApp('/chat', { records: { conversation: [buildConversation({ title: 'Dashas' })] } });
  fireEvent.press(await screen.findByRole('button', { name: 'Conversation history' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Delete.*Dashas/ }));

  act(() => openRoute('/saved'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  finishModalDismissal();
  finishModalDismissal();

  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
});

test('a database that fails to open is reported', async () => {
  const store = createMemoryStore();
  jest.spyOn(store, 'open').mockRejectedValue(new Error('SQLITE_IOERR'));

  await renderApp('/saved', { services: { store } });

  expect(await screen.findByText('Your data could not be opened')).toBeVisible();
});

test('the header’s sides share one flex basis, so that Yoga centres the wordmark', async () => {
  await renderApp('/saved');
  await screen.findByRole('button', { name: 'Switch profile' });

  const sizeClasses = screen
    .UNSAFE_getByProps({ role: 'banner' })
    .findAll(({ type, props }) => type === 'View' && /\b(grow|flex-1)\b/.test(props.className))
    .map(({ props }) => props.className.match(/(basis|min-w)-\S+/g));

  expect(sizeClasses).toHaveLength(2);
  expect(sizeClasses[0]).toEqual(sizeClasses[1]);
});

test('a tab is a button on iOS, where the tab role has no trait', async () => {
  await renderApp('/saved');

  const role = Platform.select({ ios: 'button', android: 'tab' });
  expect(await screen.findByRole(role, { name: 'Horoscope' })).toBeVisible();
});

test('a tab’s label follows the text size', async () => {
  await renderApp('/saved');

  expect(await screen.findByText('Calendar')).toHaveProp('allowFontScaling', true);
});

describe('resuming', () => {
  const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

  beforeEach(async () => {
    reloadAppAsync.mockClear();
    await renderApp('/saved');
    await screen.findByLabelText('Horoscope');
  });
  afterEach(() => setTimeZone('Asia/Kolkata'));

  test('in the same time zone does not reload the app', async () => {
    await resumeApp();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('in another time zone reloads the app', async () => {
    setTimeZone('America/Toronto');

    await resumeApp();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('in another time zone reloads only after an open form has closed', async () => {
    act(() => router.push('/profile/new'));
    await screen.findByLabelText('Name');
    setTimeZone('America/Toronto');

    await resumeApp();
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await act(async () => router.back());
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('in another time zone reloads only after an open sheet has closed', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Switch profile' }));
    setTimeZone('America/Toronto');

    await resumeApp();
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(reloadAppAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('in another time zone does not reload when an open sheet leads to a form', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Switch profile' }));
    setTimeZone('America/Toronto');
    await resumeApp();

    fireEvent.press(await screen.findByRole('button', { name: 'Create your first birth profile' }));
    finishModalDismissal();
    await screen.findByLabelText('Name');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
