/** Set when the app is built. A browser falls back on the server that sent the page. */
export const DEFAULT_SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL ||
  (globalThis.document?.location?.origin ?? '');
