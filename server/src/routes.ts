import type { Route } from './http/route.ts'
import { accountRoutes } from './modules/account/routes.ts'
import { archiveExportRoutes } from './modules/archiveExport/routes.ts'
import { authRoutes } from './modules/auth/routes.ts'
import { connectionRoutes } from './modules/connections/routes.ts'
import { evidenceRoutes } from './modules/evidence/routes.ts'
import { feedbackRoutes } from './modules/feedback/routes.ts'
import { fileRoutes } from './modules/files/routes.ts'
import { folderRoutes } from './modules/folders/routes.ts'
import { healthRoutes } from './modules/health/routes.ts'
import { invitationPdfRoutes } from './modules/invitationPdfs/routes.ts'
import { invitationRoutes } from './modules/invitations/routes.ts'
import { legalRoutes } from './modules/legal/routes.ts'
import { linkPageRoutes } from './modules/linkPage/routes.ts'
import { messageRoutes } from './modules/messages/routes.ts'
import { organizationConnectionRoutes } from './modules/organizationConnections/routes.ts'
import { organizationEventRoutes } from './modules/organizationEvents/routes.ts'
import { organizationMessageRoutes } from './modules/organizationMessages/routes.ts'
import { organizationRoutes } from './modules/organizations/routes.ts'
import { profileRoutes } from './modules/profile/routes.ts'
import { pushRoutes } from './modules/push/routes.ts'
import { receiptRoutes } from './modules/receipts/routes.ts'
import { usageEventRoutes } from './modules/usageEvents/routes.ts'
import { webhookRoutes } from './modules/webhooks/routes.ts'

/** In the order in which the OpenAPI document lists them. */
export const routes: Route[] = [
  ...authRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...archiveExportRoutes,
  ...invitationRoutes,
  ...invitationPdfRoutes,
  ...connectionRoutes,
  ...organizationConnectionRoutes,
  ...organizationRoutes,
  ...fileRoutes,
  ...messageRoutes,
  ...organizationMessageRoutes,
  ...evidenceRoutes,
  ...folderRoutes,
  ...organizationEventRoutes,
  ...webhookRoutes,
  ...pushRoutes,
  ...feedbackRoutes,
  ...usageEventRoutes,
  ...receiptRoutes,
  ...legalRoutes,
  ...linkPageRoutes,
  ...healthRoutes,
]
