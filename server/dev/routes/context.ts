import type { Dependencies } from '../../src/dependencies.ts'
import type { FakeMailer } from '../fakeMailer.ts'
import type { DemoOrganizations } from '../organizations.ts'

export type DevContext = {
  dependencies: Dependencies
  mailer: FakeMailer
  organizations: DemoOrganizations
  /** Returns the demo member's profile id. */
  ensureDemoMember: () => Promise<string>
}
