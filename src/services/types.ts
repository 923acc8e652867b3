import type {AppStateService} from './appState';
import type {PlatformComponents} from './components';
import type {AppConfig} from './config';
import type {HapticsService} from './haptics';
import type {KeepAwakeService} from './keepAwake';
import type {LinkService} from './links';
import type {LocaleService} from './locale';
import type {LocationService} from './location';
import type {NetworkService} from './network';
import type {NotificationService} from './notifications';
import type {PushService} from './push';
import type {SecureStorageService} from './secureStorage';
import type {SharingService} from './sharing';
import type {SocketService} from './sockets';
import type {SpeechService} from './speech';
import type {SplashService} from './splash';
import type {StorageService} from './storage';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Services {
  appState: AppStateService;
  components: PlatformComponents;
  config: AppConfig;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  push: PushService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  sockets: SocketService;
  speech: SpeechService;
  splash: SplashService;
  storage: StorageService;
}
