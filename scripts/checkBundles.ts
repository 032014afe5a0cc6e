// Exports the iOS and Android release bundles, prints what they ship, and fails on a dev module.

import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { type BundlePlatform, type BundleReport, inspectBundle } from './bundleReport'

const PLATFORMS: BundlePlatform[] = ['ios', 'android']
/** The Hermes compiler is not published for Linux on Arm. */
const SUPPORTS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64')

function exportBundles(outputDirectory: string): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(SUPPORTS_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
    '--dump-assetmap',
  ]
  execFileSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function formatRow(sizeBytes: number, label: string): string {
  const kilobytes = Math.ceil(sizeBytes / 1024).toLocaleString('en')
  return `${kilobytes.padStart(8)} KB  ${label}`
}

function printReport(platform: BundlePlatform, report: BundleReport): void {
  const format = SUPPORTS_BYTECODE ? 'Hermes bytecode' : 'JavaScript'
  console.log(`${platform}: ${report.moduleCount} modules, none from dev/`)
  console.log(formatRow(report.sizeBytes, format))
  for (const asset of report.assets) console.log(formatRow(asset.sizeBytes, asset.fileName))
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'siegelpost-bundles-'))
try {
  exportBundles(outputDirectory)
  for (const platform of PLATFORMS) printReport(platform, inspectBundle(outputDirectory, platform))
} finally {
  rmSync(outputDirectory, { recursive: true, force: true })
}
