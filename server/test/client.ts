import supertest from 'supertest'

import { serverUrl } from './server.ts'

/** Returns a supertest agent for the test server that sends `token` with every request. */
export function createClient(token?: string) {
  const agent = supertest.agent(serverUrl)
  return token ? agent.auth(token, { type: 'bearer' }) : agent
}
