import type { ProfileChanges } from '@/store/mutationStore'

import type { ProfileForm } from '../formFields'
import { enqueueMutations } from '../mutations/enqueueMutations'

export function updateProfile(changes: ProfileChanges): void {
  enqueueMutations([{ type: 'updateProfile', changes }])
}

/** Saves only the edited fields, so that another device's edit of the other field stays. */
export function saveProfileForm(form: ProfileForm, initialForm: ProfileForm): void {
  const changes: ProfileChanges = {}
  if (form.displayName !== initialForm.displayName) changes.displayName = form.displayName
  if (form.contactEmail !== initialForm.contactEmail) changes.contactEmail = form.contactEmail
  if (Object.keys(changes).length > 0) updateProfile(changes)
}
