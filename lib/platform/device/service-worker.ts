/** Phone builds contain their own code and assets, so they work offline without a worker. */
export function registerServiceWorker(): void {}
