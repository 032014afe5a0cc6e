import express from 'express'
import supertest from 'supertest'

import { createDevApp } from '../dev/app.ts'
import { ensureDemoOrganizations } from '../dev/organizations.ts'
import { createDemoMemberProvider } from '../dev/seed/demoMember.ts'
import { dependencies, mailer, storageDirectory } from './server.ts'

export const organizations = await ensureDemoOrganizations(dependencies)

const ensureDemoMember = createDemoMemberProvider(dependencies, organizations, storageDirectory)

/** Calls the `/dev` routes on the test file's database. */
export const devClient = supertest(
  createDevApp({ dependencies, mailer, organizations, ensureDemoMember }, express()),
)
