/** The server address compiled into this build, or null for a build without one. */
export function getServerUrl(): string | null {
  return process.env.EXPO_PUBLIC_SERVER_URL || null;
}
