/** The server also serves the web build, so the page's origin is the default address. */
export function getServerUrl(): string | null {
  return process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;
}
