import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test, vi } from 'vitest'

import { queryAsSystem } from '../../test/database.ts'
import { openProxiedDatabase } from '../../test/instances.ts'
import { dependencies, logLines } from '../../test/server.ts'
import { startListener } from './listener.ts'

async function startProxiedListener() {
  const { proxy, settings } = await openProxiedDatabase()
  const callbacks = { onNotification: vi.fn(), onReconnect: vi.fn() }
  const listener = await startListener({
    ...callbacks,
    databaseUrl: settings.databaseUrl,
    channel: 'test',
    logger: dependencies.logger,
  })
  onTestFinished(listener.close)
  return { proxy, ...callbacks }
}

test.each(['disconnect', 'stall'] as const)(
  'receives notifications again after a %s',
  async (failure) => {
    const { proxy, onNotification, onReconnect } = await startProxiedListener()
    proxy[failure]()
    proxy.restore()
    await expect.poll(() => onReconnect).toHaveBeenCalled()

    await queryAsSystem(sql`notify test, 'payload'`)

    await expect.poll(() => onNotification).toHaveBeenCalledExactlyOnceWith('payload')
  },
)

test('keeps reconnecting after a failed attempt', async () => {
  const { proxy, onReconnect } = await startProxiedListener()
  logLines.length = 0
  proxy.disconnect()
  await expect.poll(() => logLines.join()).toContain('ECONNRESET')

  proxy.restore()

  await expect.poll(() => onReconnect).toHaveBeenCalledOnce()
})
