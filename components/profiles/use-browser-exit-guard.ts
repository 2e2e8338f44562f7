/** On phones every exit passes through the navigator; only the web twin has work to do. */
export function useBrowserExitGuard(_isEnabled: boolean): void {}
