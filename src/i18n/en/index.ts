import { archive } from './archive'
import { archiveExport } from './archiveExport'
import { auth } from './auth'
import { common } from './common'
import { compose } from './compose'
import { errors } from './errors'
import { feedback } from './feedback'
import { inbox } from './inbox'
import { legal } from './legal'
import { lock } from './lock'
import { message } from './message'
import { navigation } from './navigation'
import { notifications } from './notifications'
import { onboarding } from './onboarding'
import { organizations } from './organizations'
import { outbox } from './outbox'
import { proof } from './proof'
import { scan } from './scan'
import { security } from './security'
import { settings } from './settings'
import { viewer } from './viewer'

export const en = {
  archive,
  archiveExport,
  auth,
  common,
  compose,
  errors,
  feedback,
  inbox,
  legal,
  lock,
  message,
  navigation,
  notifications,
  onboarding,
  organizations,
  outbox,
  proof,
  scan,
  security,
  settings,
  viewer,
}
