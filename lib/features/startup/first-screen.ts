import { createStore } from 'zustand';

const hasMountedStore = createStore(() => false);

export function reportFirstScreenMounted(): void {
  hasMountedStore.setState(true);
}

/** Register `task` during start-up, for work that must not delay the first screen. */
export function runAfterFirstScreen(task: () => void): void {
  hasMountedStore.subscribe(task);
}
