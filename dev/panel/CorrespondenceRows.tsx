import { type ReactElement, useState } from 'react'

import type { Connection } from '@/sdk/generated/client'

import { ActionRow } from './ActionRow'
import { callDevRoute } from './devApi'
import { TextRow } from './TextRow'

const MAX_SUBJECT_LENGTH = 150

type Reply = { subject: string; attachments: { fileName: string }[] }

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,/, ''))
    reader.onerror = () => reject(new Error(`Cannot read ${file.name}`))
    reader.readAsDataURL(file)
  })
}

function describeReply({ subject, attachments }: Reply): string {
  return `${subject} (${attachments.map(({ fileName }) => fileName).join(', ')})`
}

/** Posts a message to the connection's member, and reads that member's replies. */
export function CorrespondenceRows({ connection }: { connection: Connection }): ReactElement {
  const { organizationId, profileId } = connection
  const [subject, setSubject] = useState('Ihre Unterlagen')
  const [file, setFile] = useState<File>()
  const [replyDueOn, setReplyDueOn] = useState('')

  async function postMessage(): Promise<string> {
    await callDevRoute('POST', `/organizations/${organizationId}/messages`, {
      profileId,
      subject,
      replyDueOn: replyDueOn || undefined,
      file: file && { fileName: file.name, base64: await readBase64(file) },
    })
    return `Delivered at ${new Date().toLocaleTimeString()}`
  }

  async function readReplies(): Promise<string> {
    const path = `/organizations/${organizationId}/read-replies`
    const { messages } = await callDevRoute<{ messages: Reply[] }>('POST', path, { profileId })
    if (messages.length === 0) return 'No unread replies'
    return `Read: ${messages.map(describeReply).join('; ')}`
  }

  return (
    <>
      <div className="panel-form">
        <TextRow
          label="Subject of a new letter"
          value={subject}
          maxLength={MAX_SUBJECT_LENGTH}
          onChange={setSubject}
        />
        <label className="panel-row">
          File (optional)
          <input
            className="panel-field"
            type="file"
            accept=".pdf,.jpg,.jpeg,.png"
            onChange={(event) => setFile(event.target.files?.[0])}
          />
        </label>
        <label className="panel-row">
          Reply by (optional)
          <input
            className="panel-input panel-field"
            type="date"
            value={replyDueOn}
            onChange={(event) => setReplyDueOn(event.target.value)}
          />
        </label>
        <ActionRow
          label="Letter"
          hint={file ? `Attaches ${file.name}` : 'Attaches a generated PDF'}
          buttonLabel="Post letter"
          isDisabled={subject.trim() === ''}
          onClick={postMessage}
        />
      </div>
      <ActionRow
        label="Replies"
        hint="Opens what the member has sent"
        buttonLabel="Read replies"
        onClick={readReplies}
      />
    </>
  )
}
