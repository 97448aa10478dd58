/** Set when the app is built. app.config.ts refuses a release without it. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080';
