// OUTBOX_RUN_COUNT=1000 npx jest outbox.property runs more sequences; OUTBOX_SEED runs others.
import { URL as NodeUrl } from 'node:url'

import fc from 'fast-check'

import { draftStore } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { listOutboxItems } from '@/store/outboxStore'
import { getProfileStorage } from '@/store/profileStorage'

import { PROFILE_ID } from '../../../dev/testing/factories'
import { startSimulation, type Simulation } from '../../../dev/testing/outboxSimulation'
import { FAULTS } from '../../../dev/testing/outboxSimulation/faultyNetwork'
import { getDraftFileKey } from '../drafts/attachmentFiles'

const RUN_COUNT = Number(process.env.OUTBOX_RUN_COUNT ?? 150)
const SEED = Number(process.env.OUTBOX_SEED ?? 1)
const TIMEOUT_PER_RUN_MS = 2_000

const eventName = fc.oneof(
  fc.constantFrom('sendOneFile', 'sendThreeFiles', 'editAndSend', 'editAndClose'),
  fc.constantFrom(
    'sendDrafts',
    'retryFailedItems',
    'goOffline',
    'goOnline',
    'advance5Seconds',
    'advance2Minutes',
    'releaseDelayed',
    'startSync',
    'revokeSession',
    'expireUploads',
    'restartProcess',
  ),
)
const step = fc.record({
  eventName,
  /** The process dies after this many further writes. */
  crashWriteCount: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, fc.nat(14)),
  /** The next event follows after this many microtasks, or with null when the app is idle. */
  microtaskCount: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, fc.nat(600)),
})
const steps = fc.array(step, { minLength: 1, maxLength: 16, size: 'max' })
const faultPlan = fc.record({
  'POST /files': fc.array(fc.constantFrom(...FAULTS), { maxLength: 4 }),
  'POST /messages': fc.array(fc.constantFrom(...FAULTS), { maxLength: 8 }),
})

async function runMicrotasks(count: number) {
  for (let index = 0; index < count; index += 1) await Promise.resolve()
}

function expectNoMessageListedTwice() {
  const { messagesById } = useMailboxStore.getState()
  const duplicates = listOutboxItems().filter(
    ({ id, messageId }) => messagesById.has(messageId) || draftStore.getRecord(id),
  )
  expect(duplicates).toEqual([])
}

function expectEachDeliveredOnce({ server, member }: Simulation) {
  const deliveredSubjects = [...server.state.messages.values()].map(({ subject }) => subject)
  const writtenSubjects = member.writtenMessages.map(({ subject }) => subject)
  expect(deliveredSubjects.sort()).toEqual(writtenSubjects.sort())
  expect(listOutboxItems()).toEqual([])
}

/** The last version is the delivered one, or a draft that says an earlier one was delivered. */
function expectLastVersionsKept({ server, member, phone }: Simulation) {
  const decodeFiles = (files: (Uint8Array | undefined)[] = []) =>
    files.map((bytes) => new TextDecoder().decode(bytes))

  for (const { id, subject, body, files } of member.writtenMessages) {
    const draft = draftStore.getRecord(id)
    const message = [...server.state.messages.values()].find((each) => each.subject === subject)
    const keptFiles = draft
      ? draft.attachments.map((attachment) =>
          phone.platform.disk.files.get(`${PROFILE_ID}/${getDraftFileKey(attachment.id)}`),
        )
      : message?.attachments.map(({ fileId }) => server.state.files.get(fileId))

    expect(draft ?? message).toMatchObject(draft ? { body, deliveryState: 'delivered' } : { body })
    expect(decodeFiles(keptFiles)).toEqual(decodeFiles(files))
  }
}

async function expectNoOrphanedFiles() {
  const attachments = draftStore.listRecords().flatMap((draft) => draft.attachments)
  expect(await getProfileStorage().files.listFiles()).toHaveLength(attachments.length)
}

// msw parses each URL once per handler, which is most of the run time with Expo's URL polyfill.
beforeAll(() => void Object.defineProperty(globalThis, 'URL', { value: NodeUrl }))
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))
afterAll(() => jest.useRealTimers())

test(
  'loses no message and delivers none twice, whatever fails and whenever',
  async () => {
    const property = fc.asyncProperty(steps, faultPlan, async (sequence, plan) => {
      const simulation = await startSimulation(plan)

      for (const { eventName, crashWriteCount, microtaskCount } of sequence) {
        if (crashWriteCount !== null) simulation.phone.crashAfterWrites(crashWriteCount)
        await simulation.events[eventName]()
        await (microtaskCount === null ? simulation.waitUntilIdle() : runMicrotasks(microtaskCount))
        await simulation.reopenApp()
        expectNoMessageListedTwice()
      }
      await simulation.runToCompletion()

      expectEachDeliveredOnce(simulation)
      expectLastVersionsKept(simulation)
      await expectNoOrphanedFiles()
    })

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED })
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
)
