import type { Locale } from '../locale.ts'

export type ErrorDefinition = {
  status: number
  /** Sent on organization routes and shown in the OpenAPI document. */
  description: string
  /** Sent on member routes. Absent for codes that only organizations receive. */
  memberText?: Record<Locale, string>
}

export const ERROR_CATALOG = {
  validation_failed: {
    status: 400,
    description: 'The request is malformed; see issues.',
    memberText: { en: 'Please check your entries.', de: 'Bitte prüfen Sie Ihre Eingaben.' },
  },
  invalid_token: {
    status: 401,
    description: 'The bearer token is missing, expired or revoked.',
    memberText: { en: 'Please sign in again.', de: 'Bitte melden Sie sich erneut an.' },
  },
  invalid_code: {
    status: 401,
    description: 'The code is wrong, or its challenge is expired, used or exhausted.',
    memberText: {
      en: 'This code is wrong or has expired.',
      de: 'Dieser Code ist falsch oder abgelaufen.',
    },
  },
  pin_required: {
    status: 401,
    description: 'The account has a PIN; repeat the request with pin.',
    memberText: { en: 'Please enter your PIN.', de: 'Bitte geben Sie Ihre PIN ein.' },
  },
  invalid_pin: {
    status: 403,
    description: 'The PIN is wrong.',
    memberText: { en: 'Wrong PIN.', de: 'Die PIN ist falsch.' },
  },
  onboarding_required: {
    status: 403,
    description: 'The profile lacks accepted terms or a PIN.',
    memberText: {
      en: 'Please accept the terms and choose a PIN first.',
      de: 'Bitte akzeptieren Sie zuerst die Nutzungsbedingungen und wählen Sie eine PIN.',
    },
  },
  not_found: {
    status: 404,
    description: 'The resource does not exist or belongs to another account.',
    memberText: { en: 'This item is not available.', de: 'Dieser Eintrag ist nicht verfügbar.' },
  },
  invalid_invitation: {
    status: 404,
    description: 'The invitation code is unknown, expired or redeemed.',
    memberText: { en: 'Invalid or used code', de: 'Ungültiger oder bereits verwendeter Code' },
  },
  file_not_found: {
    status: 404,
    description: 'A fileId does not name a file that the caller can use.',
    memberText: { en: 'This file is not available.', de: 'Diese Datei ist nicht verfügbar.' },
  },
  member_not_linked: { status: 404, description: 'No connection exists for memberReference.' },
  already_linked: {
    status: 409,
    description: 'An active connection already exists.',
    memberText: { en: 'Already linked', de: 'Bereits verknüpft' },
  },
  relink_required: {
    status: 409,
    description:
      'memberReference was linked before; set relink to true if this is the same person.',
  },
  invitation_redeemed: {
    status: 409,
    description: 'The invitation is redeemed and stays on record; revoke its connection instead.',
  },
  connection_revoked: {
    status: 409,
    description: 'The connection is revoked.',
    memberText: {
      en: 'This organization is no longer linked.',
      de: 'Diese Organisation ist nicht mehr verknüpft.',
    },
  },
  organization_suspended: {
    status: 409,
    description: 'The recipient organization is suspended.',
    memberText: {
      en: 'This organization cannot receive letters at the moment.',
      de: 'Diese Organisation kann zurzeit keine Briefe empfangen.',
    },
  },
  message_id_conflict: {
    status: 409,
    description: 'A message with this id and different content exists.',
    memberText: {
      en: 'An earlier version of this letter was already delivered.',
      de: 'Eine frühere Fassung dieses Briefs wurde bereits zugestellt.',
    },
  },
  email_in_use: {
    status: 409,
    description: 'Another account signs in with this address.',
    memberText: {
      en: 'This address already belongs to another mailbox.',
      de: 'Diese Adresse gehört bereits zu einem anderen Postfach.',
    },
  },
  payload_too_large: {
    status: 413,
    description: 'The JSON body exceeds 1 MB, or 10 MB for a batch.',
    memberText: { en: 'This request is too large.', de: 'Diese Anfrage ist zu groß.' },
  },
  file_too_large: {
    status: 413,
    description: 'The file exceeds 20 MB (20,971,520 bytes).',
    memberText: {
      en: 'A file can be at most 20 MB.',
      de: 'Eine Datei darf höchstens 20 MB groß sein.',
    },
  },
  message_too_large: {
    status: 413,
    description: 'The attachments exceed 50 MB (52,428,800 bytes) in total.',
    memberText: {
      en: 'A letter can be at most 50 MB.',
      de: 'Ein Brief darf höchstens 50 MB groß sein.',
    },
  },
  upload_quota_exceeded: {
    status: 413,
    description: 'Unattached files would exceed 500 MB.',
    memberText: {
      en: 'Too many unsent files are waiting. Please try again in a few days.',
      de: 'Es warten zu viele nicht gesendete Dateien. Bitte versuchen Sie es in einigen Tagen erneut.',
    },
  },
  unsupported_file_type: {
    status: 415,
    description: 'The bytes are not a PDF, JPEG or PNG file.',
    memberText: {
      en: 'Only PDF, JPEG and PNG files can be sent.',
      de: 'Sie können nur PDF-, JPEG- und PNG-Dateien senden.',
    },
  },
  hash_mismatch: {
    status: 422,
    description: 'X-Content-SHA256 differs from the SHA-256 of the body.',
    memberText: {
      en: 'The file was damaged on the way. Please try again.',
      de: 'Die Datei wurde unterwegs beschädigt. Bitte versuchen Sie es erneut.',
    },
  },
  rate_limited: {
    status: 429,
    description: 'A rate limit is exceeded; retry after Retry-After seconds.',
    memberText: {
      en: 'Too many attempts. Please try again later.',
      de: 'Zu viele Versuche. Bitte versuchen Sie es später erneut.',
    },
  },
  internal_error: {
    status: 500,
    description: 'The server failed unexpectedly.',
    memberText: {
      en: 'Something went wrong on our side. Please try again.',
      de: 'Bei uns ist ein Fehler aufgetreten. Bitte versuchen Sie es erneut.',
    },
  },
  service_unavailable: {
    status: 503,
    description: 'The database, file storage or mail server is unavailable; retry later.',
    memberText: {
      en: 'Siegelpost is not available right now. Please try again shortly.',
      de: 'Siegelpost ist gerade nicht erreichbar. Bitte versuchen Sie es gleich noch einmal.',
    },
  },
} satisfies Record<string, ErrorDefinition>

export type ErrorCode = keyof typeof ERROR_CATALOG
