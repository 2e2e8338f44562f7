/** A phone app has no page to unload; the web twin asks before a reload or a closed tab. */
export function useUnloadWarning(_isEnabled: boolean): void {}
