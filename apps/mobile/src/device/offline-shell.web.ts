const SERVICE_WORKER = `${process.env.EXPO_BASE_URL}/service-worker.js`;

/** Has the browser keep the app's files, so that it opens with no connection, and renew them. */
export function keepShellOffline(): void {
  // Browsers offer service workers only over HTTPS and on the loopback address.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  if (navigator.serviceWorker.controller) reloadIntoNewRelease();
  void fetchLatestRelease();
  // An app on the home screen is resumed far more often than it is started.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void fetchLatestRelease();
  });
}

async function fetchLatestRelease(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.register(SERVICE_WORKER);
    await registration.update();
  } catch {
    // Offline, or storage is denied. The app runs as it is, and asks again at the next return.
  }
}

/** Only until the first touch: a reload would then lose what was typed, so the next start has it. */
function reloadIntoNewRelease(): void {
  const untouched = new AbortController();
  const { signal } = untouched;
  for (const event of ['pointerdown', 'keydown', 'input', 'click']) {
    addEventListener(event, () => untouched.abort(), { capture: true, signal });
  }
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
}
