import { randomUUID } from 'node:crypto';

import { createMemoryStore } from './memory-store';
import { createScriptedChat } from './scripted-chat';
import { createTestBackend } from './test-backend';

export function createMemoryTokenStorage(token = null) {
  return {
    getToken: async () => token,
    setToken: async (newToken) => void (token = newToken),
    deleteToken: async () => void (token = null),
  };
}

export function createTestServices(overrides = {}) {
  return {
    store: createMemoryStore(),
    backend: createTestBackend(),
    chat: createScriptedChat(),
    AdSlot: () => null,
    createId: randomUUID,
    tokenStorage: createMemoryTokenStorage(),
    location: { getCurrentLocation: jest.fn(async () => ({ status: 'denied' })) },
    pdfExporter: { sharePdf: jest.fn(async () => {}) },
    pictureExporter: { sharePicture: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    files: {
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      pickFiles: jest.fn(async () => []),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    reminders: {
      isSupported: true,
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      scheduleReminder: jest.fn(async () => {}),
      cancelReminder: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    ...overrides,
  };
}
