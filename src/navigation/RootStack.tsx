import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { useNeedsOnboarding } from '@/hooks/useNeedsOnboarding'
import { SignInScreen } from '@/screens/auth/SignInScreen'
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen'
import { AttachmentPreviewScreen } from '@/screens/compose/AttachmentPreviewScreen'
import { ComposeScreen } from '@/screens/compose/ComposeScreen'
import { ExportArchiveScreen } from '@/screens/export/ExportArchiveScreen'
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen'
import { LegalDocumentScreen } from '@/screens/legal/LegalDocumentScreen'
import { LegalIndexScreen } from '@/screens/legal/LegalIndexScreen'
import { InvitationScannerScreen } from '@/screens/link/InvitationScannerScreen'
import { LinkOrganizationScreen } from '@/screens/link/LinkOrganizationScreen'
import { MessageScreen } from '@/screens/message/MessageScreen'
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen'
import { OrganizationScreen } from '@/screens/organizations/OrganizationScreen'
import { ProofScreen } from '@/screens/proof/ProofScreen'
import { ScanScreen } from '@/screens/scan/ScanScreen'
import { CancelPinResetScreen } from '@/screens/security/CancelPinResetScreen'
import { ChangeEmailScreen } from '@/screens/security/ChangeEmailScreen'
import { ChangePinScreen } from '@/screens/security/ChangePinScreen'
import { DevicesScreen } from '@/screens/security/DevicesScreen'
import { SecurityScreen } from '@/screens/security/SecurityScreen'
import { OutboxItemScreen } from '@/screens/sent/OutboxItemScreen'
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { StorageScreen } from '@/screens/settings/StorageScreen'
import { AttachmentViewerScreen } from '@/screens/viewer/AttachmentViewerScreen'
import { useSessionStore } from '@/store/sessionStore'

import type { RootStackParamList } from './routes'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<RootStackParamList>()

/** The screens of the current session state. A change of state discards the others' history. */
export function RootStack(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn')
  const needsOnboarding = useNeedsOnboarding()
  const animation = useReducedMotion() ? 'none' : 'default'

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      )}
      {isSignedIn && needsOnboarding && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isSignedIn && !needsOnboarding && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Message" component={MessageScreen} />
          <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
          <Stack.Screen name="Proof" component={ProofScreen} />
          <Stack.Screen name="Compose" component={ComposeScreen} />
          <Stack.Screen name="AttachmentPreview" component={AttachmentPreviewScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="OutboxItem" component={OutboxItemScreen} />
          <Stack.Screen name="Organization" component={OrganizationScreen} />
          <Stack.Screen name="LinkOrganization" component={LinkOrganizationScreen} />
          <Stack.Screen name="InvitationScanner" component={InvitationScannerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="ExportArchive" component={ExportArchiveScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Security" component={SecurityScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="CancelPinReset" component={CancelPinResetScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="LegalIndex" component={LegalIndexScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
