import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { Card } from '@/components/Card'
import { TextField } from '@/components/TextField'
import { sendMessageBodyBodyMax, sendMessageBodySubjectMax } from '@/sdk/generated/schemas'
import { updateDraft } from '@/services/drafts/drafts'
import type { DraftErrors } from '@/services/drafts/validation'
import type { Draft } from '@/store/draftStore'

/** The share of a limit from which the character counter shows. */
const COUNTER_THRESHOLD = 0.8

type Props = { draft: Draft; errors: DraftErrors; failedSubmitCount: number }

function getCounterLimit(text: string, maxLength: number): number | undefined {
  return text.length >= maxLength * COUNTER_THRESHOLD ? maxLength : undefined
}

/** The subject and the note. Each keystroke is saved. */
export function TextFields({ draft, errors, failedSubmitCount }: Props): ReactNode {
  const { t } = useTranslation()
  const subjectRef = useRef<TextInput>(null)
  const bodyRef = useRef<TextInput>(null)

  // The focus scrolls a field into view, so it must not leave an error further up behind.
  const focusFirstError = useEffectEvent(() => {
    if (errors.connection || errors.attachments) return
    const inputRef = errors.subject ? subjectRef : bodyRef
    inputRef.current?.focus()
  })
  useEffect(() => {
    if (failedSubmitCount > 0) focusFirstError()
  }, [failedSubmitCount])

  return (
    <Card className="gap-3">
      <TextField
        ref={subjectRef}
        label={t('compose.subject')}
        value={draft.subject}
        error={errors.subject?.[0]}
        characterLimit={getCounterLimit(draft.subject, sendMessageBodySubjectMax)}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(subject) => updateDraft(draft.id, { subject })}
        onSubmitEditing={() => bodyRef.current?.focus()}
      />
      <TextField
        ref={bodyRef}
        label={t('compose.body')}
        value={draft.body}
        error={errors.body?.[0]}
        characterLimit={getCounterLimit(draft.body, sendMessageBodyBodyMax)}
        autoComplete="off"
        multiline
        onChangeText={(body) => updateDraft(draft.id, { body })}
      />
    </Card>
  )
}
