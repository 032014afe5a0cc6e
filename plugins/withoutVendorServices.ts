import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins'

// ML Kit (QR scanning) and Firebase Messaging (linked by expo-notifications) upload diagnostics
// through these components of Google's datatransport library.
const DATATRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime'
const DATATRANSPORT_SERVICES = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
]
const DATATRANSPORT_RECEIVERS = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver']

const DISABLED_FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
]

type ManifestComponent = { $: { 'android:name': string; 'tools:node'?: string } }

/** Adds entries that make the manifest merger drop the libraries' components of the same name. */
function addRemovalMarkers(
  classNames: string[],
  components: ManifestComponent[] = [],
): ManifestComponent[] {
  const names = classNames.map((className) => `${DATATRANSPORT_PACKAGE}.${className}`)
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ]
}

const withoutGoogleTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    application.service = addRemovalMarkers(DATATRANSPORT_SERVICES, application.service)
    application.receiver = addRemovalMarkers(DATATRANSPORT_RECEIVERS, application.receiver)
    for (const flag of DISABLED_FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false')
    }
    return modConfig
  })

/** expo-notifications adds the APNs entitlement, which local notifications do not need. */
const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })

/** Disables the vendor services that the native libraries link but the app does not use. */
const withoutVendorServices: ConfigPlugin = (config) =>
  withoutApplePush(withoutGoogleTelemetry(config))

export default withoutVendorServices
