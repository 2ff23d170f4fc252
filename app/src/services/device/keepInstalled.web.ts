async function register(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  // An installed app can stay open for weeks, and a browser looks for a release only when a page loads.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
  // Keeps the browser from clearing the queue when space runs low. A mere tab would meet a prompt for this.
  if (matchMedia('(display-mode: standalone)').matches) await navigator.storage.persist();
}

/** A browser offers service workers over HTTPS and on localhost only. Elsewhere the app needs a network to open. */
export function keepInstalled(): void {
  if (!__DEV__) window.addEventListener('load', () => register().catch(() => undefined));
}
