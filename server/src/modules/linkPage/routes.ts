import { getRequestLocale } from '../../http/requestLocale.ts'
import { definePublicRoute, type Route } from '../../http/route.ts'
import { LINK_PAGE_CONTENT_SECURITY_POLICY, renderLinkPage } from './page.ts'

export const linkPageRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getLinkPage',
    method: 'get',
    path: '/link',
    summary: "Get the page that an invitation's QR code opens in a browser",
    description: "The code is the URL's fragment, so it never reaches the server.",
    responseMediaTypes: ['text/html'],
    handle: ({ request, response }) => {
      response
        .set('Content-Security-Policy', LINK_PAGE_CONTENT_SECURITY_POLICY)
        .vary('Accept-Language')
        .send(renderLinkPage(getRequestLocale(request)))
    },
  }),
]
