/** A phone app is offline from its install. */
export function prepareOffline(): void {
  // Nothing to prepare.
}
