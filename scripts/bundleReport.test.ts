import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { inspectBundle } from './bundleReport'

let exportDirectory

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-report-'))
})

afterEach(() => rmSync(exportDirectory, { recursive: true }))

function writeExport(sources) {
  const platformFiles = { bundle: 'index.hbc', assets: [{ path: 'assets/ab12', ext: 'ttf' }] }
  const files = {
    'metadata.json': JSON.stringify({
      fileMetadata: { ios: platformFiles, android: platformFiles },
    }),
    'assetmap.json': JSON.stringify({ ab12: { name: 'Inter', type: 'ttf', fileHashes: ['ab12'] } }),
    'index.hbc.map': JSON.stringify({ sources }),
    'index.hbc': Buffer.alloc(100),
    'assets/ab12': Buffer.alloc(30),
  }
  mkdirSync(path.join(exportDirectory, 'assets'))
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(exportDirectory, name), content)
  }
}

test('reports the bundle size and each asset under its original name', () => {
  writeExport(['/index.ts', '/src/App.tsx'])

  expect(inspectBundle(exportDirectory, 'ios')).toEqual({
    sizeBytes: 100,
    moduleCount: 2,
    assets: [{ fileName: 'Inter.ttf', sizeBytes: 30 }],
  })
})

test.each(['/dev/fakes/camera.tsx', '/server/dev/seed.ts'])(
  'fails on %s and names it',
  (source) => {
    writeExport(['/index.ts', source])

    expect(() => inspectBundle(exportDirectory, 'android')).toThrow(
      `The android bundle contains dev modules: ${source}`,
    )
  },
)

test("accepts a library's own dev directory", () => {
  writeExport(['/index.ts', '/node_modules/library/dev/index.js', '/src/devices/list.ts'])

  expect(inspectBundle(exportDirectory, 'ios').moduleCount).toBe(3)
})

test('fails when the source paths have an unknown format', () => {
  writeExport(['/project/index.ts', '/project/dev/index.tsx'])

  expect(() => inspectBundle(exportDirectory, 'ios')).toThrow('does not list /index.ts')
})
