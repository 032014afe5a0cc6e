import type { message as english } from '../en/message'

export const message: typeof english = {}
