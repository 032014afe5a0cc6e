import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParamList = {
  Inbox: undefined
  /** A new `queuedItemId` returns the list to its top. */
  Sent: { queuedItemId: string } | undefined
  Archive: undefined
  Organizations: undefined
}

export type RootStackParamList = {
  Welcome: undefined
  SignIn: undefined
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined

  Message: { messageId: string }
  /** Shows an attachment of a delivered message. */
  AttachmentViewer: { messageId: string; attachmentId: string }
  Proof: { messageId: string }

  /** `draftId` resumes a draft; `inReplyToId` answers a message; `connectionId` sets the recipient. */
  Compose: { draftId?: string; inReplyToId?: string; connectionId?: string } | undefined
  /** Shows an attachment of a draft, or of the Outbox item with the same id. */
  AttachmentPreview: { draftId: string; attachmentId: string }
  Scan: { draftId: string }
  OutboxItem: { itemId: string }

  Organization: { organizationId: string }
  /** With `code`, the screen starts at the confirmation. */
  LinkOrganization: { code?: string } | undefined
  InvitationScanner: undefined

  Settings: undefined
  EditProfile: undefined
  Storage: undefined
  ExportArchive: { folderId?: string } | undefined
  Feedback: undefined
  LegalIndex: undefined
  LegalDocument: { document: 'terms' | 'privacy' | 'imprint' }

  Security: undefined
  ChangePin: undefined
  ChangeEmail: undefined
  CancelPinReset: undefined
  Devices: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
