import type { Route } from '../../http/route.ts'

export const organizationEventRoutes: Route[] = []
