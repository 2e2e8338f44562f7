/** A browser's `Date` follows the system's time zone without a reload. */
export function useTimeZoneReload(): void {}
