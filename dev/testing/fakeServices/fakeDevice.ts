import {randomUUID} from 'node:crypto';
import type {Coordinates} from 'domain/geography/types';
import type {AppStateService, AppStatus} from 'services/appState';
import type {HapticEffect, HapticsService} from 'services/haptics';
import type {KeepAwakeService} from 'services/keepAwake';
import type {LinkService} from 'services/links';
import type {LocaleService} from 'services/locale';
import type {LocationResult, LocationService} from 'services/location';
import type {NetworkService} from 'services/network';
import type {
  LocalNotification,
  NotificationService,
} from 'services/notifications';
import type {PushMessage, PushService} from 'services/push';
import type {SharedFile, SharingService} from 'services/sharing';
import type {SpeechOptions, SpeechService} from 'services/speech';
import type {SplashService} from 'services/splash';
import {createEmitter} from 'services/subscription';
import type {Listener, Unsubscribe} from 'services/subscription';

export class FakeAppState implements AppStateService {
  private status: AppStatus = 'active';
  private readonly changes = createEmitter<AppStatus>();
  subscribe = this.changes.subscribe;

  getStatus(): AppStatus {
    return this.status;
  }

  setStatus(status: AppStatus): void {
    this.status = status;
    this.changes.emit(status);
  }
}

export class FakeHaptics implements HapticsService {
  readonly effects: HapticEffect[] = [];

  trigger(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}

export class FakeKeepAwake implements KeepAwakeService {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}

interface OpenedLink {
  kind: 'phone' | 'directions' | 'mail' | 'url' | 'appSettings';
  target?: string | Coordinates;
}

export class FakeLinks implements LinkService {
  readonly opened: OpenedLink[] = [];
  shouldFail = false;

  openPhone = (target: string) => this.openLink({kind: 'phone', target});
  openDirections = (target: Coordinates) =>
    this.openLink({kind: 'directions', target});
  openMail = (target: string) => this.openLink({kind: 'mail', target});
  openUrl = (target: string) => this.openLink({kind: 'url', target});
  openAppSettings = () => this.openLink({kind: 'appSettings'});

  private async openLink(link: OpenedLink): Promise<void> {
    if (this.shouldFail) {
      throw new Error(`Injected failure for link kind "${link.kind}".`);
    }
    this.opened.push(link);
  }
}

export class FakeLocale implements LocaleService {
  languageCodes = ['en'];
  countryCode = 'GB';

  getLanguageCodes = () => this.languageCodes;
  getCountryCode = () => this.countryCode;
  uses24HourClock = () => true;
}

export class FakeLocation implements LocationService {
  result: LocationResult = {status: 'denied'};
  requestCount = 0;

  async getPosition(): Promise<LocationResult> {
    this.requestCount += 1;
    return this.result;
  }
}

export class FakeNetwork implements NetworkService {
  private isOnline = true;
  private readonly changes = createEmitter<boolean>();

  subscribe(listener: Listener<boolean>): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

export class FakeNotifications implements NotificationService {
  shown: LocalNotification[] = [];
  isAllowed = true;
  permissionRequestCount = 0;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isAllowed;
  }

  async isPermissionDenied(): Promise<boolean> {
    return !this.isAllowed;
  }

  async show(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async dismissAll(): Promise<void> {
    this.shown = [];
  }
}

export class FakePush implements PushService {
  token: string = randomUUID();
  private readonly messages = createEmitter<PushMessage>();
  private readonly opens = createEmitter<PushMessage>();

  register = async () => this.token;
  onMessage = this.messages.subscribe;
  onOpen = this.opens.subscribe;
  emitMessage = this.messages.emit;
  emitOpen = this.opens.emit;
}

export class FakeSharing implements SharingService {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareFiles(files: SharedFile[]): Promise<void> {
    this.files.push(...files);
  }
}

export class FakeSpeech implements SpeechService {
  readonly utterances: string[] = [];
  lastOptions: SpeechOptions | null = null;
  stopCount = 0;

  speak(text: string, options: SpeechOptions): void {
    this.utterances.push(text);
    this.lastOptions = options;
  }

  stop(): void {
    this.stopCount += 1;
  }
}

export class FakeSplash implements SplashService {
  isVisible = true;

  hide(): void {
    this.isVisible = false;
  }
}
