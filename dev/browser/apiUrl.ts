declare global {
  interface Window {
    /** Set by the browser tests, whose API port is not known when the preview is built. */
    previewApiUrl?: string
  }
}

const CONFIGURED_API_URL = String(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000')

export const API_URL = new URL(window.previewApiUrl ?? CONFIGURED_API_URL).origin
