export function watchConnection(onChange: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const tell = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, tell, { signal: watching.signal });
  tell();
  return () => watching.abort();
}
