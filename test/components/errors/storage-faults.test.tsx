import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { deleteLocalData } from '@/lib/features/data-transfer/delete-local-data';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { DatabaseDamageError } from '@/lib/platform/storage/database-damage';
import { createDamagedStore, createMemoryStore } from '@/test/support/memory-store';
import { renderApp } from '@/test/support/render-app';
import { createTestServices } from '@/test/support/test-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => {
  reloadAppAsync.mockClear();
  return AsyncStorage.clear();
});

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('a database that does not open', () => {
  async function renderFailure(error) {
    const store = createMemoryStore();
    jest.spyOn(store, 'open').mockRejectedValue(error);
    jest.spyOn(store, 'archiveDatabase');
    return renderApp('/', { services: { store } });
  }

  test('is archived after a confirmation', async () => {
    const { store } = await renderFailure(new DatabaseDamageError());

    await pressButton('Start again');
    await pressButton('Yes, start again');

    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
    expect(store.archiveDatabase).toHaveBeenCalled();
  });

  test('stays in use after Cancel', async () => {
    const { store } = await renderFailure(new DatabaseDamageError());

    await pressButton('Start again');
    await pressButton('Cancel');

    expect(store.archiveDatabase).not.toHaveBeenCalled();
  });

  test('offers only Reload when it is not damaged', async () => {
    await renderFailure(new Error('database or disk is full'));

    await screen.findByText('Your data could not be opened');
    expect(screen.queryByText('Start again')).toBeNull();
  });
});

describe('a database with a damaged table', () => {
  async function renderDamagedApp(url) {
    return renderApp(url, { services: { store: await createDamagedStore('saved_items') } });
  }

  test('is named as the cause of a list that cannot load', async () => {
    await renderDamagedApp('/saved');

    expect(await screen.findByText(/is damaged\. Settings offers/)).toBeOnTheScreen();
  });

  test('is named as the cause of a failed export', async () => {
    await renderDamagedApp('/settings');

    await pressButton(/^Export data/);

    expect(await screen.findByText(/could not be made, because .* is damaged/)).toBeOnTheScreen();
  });

  test('can be archived from Settings', async () => {
    const { store } = await renderDamagedApp('/settings');
    await pressButton(/^Export data/);

    await pressButton('Start again');
    await pressButton('Yes, start again');

    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
    expect(store.isDamagedStore.getState()).toBe(false);
  });
});

describe('the launch after Delete everything', () => {
  const panchangaPlace = { placeLabel: 'Accra', latitude: 5.6, longitude: 0, timeZoneId: 'UTC' };

  test('finishes a deletion that was interrupted', async () => {
    const services = createTestServices();
    await new Promise((reportInterruption) => {
      services.store.deleteDatabase = () => new Promise(reportInterruption);
      void deleteLocalData(services, new QueryClient());
    });

    await renderApp('/', { settings: { panchangaPlace } });

    await screen.findByText('Continue as guest');
    expect(useSettings.getState().panchangaPlace).toBeNull();
  });

  test('does not repeat a deletion whose failure was reported', async () => {
    const services = createTestServices();
    services.files.deleteCachedFiles.mockRejectedValue(new Error('EBUSY'));
    await expect(deleteLocalData(services, new QueryClient())).rejects.toThrow('EBUSY');

    await renderApp('/', { settings: { panchangaPlace } });

    await screen.findByRole('heading', { name: 'Chart' });
    expect(useSettings.getState().panchangaPlace).toEqual(panchangaPlace);
  });
});
