import { randomBytes } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Language } from '../../src/i18n'
import { DATABASE_URL, queryDatabase } from './database'
import { devClient } from './http'
import { createMemberClient } from './member'
import { createOrganizationClient } from './organization'

export type Backend = ReturnType<typeof createBackend>

export type MemberOptions = {
  email?: string
  displayName?: string
  isOnboarded?: boolean
  pushEnabled?: boolean
  mailbox?: 'demo'
  bulkMessageCount?: number
}

type OrganizationOptions = {
  template?: 'havelwerk' | 'nordlicht' | 'tsv' | 'stadtwerke'
  name?: string
  hasLogo?: boolean
}
type Mail = { id: number; to: string; subject: string; text: string; code: string | null }

export function createEmailAddress(): string {
  return `erika.${randomBytes(4).toString('hex')}@example.org`
}

/** Returns the mails to `email`, newest first. */
async function listMails(email: string): Promise<Mail[]> {
  const { mails } = await devClient.request('GET', `/dev/mails?to=${encodeURIComponent(email)}`)
  return mails
}

/** Sets up and inspects the server's state. New members get `language` as their locale. */
export function createBackend(language: Language) {
  const lastMailIdsByEmail = new Map<string, number>()

  return {
    listMails,

    async createMember(options: MemberOptions = {}) {
      return createMemberClient(
        await devClient.request('POST', '/dev/members', { locale: language, ...options }),
      )
    },

    async createOrganization(options: OrganizationOptions = {}) {
      return createOrganizationClient(
        await devClient.request('POST', '/dev/organizations', options),
      )
    },

    /** Waits for a code that is newer than the one it last returned for `email`. */
    async getMailedCode(email: string): Promise<string> {
      let mailedCode = ''
      await expect(async () => {
        const lastMailId = lastMailIdsByEmail.get(email) ?? -1
        const mail = (await listMails(email)).find(({ id, code }) => code && id > lastMailId)
        if (!mail?.code) throw new Error(`No new code was mailed to ${email}`)
        lastMailIdsByEmail.set(email, mail.id)
        mailedCode = mail.code
      }).toPass()
      return mailedCode
    },

    querySql: (text: string, values?: unknown[]) => queryDatabase(DATABASE_URL, text, values),
  }
}
