import { existsSync } from 'node:fs'
import { networkInterfaces } from 'node:os'

import concurrently from 'concurrently'

const API_PORT = 4000
const METRO_PORT = 8081
const PREVIEW_PORT = 8082
const LOOPBACK_ADDRESS = '127.0.0.1'

const environment: Record<string, string | undefined> = process.env

/** Returns the address at which a client reaches a server that listens on `HOST`. */
function getClientHost(): string {
  const host = environment.HOST || LOOPBACK_ADDRESS
  if (host !== '0.0.0.0') return host
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  return externalInterface?.address ?? LOOPBACK_ADDRESS
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server")
  process.exit(1)
}

const clientHost = getClientHost()
const localApiUrl = `http://${clientHost}:${API_PORT}`
const expoEnvironment = {
  EXPO_PUBLIC_API_URL: environment.EXPO_PUBLIC_API_URL || localApiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: clientHost,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Disables the DevTools download and the Bonjour announcements.
  EXPO_UNSTABLE_HEADLESS: '1',
}

console.log(`
  Browser preview       http://localhost:${PREVIEW_PORT}
  API                   ${localApiUrl}
  Metro for the phone   http://${clientHost}:${METRO_PORT}
`)

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run dev --silent --prefix server',
      env: { PORT: API_PORT, PUBLIC_URL: localApiUrl },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: ['auto'] },
)

result.catch(() => {
  process.exitCode = 1
})
