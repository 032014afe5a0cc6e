import { PDFDocument } from 'pdf-lib/cjs'

import type { Attachment, Message } from '@/sdk/generated/client'

import { createAttachment, createConnection, createMessage } from './factories'
import { startSignedIn } from './session'

/** Signs in to a mailbox with one unread message, whose attachment is a PDF of two pages. */
export async function startWithAttachment({
  fileName = 'Brief.pdf',
  ...messageFields
}: Partial<Message & Pick<Attachment, 'fileName'>> = {}) {
  const pdf = await PDFDocument.create()
  pdf.addPage()
  pdf.addPage()
  const bytes = await pdf.save()
  const attachment = createAttachment(bytes, { fileName })
  const connection = createConnection()
  const message = createMessage(connection, { attachments: [attachment], ...messageFields })

  const app = await startSignedIn({ connections: [connection], messages: [message] })
  app.server.state.files.set(attachment.fileId, bytes)
  return { ...app, connection, message, attachment, bytes }
}
