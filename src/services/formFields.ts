import { z } from 'zod'

import { i18n } from '@/i18n'

/** Typed text, trimmed. The server cannot store NUL, which pasted text can contain. */
export const TextFieldSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), { error: () => i18n.t('errors.invalidCharacter') })
