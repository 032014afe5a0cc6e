import { Router, type Request } from 'express'

import type { MemberCaller } from '../../src/db/database.ts'
import { IdParamsSchema } from '../../src/http/fields.ts'
import { parseInput } from '../../src/http/validation.ts'
import { deleteSessions } from '../../src/modules/auth/sessions.ts'
import { redeemInvitation } from '../../src/modules/connections/linking.ts'
import { toMemberCaller } from '../callers.ts'
import {
  assertMemberExists,
  createMember,
  restoreDevPin,
  setMemberLocale,
  signInMember,
} from '../members.ts'
import { replyToMessage } from '../messages.ts'
import { seedBulkMailbox } from '../seed/bulkMailbox.ts'
import { seedDemoMailbox } from '../seed/demoMailbox.ts'
import type { DevContext } from './context.ts'
import { DemoSessionSchema, NewMemberSchema, RedemptionSchema, ReplySchema } from './schemas.ts'

/** Routes that act as a member. */
export function createMemberRouter({
  dependencies,
  organizations,
  ensureDemoMember,
}: DevContext): Router {
  const router = Router()

  async function getCaller(request: Request): Promise<MemberCaller> {
    const { id } = parseInput(IdParamsSchema, request.params)
    await assertMemberExists(dependencies, id)
    return toMemberCaller(id)
  }

  router.post('/demo-session', async (request, response) => {
    const { locale } = parseInput(DemoSessionSchema, request.body)
    const profileId = await ensureDemoMember()
    await restoreDevPin(dependencies, profileId)
    if (locale) await setMemberLocale(dependencies, profileId, locale)
    response.json(await signInMember(dependencies, profileId))
  })

  router.post('/members', async (request, response) => {
    const { mailbox, bulkMessageCount, ...member } = parseInput(NewMemberSchema, request.body)
    // A bulk mailbox can take longer than the server's inactivity timeout.
    request.setTimeout(0)
    const profileId = await createMember(dependencies, member)
    if (mailbox) await seedDemoMailbox(dependencies, organizations, profileId)
    if (bulkMessageCount)
      await seedBulkMailbox(dependencies, organizations, profileId, bulkMessageCount)
    response.json(await signInMember(dependencies, profileId))
  })

  router.post('/members/:id/connections', async (request, response) => {
    const { code } = parseInput(RedemptionSchema, request.body)
    response.json(await redeemInvitation(dependencies, await getCaller(request), code))
  })

  router.post('/members/:id/replies', async (request, response) => {
    const reply = parseInput(ReplySchema, request.body)
    response.json(await replyToMessage(dependencies, await getCaller(request), reply))
  })

  router.delete('/members/:id/sessions', async (request, response) => {
    const { profileId } = await getCaller(request)
    await dependencies.database.runAsSystem((transaction) => deleteSessions(transaction, profileId))
    response.status(204).end()
  })

  return router
}
