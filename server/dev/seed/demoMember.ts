import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'

import type { Dependencies } from '../../src/dependencies.ts'
import { deleteAccount } from '../../src/modules/account/deletion.ts'
import { findAuthUser } from '../../src/modules/auth/authUsers.ts'
import { toMemberCaller } from '../callers.ts'
import { createMember } from '../members.ts'
import type { DemoOrganizations } from '../organizations.ts'
import { seedDemoMailbox } from './demoMailbox.ts'

export const DEMO_EMAIL = 'erika@example.org'

/** Returns a function that yields the demo member's profile id, after seeding it if necessary. */
export function createDemoMemberProvider(
  dependencies: Dependencies,
  organizations: DemoOrganizations,
  dataDirectory: string,
): () => Promise<string> {
  // The marker is written last and lies beside the files, so it is missing after an interrupted
  // seed, and in a clone that has the database but not the files.
  const getMarkerPath = (profileId: string): string =>
    path.join(dataDirectory, `seeded-${profileId}`)

  async function ensureDemoMember(): Promise<string> {
    const user = await findAuthUser(dependencies, { email: DEMO_EMAIL })
    if (user && existsSync(getMarkerPath(user.profileId))) return user.profileId
    if (user) await deleteAccount(dependencies, toMemberCaller(user.profileId))

    const profileId = await createMember(dependencies, { email: DEMO_EMAIL, pushEnabled: true })
    await seedDemoMailbox(dependencies, organizations, profileId)
    await fs.writeFile(getMarkerPath(profileId), '')
    return profileId
  }

  let pendingResult: Promise<string> | undefined
  return () => {
    pendingResult ??= ensureDemoMember().finally(() => (pendingResult = undefined))
    return pendingResult
  }
}
