import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {TextInput} from 'react-native';
import {readPosition} from 'services/location';
import {sockets} from 'services/sockets';
import type {Services} from 'services/types';
import {version} from '../../package.json';
import {appState, locale, network} from './browserState';
import {DatePicker} from './DatePicker';
import {links} from './links';
import {MapView} from './map';
import {OverflowMenu} from './OverflowMenu';
import {createPushStandIns} from './push';
import {sharing} from './sharing';
import {speech} from './speech';

function doNothing(): void {}

/** Creates the browser's stand-ins for the phone's capabilities. */
export function createPreviewServices(apiUrl: string): Services {
  // In a browser, AsyncStorage uses IndexedDB.
  const storage = createAsyncStorage('framecall');
  return {
    ...createPushStandIns(storage),
    appState,
    components: {DatePicker, MapView, OverflowMenu, SheetTextInput: TextInput},
    config: {
      apiUrl,
      supportEmail: 'support@framecall.example',
      appVersion: version,
    },
    haptics: {trigger: doNothing},
    keepAwake: {activate: doNothing, deactivate: doNothing},
    links,
    locale,
    location: {getPosition: () => readPosition(navigator.geolocation)},
    network,
    secureStorage: createAsyncStorage('framecall-credentials'),
    sharing,
    sockets,
    speech,
    splash: {hide: doNothing},
    storage,
  };
}
