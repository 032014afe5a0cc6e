import compression from 'compression'
import express, { type Express } from 'express'
import helmet from 'helmet'
import swaggerUi from 'swagger-ui-express'

import { ApiError } from './http/apiError.ts'
import { createErrorHandler } from './http/errorHandler.ts'
import { createOpenApiDocument } from './http/openApi.ts'
import { createRequestLog } from './http/requestLog.ts'
import type { HttpDependencies } from './http/route.ts'
import { routes } from './routes.ts'

/** Below this size, compressing costs the server more than the transfer costs the phone. */
const COMPRESSION_THRESHOLD = '64kb'

export function createApp(dependencies: HttpDependencies): Express {
  const app = express()
  app.set('trust proxy', dependencies.settings.trustProxyHopCount)
  app.set('etag', false)
  app.set('case sensitive routing', true)

  app.use(createRequestLog(dependencies.logger))
  // TLS ends at the proxy, and a development server is plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }))
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store')
    next()
  })
  app.get('/messages', compression({ threshold: COMPRESSION_THRESHOLD }))

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      response.locals.route = route
      return route.serve(dependencies, request, response)
    })
  }

  const openApiDocument = createOpenApiDocument(routes)
  app.get('/openapi.json', (_request, response) => void response.json(openApiDocument))
  // Swagger UI's default validator badge would send the document's URL to swagger.io.
  const swaggerOptions = { validatorUrl: null }
  app.use('/docs', swaggerUi.serve)
  app.get(
    '/docs',
    swaggerUi.setup(openApiDocument, { swaggerOptions, customSiteTitle: 'Siegelpost API' }),
  )

  app.use(() => {
    throw new ApiError('not_found', { detail: 'No route matches the method and path.' })
  })
  app.use(createErrorHandler(dependencies.logger))
  return app
}
