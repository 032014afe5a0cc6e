import type { TestFile } from '../support/files'
import type { MessageOptions } from '../support/member'
import type { SceneContext } from '../support/scene'
import { getHeading } from './controls'
import { signInLinked } from './linking'

/** Signs in a linked member and delivers one message, which stays unread. */
export async function receiveMessage(
  context: SceneContext,
  { organizationName, ...options }: MessageOptions & { organizationName?: string } = {},
) {
  const parties = await signInLinked(context, organizationName)
  const message = await parties.organization.postMessage(parties.member, options)
  await context.app.sync()
  return { ...parties, message }
}

export async function openMessage(context: SceneContext, { id, subject }) {
  await context.app.openScreen('Message', { messageId: id })
  await getHeading(context, subject).waitFor()
}

export function openFirstAttachment({ app }: SceneContext, { id, attachments }) {
  return app.openScreen('AttachmentViewer', { messageId: id, attachmentId: attachments[0].id })
}

export async function receiveAndOpenFile(context: SceneContext, file: TestFile) {
  const { message } = await receiveMessage(context, { files: [file] })
  await openFirstAttachment(context, message)
}

export function getPdfPage({ page }: Pick<SceneContext, 'page'>, pageNumber = 1) {
  return page.getByTestId(`pdf-page-${pageNumber}`).locator('canvas')
}

export async function findDemoMessage({ app }: SceneContext, subjectPart: string) {
  const member = await app.openDemoMailbox()
  return member.findMessage(subjectPart)
}
