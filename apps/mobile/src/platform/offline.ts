/** A phone app is offline from its install. */
export function prepareOffline(): void {
  // Nothing to prepare.
}

export function keepStoredData(): void {
  // A phone never clears an app's data by itself.
}
