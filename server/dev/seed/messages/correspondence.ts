import type { Block } from '../documents/blocks.ts'
import type { TemplateName } from '../organizationTemplates.ts'

export const FOLDER_NAMES = ['Gehalt', 'Steuer', 'Versicherungen', 'Wohnung'] as const

/** A PDF, whose title defaults to the message's subject, or a file with its own renderer. */
export type DemoFile =
  { fileName: string; title?: string; blocks: Block[] } | { fileName: string; render: () => Buffer }

export type DemoMessage = {
  deliveredAt: Date
  subject: string
  body: string
  files: DemoFile[]
  folderName?: (typeof FOLDER_NAMES)[number]
  replyDueOn?: string
  isOutbound?: boolean
  isUnread?: boolean
  /** Answers the preceding message of the list. */
  isReply?: boolean
}

/** The messages between the demo member and one organization. */
export type Correspondence = {
  template: TemplateName
  connectedAt: Date
  isRevoked?: boolean
  messages: DemoMessage[]
}

export const GREETING = 'Guten Tag Frau Mustermann,'

export function formatBody(...paragraphs: string[]): string {
  return [GREETING, ...paragraphs].join('\n\n')
}

export function formatClosing(signature: string): string {
  return `Mit freundlichen Grüßen\n${signature}`
}

/** Returns a document from the member, with greeting and closing around `blocks`. */
export function createMemberDocument(fileName: string, ...blocks: Block[]): DemoFile {
  return {
    fileName,
    blocks: ['Sehr geehrte Damen und Herren,', ...blocks, formatClosing('Erika Mustermann')],
  }
}
