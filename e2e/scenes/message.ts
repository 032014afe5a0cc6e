import { clickButton, openDialog, waitForText } from '../steps/controls'
import { LONG_ORGANIZATION_NAME } from '../steps/linking'
import { findDemoMessage, openMessage, receiveMessage } from '../steps/reading'
import { createPdfFile } from '../support/files'
import type { Scene, SceneContext } from '../support/scene'

async function openDemoMessage(context: SceneContext, subjectPart = 'Beitragsanpassung') {
  await openMessage(context, await findDemoMessage(context, subjectPart))
}

async function openUnknownMessage({ app }: SceneContext) {
  await app.openScreen('Message', { messageId: crypto.randomUUID() })
}

export const messageScenes: Scene[] = [
  { name: 'received', open: openDemoMessage },
  { name: 'sent-revoked', open: (context) => openDemoMessage(context, 'Kündigung Stromvertrag') },
  {
    name: 'answered',
    async open(context) {
      const { member, message } = await receiveMessage(context, { subject: 'Bankverbindung' })
      const { id: inReplyToId, connectionId } = message
      await member.sendMessage({ connectionId, inReplyToId, subject: 'Re: Bankverbindung' })
      await context.app.sync()
      await openMessage(context, message)
    },
  },
  {
    name: 'long',
    async open(context) {
      const { message } = await receiveMessage(context, {
        organizationName: LONG_ORGANIZATION_NAME,
        subject: 'Nebenkostenjahr'.repeat(10),
        body: 'Şahin Łukasz <b>100 %</b>',
        files: [await createPdfFile({ fileName: `${'Abrechnung'.repeat(25)}.pdf` })],
      })
      await openMessage(context, message)
    },
  },
  {
    name: 'offline',
    async open(context) {
      await openDemoMessage(context)
      await context.app.goOffline()
      await waitForText(context, context.t('viewer.notDownloaded'))
    },
  },
  {
    name: 'downloading',
    async open(context) {
      await context.app.holdRoute('GET /files/*')
      await openDemoMessage(context)
      await clickButton(context, context.t('common.moreActions'))
      await clickButton(context, context.t('message.download'))
      await waitForText(context, context.t('viewer.downloading'))
    },
  },
  {
    name: 'actions',
    async open(context) {
      await openDemoMessage(context)
      await openDialog(context, context.t('common.moreActions'))
    },
  },
  {
    name: 'share',
    async open(context) {
      await openDemoMessage(context)
      await openDialog(context, context.t('common.share'))
    },
  },
  {
    name: 'deleted',
    async open(context) {
      await context.app.signInAsNewMember()
      await openUnknownMessage(context)
      await waitForText(context, context.t('message.deletedTitle'))
    },
  },
  {
    name: 'not-synced',
    async open(context) {
      await context.app.signInAsNewMember()
      await context.app.goOffline()
      await openUnknownMessage(context)
      await waitForText(context, context.t('message.notSyncedTitle'))
    },
  },
]
