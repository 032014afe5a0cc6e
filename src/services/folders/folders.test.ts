import { createFolder } from '../../../dev/testing/factories'
import { startSignedIn } from '../../../dev/testing/session'
import { createFolderFormSchema, sortFolders } from './folders'

const folder = createFolder({ name: 'Ärzte' })

test.each([
  ['   ', 'Please enter a name.'],
  ['x'.repeat(41), 'Please use at most 40 characters.'],
  ['a\0b', 'This text contains an invisible character that can’t be sent.'],
  [' a\u0308rzte ', 'You already have a folder with this name.'],
])('refuses the name %j', async (name, expectedMessage) => {
  await startSignedIn({ folders: [folder] })

  const { error } = createFolderFormSchema().safeParse({ name })

  expect(error?.issues).toMatchObject([{ message: expectedMessage }])
})

test('lets a folder change the case of its own name', async () => {
  await startSignedIn({ folders: [folder] })

  expect(createFolderFormSchema(folder.id).parse({ name: 'ÄRZTE ' })).toEqual({ name: 'ÄRZTE' })
})

test('sorts folders as a dictionary does', () => {
  const folders = ['Zoll', 'steuer 10', 'Steuer 9', 'Ärzte'].map((name) => createFolder({ name }))

  expect(sortFolders(folders).map(({ name }) => name)).toEqual([
    'Ärzte',
    'Steuer 9',
    'steuer 10',
    'Zoll',
  ])
})
