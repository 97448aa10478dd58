export function followTimeZone(): void {
  // A browser's dates follow the system's zone by themselves.
}
