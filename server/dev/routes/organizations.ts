import { Router, type Request } from 'express'

import { IdParamsSchema } from '../../src/http/fields.ts'
import { parseInput } from '../../src/http/validation.ts'
import type { Organization } from '../../src/modules/organizations/schemas.ts'
import { postInboundMessage, readReplies } from '../messages.ts'
import { createDevOrganization, getOrganization, inviteMember } from '../organizations.ts'
import type { DevContext } from './context.ts'
import { InboundMessageSchema, NewOrganizationSchema, RecipientSchema } from './schemas.ts'

/** Routes that act as an organization. */
export function createOrganizationRouter({ dependencies, organizations }: DevContext): Router {
  const router = Router()

  function getRequestedOrganization(request: Request): Promise<Organization> {
    return getOrganization(dependencies, parseInput(IdParamsSchema, request.params).id)
  }

  router.get('/organizations', (_request, response) => {
    response.json({ organizations: Object.values(organizations) })
  })

  router.post('/organizations', async (request, response) => {
    const options = parseInput(NewOrganizationSchema, request.body)
    response.json(await createDevOrganization(dependencies, options))
  })

  router.post('/organizations/:id/invitations', async (request, response) => {
    const { id } = await getRequestedOrganization(request)
    response.json(await inviteMember(dependencies, id))
  })

  router.post('/organizations/:id/messages', async (request, response) => {
    const organization = await getRequestedOrganization(request)
    const message = parseInput(InboundMessageSchema, request.body)
    response.json(await postInboundMessage(dependencies, organization, message))
  })

  router.post('/organizations/:id/read-replies', async (request, response) => {
    const { id } = await getRequestedOrganization(request)
    const { profileId } = parseInput(RecipientSchema, request.body)
    response.json({ messages: await readReplies(dependencies, id, profileId) })
  })

  return router
}
