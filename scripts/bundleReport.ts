import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

export type BundlePlatform = 'ios' | 'android'

export type BundleReport = {
  sizeBytes: number
  moduleCount: number
  assets: { fileName: string; sizeBytes: number }[]
}

// A source map's paths are relative to the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts'
const DEV_SOURCE_PATTERN = /^\/(server\/)?dev\//

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
})
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
})
const assetMapSchema = z.record(
  z.string(),
  z.object({ name: z.string(), type: z.string(), fileHashes: z.array(z.string()) }),
)
const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')))
}

function assertReleaseSources(sources: string[], platform: BundlePlatform): void {
  // With another path format the pattern below would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`)
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source))
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev modules: ${devSources.join(', ')}`)
  }
}

/** An exported asset is named by its hash; assetmap.json has its original name. */
function describeAssets(exportDirectory: string, assetPaths: string[]): BundleReport['assets'] {
  const assetMap = readJson(path.join(exportDirectory, 'assetmap.json'), assetMapSchema)
  const fileNamesByHash = new Map(
    Object.values(assetMap).flatMap(({ name, type, fileHashes }) =>
      fileHashes.map((hash) => [hash, `${name}.${type}`] as const),
    ),
  )
  return [...new Set(assetPaths)].map((assetPath) => ({
    fileName: fileNamesByHash.get(path.basename(assetPath)) ?? assetPath,
    sizeBytes: statSync(path.join(exportDirectory, assetPath)).size,
  }))
}

/** Describes one bundle of an `expo export` directory. Throws if it contains a dev module. */
export function inspectBundle(exportDirectory: string, platform: BundlePlatform): BundleReport {
  const metadata = readJson(path.join(exportDirectory, 'metadata.json'), metadataSchema)
  const { bundle, assets } = metadata.fileMetadata[platform]
  const bundlePath = path.join(exportDirectory, bundle)
  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema)
  assertReleaseSources(sources, platform)

  const assetPaths = assets.map((asset) => asset.path)
  return {
    sizeBytes: statSync(bundlePath).size,
    moduleCount: sources.length,
    assets: describeAssets(exportDirectory, assetPaths),
  }
}
