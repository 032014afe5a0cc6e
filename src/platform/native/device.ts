import Constants from 'expo-constants'
import { modelName } from 'expo-device'
import { getLocales } from 'expo-localization'
import { Platform } from 'react-native'

import type { DeviceInfo } from '../system'

const isIos = Platform.OS === 'ios'

export const device: DeviceInfo = {
  os: isIos ? 'ios' : 'android',
  modelName: modelName ?? (isIos ? 'iPhone' : 'Android'),
  appVersion: Constants.expoConfig?.version ?? '0.0.0',
  languageCodes: getLocales().flatMap((locale) => locale.languageCode ?? []),
}
