// Exported evidence is verified years later, so these values must not change.

export const CERTIFICATE_PATH = 'certificate.pdf'
export const BODY_PATH = 'letter.txt'
export const ATTACHMENT_DIRECTORY = 'attachments'
export const RECEIPTS_PATH = 'receipts.json'
export const JWKS_PATH = 'jwks.json'
export const MANIFEST_PATH = 'manifest.jws'
