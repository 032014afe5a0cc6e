import { z } from 'zod'

import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import { FeedbackCategory } from '@/sdk/generated/client'
import { sendFeedbackBodyTextMax, sendFeedbackBodyTextMin } from '@/sdk/generated/schemas'

import { TextFieldSchema } from '../formFields'
import { enqueueMutations } from '../mutations/enqueueMutations'

export const FeedbackFormSchema = z.object({
  category: z.enum(FeedbackCategory),
  text: TextFieldSchema.min(sendFeedbackBodyTextMin, {
    error: () => i18n.t('feedback.tooShort', { count: sendFeedbackBodyTextMin }),
  }).max(sendFeedbackBodyTextMax, { error: () => i18n.t('feedback.tooLong') }),
})

export type FeedbackForm = z.infer<typeof FeedbackFormSchema>

export function sendFeedback(form: FeedbackForm): void {
  const { crypto, device } = getPlatform()
  const feedback = { ...form, id: crypto.createUuid(), appVersion: device.appVersion }
  enqueueMutations([{ type: 'sendFeedback', feedback }])
}
