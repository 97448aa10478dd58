/** Keeps the app's files in the browser, so that it opens with no network after one visit. */
export function prepareOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) void navigator.serviceWorker.register('/sw.js');
}
