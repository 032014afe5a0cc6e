import { Command, Option } from 'commander'

import { organizationCategoryEnum } from '../db/schema/index.ts'
import { EmailSchema, LabelSchema } from '../http/fields.ts'
import { LOCALES } from '../locale.ts'
import {
  createOrganization,
  listOrganizations,
  resumeOrganization,
  suspendOrganization,
  updateOrganization,
  type NewOrganization,
} from '../modules/organizations/administration.ts'
import { runDatabaseCommand } from './databaseCommand.ts'
import { createParser, parseId } from './input.ts'
import { readLogoFile } from './logoFile.ts'

const MAX_NAME_LENGTH = 120

type CreateOptions = Omit<NewOrganization, 'logo'> & { logo?: string }
type UpdateOptions = Partial<CreateOptions> & { removeLogo?: true; removeContactEmail?: true }

function addFieldOptions(command: Command, { isNew }: { isNew: boolean }): Command {
  return command
    .addOption(
      new Option('--name <name>', `at most ${MAX_NAME_LENGTH} characters`)
        .argParser(createParser(LabelSchema.max(MAX_NAME_LENGTH)))
        .makeOptionMandatory(isNew),
    )
    .addOption(
      new Option('--category <category>')
        .choices(organizationCategoryEnum.enumValues)
        .makeOptionMandatory(isNew),
    )
    .option('--logo <file>', 'a PNG or JPEG of at most 512 KB and 4 megapixels')
    .option(
      '--contact-email <address>',
      'receives notices of unread replies',
      createParser(EmailSchema),
    )
    .addOption(new Option('--locale <locale>', 'of those notices; initially de').choices(LOCALES))
}

async function runCreate(options: CreateOptions): Promise<void> {
  const logo = options.logo === undefined ? undefined : await readLogoFile(options.logo)
  await runDatabaseCommand((dependencies) => createOrganization(dependencies, { ...options, logo }))
}

async function runUpdate(organizationId: string, options: UpdateOptions): Promise<void> {
  const { logo: logoPath, removeLogo, removeContactEmail, ...fields } = options
  const changes: Partial<NewOrganization> = fields
  if (logoPath !== undefined) changes.logo = await readLogoFile(logoPath)
  if (removeLogo) changes.logo = null
  if (removeContactEmail) changes.contactEmail = null
  if (Object.keys(changes).length === 0) throw new Error('Expected at least one option to change')
  await runDatabaseCommand((dependencies) =>
    updateOrganization(dependencies, organizationId, changes),
  )
}

export function createOrganizationCommands(): Command[] {
  return [
    addFieldOptions(new Command('create-organization'), { isNew: true })
      .description('create an organization and print its id and first API key')
      .action(runCreate),
    new Command('list-organizations')
      .description('list all organizations')
      .action(() => runDatabaseCommand(listOrganizations)),
    addFieldOptions(new Command('update-organization'), { isNew: false })
      .description('change the given fields of an organization')
      .argument('<organization-id>', 'from list-organizations', parseId)
      .addOption(new Option('--remove-logo').conflicts('logo'))
      .addOption(new Option('--remove-contact-email').conflicts('contactEmail'))
      .action(runUpdate),
    new Command('suspend-organization')
      .description("refuse an organization's API keys and all new messages to it")
      .argument('<organization-id>', 'from list-organizations', parseId)
      .action((id: string) =>
        runDatabaseCommand((dependencies) => suspendOrganization(dependencies, id)),
      ),
    new Command('resume-organization')
      .description("end an organization's suspension")
      .argument('<organization-id>', 'from list-organizations', parseId)
      .action((id: string) =>
        runDatabaseCommand((dependencies) => resumeOrganization(dependencies, id)),
      ),
  ]
}
