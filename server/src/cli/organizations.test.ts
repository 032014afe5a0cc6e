import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'

import { createCanvas } from '@napi-rs/canvas'
import { describe, expect, test } from 'vitest'

import { runAdminCommand } from '../../test/adminCommand.ts'
import { createClient } from '../../test/client.ts'
import {
  createConnection,
  createMember,
  createOrganization,
  createPdfBytes,
  postInboundMessage,
  postOutboundMessage,
} from '../../test/factories.ts'
import { storageDirectory } from '../../test/server.ts'

const CREATE_ARGS = ['create-organization', '--name', 'Größe & Söhne', '--category', 'club']
const PNG_BYTES = createCanvas(64, 64).toBuffer('image/png')
const JPEG_BYTES = createCanvas(64, 64).toBuffer('image/jpeg')

async function writeLogoFile(bytes: Buffer) {
  const filePath = path.join(storageDirectory, `${randomUUID()}.png`)
  await fs.writeFile(filePath, bytes)
  return filePath
}

describe('create-organization', () => {
  test('prints an API key that the organization API accepts', async () => {
    const { apiKey } = await runAdminCommand(CREATE_ARGS)

    expect((await createClient(apiKey).get('/org/v1/connections')).status).toBe(200)
  })

  test('adds the organization to list-organizations', async () => {
    const { id } = await runAdminCommand([...CREATE_ARGS, '--contact-email', ' post@example.org '])

    expect(await runAdminCommand(['list-organizations'])).toContainEqual(
      expect.objectContaining({ id, name: 'Größe & Söhne', contactEmail: 'post@example.org' }),
    )
  })

  test.each([
    ['image/png', PNG_BYTES],
    ['image/jpeg', JPEG_BYTES],
  ])('takes the logo type %s from the bytes', async (expectedType, bytes) => {
    const { id } = await runAdminCommand([...CREATE_ARGS, '--logo', await writeLogoFile(bytes)])

    const response = await (await createMember()).client.get(`/organizations/${id}/logo`)
    expect(response.type).toBe(expectedType)
  })

  test.each([
    ['a PDF', createPdfBytes(), 'expected a PNG or JPEG file'],
    ['a truncated PNG', PNG_BYTES.subarray(0, -20), 'the image is damaged'],
    ['a truncated JPEG', JPEG_BYTES.subarray(0, 100), 'the image is damaged'],
    ['5 megapixels', createCanvas(2500, 2000).toBuffer('image/png'), 'received 2500 × 2000'],
    ['a file over 512 KB', Buffer.concat([PNG_BYTES], 524_289), 'expected at most 524288 bytes'],
  ])('refuses %s as the logo', async (_description, bytes, expectedCause) => {
    const result = runAdminCommand([...CREATE_ARGS, '--logo', await writeLogoFile(bytes)])

    await expect(result).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining(expectedCause),
    )
  })

  test.each([
    ['--name', '   '],
    ['--category', 'bank'],
    ['--contact-email', 'post'],
  ])('names an invalid %s', async (option, value) => {
    await expect(runAdminCommand([...CREATE_ARGS, option, value])).rejects.toThrow(option)
  })
})

describe('update-organization', () => {
  test('changes only the given fields', async () => {
    const { organizationId } = await createOrganization({ logo: PNG_BYTES })

    const organization = await runAdminCommand([
      'update-organization',
      organizationId,
      '--name',
      'Havelwerk AG',
    ])

    expect(organization).toMatchObject({
      name: 'Havelwerk AG',
      category: 'employer',
      logoPath: expect.any(String),
    })
  })

  test.each([
    ['--remove-logo', 'logoPath'],
    ['--remove-contact-email', 'contactEmail'],
  ])('%s clears %s', async (option, field) => {
    const { organizationId } = await createOrganization({
      logo: PNG_BYTES,
      contactEmail: 'post@example.org',
    })

    const organization = await runAdminCommand(['update-organization', organizationId, option])

    expect(organization[field]).toBeNull()
  })

  test('refuses a call without a change', async () => {
    await expect(runAdminCommand(['update-organization', randomUUID()])).rejects.toThrow(
      'Expected at least one option',
    )
  })

  test('names an unknown id', async () => {
    const id = randomUUID()

    await expect(runAdminCommand(['update-organization', id, '--name', 'Neu'])).rejects.toThrow(
      `No organization has the id ${id}`,
    )
  })
})

describe('suspend-organization', () => {
  async function createSuspendedConnection() {
    const parties = await createConnection()
    await runAdminCommand(['suspend-organization', parties.organization.organizationId])
    return parties
  }

  test("refuses the organization's API key", async () => {
    const response = await postInboundMessage(await createSuspendedConnection())

    expect(response.status).toBe(401)
  })

  test('refuses messages to the organization', async () => {
    const response = await postOutboundMessage(await createSuspendedConnection())

    expect(response.body.code).toBe('organization_suspended')
  })

  test('ends with resume-organization', async () => {
    const parties = await createSuspendedConnection()

    await runAdminCommand(['resume-organization', parties.organization.organizationId])

    expect((await postInboundMessage(parties)).status).toBe(200)
  })
})
