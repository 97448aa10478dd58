/** Keeps the app's files in the browser, so that it opens with no network after one visit. */
export function prepareOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) void navigator.serviceWorker.register('/sw.js');
}

/** Asks the browser not to clear this site's data when space runs short, since it is the user's only copy. */
export function keepStoredData(): void {
  void navigator.storage.persist();
}
