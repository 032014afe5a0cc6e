import { startApiServer } from './apiServer'
import { buildPreview, startPreviewServer } from './previewServer'

/** Starts the API and the preview, unless `API_URL` and `PREVIEW_URL` name running ones. */
export default async function startServers() {
  if (process.env.API_URL && process.env.PREVIEW_URL) return

  const apiServer = await startApiServer()
  try {
    await Promise.all([apiServer.ready, buildPreview()])
  } catch (error) {
    await apiServer.close()
    throw error
  }
  const previewServer = await startPreviewServer()

  // The workers inherit this environment.
  process.env.API_URL = apiServer.url
  process.env.DATABASE_URL = apiServer.databaseUrl
  process.env.PREVIEW_URL = previewServer.url
  return () => Promise.all([previewServer.close(), apiServer.close()])
}
