import { z } from 'zod'

import { IdParamsSchema, IdSchema } from '../../http/fields.ts'
import { defineMemberRoute, type Route } from '../../http/route.ts'
import { FolderNameSchema, FolderSchema } from './schemas.ts'
import { createFolder, deleteFolder, listFolders, renameFolder } from './service.ts'

export const folderRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listFolders',
    method: 'get',
    path: '/folders',
    summary: 'List folders, oldest first',
    response: z.object({ folders: z.array(FolderSchema) }),
    handle: async ({ dependencies, caller }) => ({
      folders: await listFolders(dependencies, caller),
    }),
  }),
  defineMemberRoute({
    operationId: 'createFolder',
    method: 'post',
    path: '/folders',
    summary: 'Create a folder',
    body: z.object({ id: IdSchema, name: FolderNameSchema }),
    response: FolderSchema,
    handle: ({ dependencies, caller, body }) => createFolder(dependencies, caller, body),
  }),
  defineMemberRoute({
    operationId: 'renameFolder',
    method: 'patch',
    path: '/folders/:id',
    summary: 'Rename a folder',
    params: IdParamsSchema,
    body: z.object({ name: FolderNameSchema }),
    response: FolderSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params, body }) =>
      renameFolder(dependencies, caller, { id: params.id, name: body.name }),
  }),
  defineMemberRoute({
    operationId: 'deleteFolder',
    method: 'delete',
    path: '/folders/:id',
    summary: 'Delete a folder; its messages stay',
    params: IdParamsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => deleteFolder(dependencies, caller, params.id),
  }),
]
