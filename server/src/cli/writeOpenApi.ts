import fs from 'node:fs/promises'
import path from 'node:path'

import { createOpenApiDocument } from '../http/openApi.ts'
import { routes } from '../routes.ts'

const outputPath = path.join(import.meta.dirname, '../../openapi.json')
await fs.writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`)
