/** Runs an entry point. A failure prints its cause and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    // Drizzle wraps the driver's error, and Node reports a refused connection with only a code.
    const cause: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
    console.error(cause.message || cause.code);
    process.exit(1);
  });
}

export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
