import type { Platform } from '@/platform'
import { startApp, stopApp } from '@/services/startup'

import { createFakePlatform } from '../../fakes'
import { createMemoryDisk, type FakeDisk, type Table } from '../../fakes/disk'

/** The writes that the Outbox depends on. */
const CRASH_KEY_PATTERN = /unsent\.|cache\.message\./

function copyTable<Value>(table: Table<Value>) {
  return new Map([...table.keys()].map((key) => [key, table.get(key) as Value]))
}

function copyDisk(disk: FakeDisk): FakeDisk {
  return {
    ...disk,
    secrets: copyTable(disk.secrets),
    keyValues: copyTable(disk.keyValues),
    files: copyTable(disk.files),
  }
}

function observeWrites<Value>(
  table: Table<Value>,
  onBeforeWrite: (key: string) => void,
): Table<Value> {
  return {
    get: (key) => table.get(key),
    keys: () => table.keys(),
    set: (key, value) => {
      onBeforeWrite(key)
      table.set(key, value)
    },
    delete: (key) => {
      onBeforeWrite(key)
      table.delete(key)
    },
  }
}

/**
 * Starts the app on a phone whose process can die before any write. The dead process runs on until
 * `restartProcess`, but reaches neither the network nor the disk that the next process reads.
 */
export async function startCrashingPhone(fetch: Platform['fetch']) {
  let remainingWriteCount = Infinity
  let diskAtCrash: FakeDisk | null = null

  function createPlatform(disk: FakeDisk) {
    function countWrite(key: string) {
      if (phone.platform !== platform || !CRASH_KEY_PATTERN.test(key)) return
      if (remainingWriteCount === 0) diskAtCrash ??= copyDisk(disk)
      remainingWriteCount -= 1
    }
    const platform = createFakePlatform({
      fetch: async (url, init) => {
        if (diskAtCrash || phone.platform !== platform) throw new Error('The process has ended')
        return fetch(url, init)
      },
      disk: {
        ...disk,
        keyValues: observeWrites(disk.keyValues, countWrite),
        files: observeWrites(disk.files, countWrite),
      },
    })
    return platform
  }

  const phone = {
    platform: createPlatform(createMemoryDisk()),
    hasCrashed: () => diskAtCrash !== null,
    crashAfterWrites: (writeCount: number) => void (remainingWriteCount = writeCount),
    async restartProcess({ isConnected }: { isConnected: boolean }) {
      const disk = diskAtCrash ?? copyDisk(phone.platform.disk)
      stopApp()
      diskAtCrash = null
      phone.platform = createPlatform(disk)
      phone.platform.controls.setConnected(isConnected)
      await startApp(phone.platform)
    },
  }
  stopApp()
  await startApp(phone.platform)
  return phone
}
