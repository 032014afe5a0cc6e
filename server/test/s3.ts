/** An existing bucket. Without `endpoint`, the tests that need it are skipped. */
export const TEST_S3_OPTIONS = {
  endpoint: process.env.TEST_S3_ENDPOINT,
  region: process.env.TEST_S3_REGION,
  bucket: process.env.TEST_S3_BUCKET,
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
}
