import { defineConfig, type InputOptions } from 'orval'

const input: InputOptions = {
  target: './server/openapi.json',
  filters: { mode: 'exclude', tags: ['Organization'] },
}

export default defineConfig({
  client: {
    input,
    output: {
      target: './src/sdk/generated/client.ts',
      client: 'fetch',
      override: {
        mutator: { path: './src/sdk/httpClient.ts', name: 'requestJson' },
        fetch: { includeHttpResponseReturnType: false },
      },
    },
  },
  schemas: {
    input,
    output: { target: './src/sdk/generated/schemas.ts', client: 'zod' },
  },
})
