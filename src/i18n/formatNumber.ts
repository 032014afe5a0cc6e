import { cacheByLocale } from './localeCache'

const KB_BYTES = 1024
const MB_BYTES = 1024 * KB_BYTES
const GB_BYTES = 1024 * MB_BYTES

const getDecimalFormat = cacheByLocale(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
)

/** "1,234.5" in English and "1.234,5" in German, with at most one decimal. */
export function formatNumber(value: number): string {
  return getDecimalFormat().format(value)
}

/** "312 KB", "2.6 MB" or "1.2 GB". A non-empty file is at least "1 KB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1000 * MB_BYTES) return `${formatNumber(sizeBytes / GB_BYTES)} GB`
  if (sizeBytes >= 1000 * KB_BYTES) return `${formatNumber(sizeBytes / MB_BYTES)} MB`
  return `${formatNumber(Math.ceil(sizeBytes / KB_BYTES))} KB`
}
