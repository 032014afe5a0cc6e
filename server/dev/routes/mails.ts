import { Router } from 'express'

import { parseInput } from '../../src/http/validation.ts'
import type { DevContext } from './context.ts'
import { MailQuerySchema } from './schemas.ts'

const MAX_MAIL_COUNT = 50
const CODE_LINE = /^\d{6}$/m

export function createMailRouter({ mailer }: DevContext): Router {
  return Router().get('/mails', (request, response) => {
    const { to } = parseInput(MailQuerySchema, request.query)
    const mails = mailer.sentMails
      .map((mail, id) => ({ id, ...mail, code: CODE_LINE.exec(mail.text)?.[0] ?? null }))
      .filter((mail) => !to || mail.to.toLowerCase() === to)
    response.json({ mails: mails.slice(-MAX_MAIL_COUNT).reverse() })
  })
}
