export function watchConnection(report: (isOnline: boolean) => void): () => void {
  const watching = new AbortController();
  const update = () => report(navigator.onLine);
  for (const event of ['online', 'offline'])
    addEventListener(event, update, { signal: watching.signal });
  update();
  return () => watching.abort();
}
