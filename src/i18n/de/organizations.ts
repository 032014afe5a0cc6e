import type { organizations as english } from '../en/organizations'

export const organizations: typeof english = {}
