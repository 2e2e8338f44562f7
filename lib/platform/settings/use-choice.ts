import type { Choices } from './choices';
import type { Settings } from './settings';
import { updateSettings, useSettings } from './settings-store';

/** Like `useState`, for a selection that survives leaving its screen and restarting the app. */
export function useChoice<Name extends keyof Choices>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const value = useSettings((settings) => settings[name]);
  return [value, (newValue) => void updateSettings({ [name]: newValue })];
}
