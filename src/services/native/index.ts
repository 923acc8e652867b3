import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import BuildConfig from 'react-native-config';
import type {PlatformComponents} from 'services/components';
import type {PushMessage} from 'services/push';
import {sockets} from 'services/sockets';
import type {Services} from 'services/types';
import {appState} from './appState';
import {parseConfig} from './config';
import {DatePicker} from './DatePicker';
import {haptics} from './haptics';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import {createMapView} from './MapView';
import {createNetworkService} from './network';
import {notifications} from './notifications';
import {OverflowMenu} from './OverflowMenu';
import {createPushService} from './push';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {createSpeechService} from './speech';

export {registerHeadlessFetch} from './backgroundFetch';

/** `fetchPushMessages` supplies the messages of each background fetch event. */
export function createNativeServices(
  fetchPushMessages: (services: Services) => Promise<PushMessage[]>,
): Services {
  const config = parseConfig(BuildConfig, {isRelease: !__DEV__});
  const storage = createAsyncStorage('framecall');
  const services: Services = {
    appState,
    components: {
      DatePicker,
      MapView: createMapView(BuildConfig.MAPBOX_ACCESS_TOKEN),
      OverflowMenu,
      // The library types its ref as gesture-handler's wrapper, but forwards a TextInput.
      SheetTextInput:
        BottomSheetTextInput as PlatformComponents['SheetTextInput'],
    },
    config,
    haptics,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    links,
    locale,
    location,
    network: createNetworkService(config.apiUrl),
    notifications,
    push: createPushService(storage, () => fetchPushMessages(services)),
    secureStorage,
    sharing,
    sockets,
    speech: createSpeechService(),
    splash: {hide: () => BootSplash.hide({fade: true})},
    storage,
  };
  return services;
}
