import { sendMessage } from '../steps/compose'
import { clickButton, getButton, waitForText } from '../steps/controls'
import {
  LONG_ORGANIZATION_NAME,
  openOrganizationsTab,
  signInLinked,
  submitCode,
} from '../steps/linking'
import type { Scene, SceneContext } from '../support/scene'

const UNKNOWN_CODE = 'K7M4P9XW2HQD'

async function openOrganization(context: SceneContext, status: 'active' | 'revoked') {
  await openOrganizationsTab(context)
  await getButton(context, new RegExp(`, ${context.t(`organizations.statuses.${status}`)},`))
    .first()
    .click()
  await getButton(context, context.t('common.back')).waitFor()
}

async function openLinkScreen({ app }: SceneContext, code?: string) {
  await app.signInAsNewMember()
  await app.openScreen('LinkOrganization', { code })
}

async function openConfirmation(context: SceneContext) {
  const organization = await context.backend.createOrganization({ template: 'nordlicht' })
  await openLinkScreen(context, (await organization.createInvitation()).code)
  await getButton(context, context.t('organizations.connect')).waitFor()
}

async function openQrScanner(context: SceneContext) {
  await openLinkScreen(context)
  await clickButton(context, context.t('organizations.scanCode'))
}

export const organizationScenes: Scene[] = [
  {
    name: 'list',
    async open(context) {
      await context.app.openDemoMailbox()
      await openOrganizationsTab(context)
      await waitForText(context, context.t('organizations.revokedSection'))
    },
  },
  {
    name: 'list-empty',
    async open(context) {
      await context.app.signInAsNewMember()
      await openOrganizationsTab(context)
      await waitForText(context, context.t('organizations.emptyTitle'))
    },
  },
  {
    name: 'list-long-offline',
    async open(context) {
      await signInLinked(context, LONG_ORGANIZATION_NAME)
      await context.app.goOffline()
      await openOrganizationsTab(context)
      await getButton(context, new RegExp(LONG_ORGANIZATION_NAME)).waitFor()
    },
  },
  {
    name: 'detail-active',
    async open(context) {
      await context.app.openDemoMailbox()
      await openOrganization(context, 'active')
    },
  },
  {
    name: 'detail-revoked',
    async open(context) {
      await context.app.openDemoMailbox()
      await openOrganization(context, 'revoked')
    },
  },
  {
    name: 'detail-long-empty',
    async open(context) {
      await signInLinked(context, LONG_ORGANIZATION_NAME)
      await openOrganization(context, 'active')
    },
  },
  {
    name: 'detail-revoke-dialog',
    async open(context) {
      await signInLinked(context)
      await context.app.goOffline()
      await sendMessage(context)
      await openOrganization(context, 'active')
      await clickButton(context, context.t('organizations.revoke'))
      await waitForText(context, context.t('organizations.revokeUnsent', { count: 1 }))
    },
  },
  {
    name: 'link-entry',
    async open(context) {
      await openLinkScreen(context)
      await waitForText(context, context.t('organizations.codeHint'))
    },
  },
  {
    name: 'link-entry-invalid',
    async open(context) {
      await openLinkScreen(context)
      await submitCode(context, UNKNOWN_CODE)
      await waitForText(context, context.t('organizations.failures.invalidInvitation.title'))
    },
  },
  {
    name: 'link-checking',
    async open(context) {
      await context.app.holdRoute('POST /invitations/preview')
      await openLinkScreen(context, UNKNOWN_CODE)
      await waitForText(context, context.t('organizations.checkingCode'))
    },
  },
  { name: 'link-confirmation', open: openConfirmation },
  {
    name: 'link-invalid',
    async open(context) {
      await openLinkScreen(context, UNKNOWN_CODE)
      await getButton(context, context.t('organizations.enterAnotherCode')).waitFor()
    },
  },
  {
    name: 'link-already-linked',
    async open(context) {
      await context.app.failRoute('POST /invitations/preview', {
        status: 409,
        code: 'already_linked',
      })
      await openLinkScreen(context, UNKNOWN_CODE)
      await waitForText(context, context.t('organizations.failures.alreadyLinked.title'))
    },
  },
  {
    name: 'link-rate-limited',
    async open(context) {
      await context.app.failRoute('POST /invitations/preview', {
        status: 429,
        code: 'rate_limited',
      })
      await openLinkScreen(context, UNKNOWN_CODE)
      await waitForText(context, context.t('organizations.failures.rateLimited.title'))
    },
  },
  {
    name: 'link-offline',
    async open(context) {
      await openConfirmation(context)
      await context.app.goOffline()
      await clickButton(context, context.t('organizations.connect'))
      await getButton(context, context.t('common.retry')).waitFor()
    },
  },
  {
    name: 'qr-other-code',
    async open(context) {
      await openQrScanner(context)
      await context.app.callControl('setQrText', 'https://example.org/menu')
      await waitForText(context, context.t('organizations.notAnInvitation'))
    },
  },
  {
    name: 'qr-permission-declined',
    async open(context) {
      await context.app.callControl('setPermissionAnswer', 'undetermined')
      await openQrScanner(context)
      await getButton(context, context.t('scan.allowCamera')).waitFor()
    },
  },
]
