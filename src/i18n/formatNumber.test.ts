import { formatFileSize } from './formatNumber'
import { i18n } from './index'

test.each([
  [0, 'en', '0 KB'],
  [12, 'en', '1 KB'],
  [319_488, 'en', '312 KB'],
  [1_048_000, 'en', '1 MB'],
  [2_726_298, 'en', '2.6 MB'],
  [2_726_298, 'de', '2,6 MB'],
  [20_971_520, 'en', '20 MB'],
  [1_288_490_189, 'de', '1,2 GB'],
])('formats %d bytes in %s as %j', async (sizeBytes, language, expectedText) => {
  await i18n.changeLanguage(language)

  expect(formatFileSize(sizeBytes)).toBe(expectedText)
})
