import { create } from 'zustand';

export const useClosedSheetCount = create(() => 0);

export function countClosedSheet(): void {
  useClosedSheetCount.setState((count) => count + 1);
}
