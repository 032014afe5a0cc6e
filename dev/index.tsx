import '@expo/metro-runtime'
import '../global.css'

import { registerRootComponent } from 'expo'

import { App } from '@/App'

import { PreviewRoot } from './shell/PreviewRoot'

registerRootComponent(() => <PreviewRoot App={App} />)
