import { z } from 'zod'

import { sendAuthorized } from './authorization'
import * as client from './generated/client'
import * as schemas from './generated/schemas'
import { validateResponse } from './responses'

const NoContentSchema = z.void()

async function callPublic<Body>(
  schema: z.ZodType<NoInfer<Body>>,
  response: Promise<Body>,
): Promise<Body> {
  return validateResponse(schema, await response)
}

async function callAsMember<Body>(
  schema: z.ZodType<NoInfer<Body>>,
  sendRequest: (init: RequestInit) => Promise<Body>,
): Promise<Body> {
  return validateResponse(schema, await sendAuthorized(sendRequest))
}

/** The JSON operations, with authorization and validated responses. Files use `transfers.ts`. */
export const api = {
  createChallenge: (body: client.CreateChallengeBody) =>
    callPublic(schemas.createChallengeResponse, client.createChallenge(body)),
  createSession: (body: client.CreateSessionBody) =>
    callPublic(schemas.createSessionResponse, client.createSession(body)),
  requestPinReset: (body: client.RequestPinResetBody) =>
    callPublic(schemas.requestPinResetResponse, client.requestPinReset(body)),
  getJwks: () => callPublic(schemas.getJwksResponse, client.getJwks()),
  getLegalDocument: (name: Parameters<typeof client.getLegalDocument>[0]) =>
    callPublic(schemas.getLegalDocumentResponse, client.getLegalDocument(name)),
  recordUsageEvents: (body: client.RecordUsageEventsBody) =>
    callPublic(NoContentSchema, client.recordUsageEvents(body)),

  deleteCurrentSession: () =>
    callAsMember(NoContentSchema, (init) => client.deleteCurrentSession(init)),
  cancelPinReset: (body: client.CancelPinResetBody) =>
    callAsMember(NoContentSchema, (init) => client.cancelPinReset(body, init)),
  listSessions: () =>
    callAsMember(schemas.listSessionsResponse, (init) => client.listSessions(init)),
  revokeSession: (id: string) =>
    callAsMember(NoContentSchema, (init) => client.revokeSession(id, init)),
  getProfile: () => callAsMember(schemas.getProfileResponse, (init) => client.getProfile(init)),
  updateProfile: (body: client.ProfileUpdate) =>
    callAsMember(schemas.updateProfileResponse, (init) => client.updateProfile(body, init)),
  setPin: (body: client.SetPinBody) =>
    callAsMember(NoContentSchema, (init) => client.setPin(body, init)),
  changeEmail: (body: client.ChangeEmailBody) =>
    callAsMember(NoContentSchema, (init) => client.changeEmail(body, init)),
  getStorageUsage: () =>
    callAsMember(schemas.getStorageUsageResponse, (init) => client.getStorageUsage(init)),
  deleteAccount: (body: client.DeleteAccountBody) =>
    callAsMember(NoContentSchema, (init) => client.deleteAccount(body, init)),

  previewInvitation: (body: client.PreviewInvitationBody) =>
    callAsMember(schemas.previewInvitationResponse, (init) => client.previewInvitation(body, init)),
  createConnection: (body: client.CreateConnectionBody) =>
    callAsMember(schemas.createConnectionResponse, (init) => client.createConnection(body, init)),
  listConnections: () =>
    callAsMember(schemas.listConnectionsResponse, (init) => client.listConnections(init)),
  revokeConnection: (id: string) =>
    callAsMember(NoContentSchema, (init) => client.revokeConnection(id, init)),

  listChanges: (query: client.ListChangesParams) =>
    callAsMember(schemas.listChangesResponse, (init) => client.listChanges(query, init)),
  sendMessage: (body: client.NewMessage) =>
    callAsMember(schemas.sendMessageResponse, (init) => client.sendMessage(body, init)),
  getMessage: (id: string) =>
    callAsMember(schemas.getMessageResponse, (init) => client.getMessage(id, init)),
  updateMessage: (id: string, body: client.MessageUpdate) =>
    callAsMember(NoContentSchema, (init) => client.updateMessage(id, body, init)),
  markMessageRead: (id: string) =>
    callAsMember(schemas.markMessageReadResponse, (init) => client.markMessageRead(id, init)),

  listFolders: () => callAsMember(schemas.listFoldersResponse, (init) => client.listFolders(init)),
  createFolder: (body: client.CreateFolderBody) =>
    callAsMember(schemas.createFolderResponse, (init) => client.createFolder(body, init)),
  renameFolder: (id: string, body: client.RenameFolderBody) =>
    callAsMember(schemas.renameFolderResponse, (init) => client.renameFolder(id, body, init)),
  deleteFolder: (id: string) =>
    callAsMember(NoContentSchema, (init) => client.deleteFolder(id, init)),

  registerPushToken: (body: client.PushToken) =>
    callAsMember(NoContentSchema, (init) => client.registerPushToken(body, init)),
  deletePushToken: () => callAsMember(NoContentSchema, (init) => client.deletePushToken(init)),
  sendFeedback: (body: client.NewFeedback) =>
    callAsMember(NoContentSchema, (init) => client.sendFeedback(body, init)),
}
