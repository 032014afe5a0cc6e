import { z } from 'zod'

import { directionEnum, receiptKindEnum } from '../../db/schema/index.ts'
import { IdSchema, Sha256Schema, TimestampSchema } from '../../http/fields.ts'

const ReceiptKindSchema = z.enum(receiptKindEnum.enumValues).meta({ id: 'ReceiptKind' })

export const ReceiptSchema = z
  .object({
    id: IdSchema,
    messageId: IdSchema,
    kind: ReceiptKindSchema,
    at: TimestampSchema,
    payloadHash: Sha256Schema,
    signature: z.string().meta({
      description: 'A compact JWS (EdDSA) that verifies under /.well-known/jwks.json.',
      example: 'eyJhbGciOiJFZERTQSJ9.eyJraW5kIjoiZGVsaXZlcmVkIn0.c2lnbmF0dXJl',
    }),
  })
  .meta({ id: 'Receipt' })

/** The payload of a receipt's JWS. */
export const ReceiptClaimsSchema = z.object({
  iss: z.string(),
  receiptId: z.string(),
  kind: ReceiptKindSchema,
  at: z.string(),
  messageId: z.string(),
  direction: z.enum(directionEnum.enumValues),
  organizationId: z.string(),
  organizationName: z.string(),
  memberReference: z.string(),
  displayName: z.string(),
  subject: z.string(),
  bodySha256: z.string(),
  attachments: z.array(z.object({ fileName: z.string(), sha256: z.string() })),
  payloadHash: z.string(),
})

const PublicKeySchema = z
  .object({
    kty: z.literal('OKP'),
    crv: z.literal('Ed25519'),
    alg: z.literal('EdDSA'),
    use: z.literal('sig'),
    kid: z.string().meta({ example: 'kPrK_qmxVWaYVA9wwBF6Iuo3vVzz7TxHCTwXBygrS4k' }),
    x: z.string().meta({ example: '11qYAYKxCrfVS_7TyWQHOg7hcvPapiMlrwIaaPcHURo' }),
  })
  .meta({ id: 'PublicKey' })

export const JwksSchema = z.object({ keys: z.array(PublicKeySchema) }).meta({ id: 'Jwks' })

export type Receipt = z.infer<typeof ReceiptSchema>
export type ReceiptClaims = z.infer<typeof ReceiptClaimsSchema>
export type Jwks = z.infer<typeof JwksSchema>
